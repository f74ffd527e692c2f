/** Every `action` of an audit event. A comment lists the keys of the event's `details`. */
export const AUDIT_ACTIONS = [
  'device.created',
  'device.photo_added', // kind
  'device.enrolled',
  'device.abandoned',
  'device.rejected',
  'device.activation_code_issued', // wasConnected
  'device.agent_activated',
  'device.customer_ref_changed', // from, to
  'device.moved', // from, to (store names)
  'device.released_without_delivery', // reason
  'command.issued', // type
  'command.delivered', // type
  'command.failed', // type
  'command.cancelled', // type
  'invitation.created',
  'invitation.resent',
  'invitation.revoked',
  'user.created', // invitationId, unless the operator created the user
  'user.role_changed', // from, to (role names)
  'user.stores_changed', // added, removed (store names)
  'user.permissions_changed', // overrides
  'user.disabled',
  'user.enabled',
  'consent.granted', // dataConsent, faceConsent, locale, policyVersion
  'consent.declined', // the same
  'consent.revoked', // the same
  'face.enrolled',
  'face.locked',
  'face.approved',
  'face.reset',
  'passkey.added', // audience
  'passkey.removed', // audience
  'administrator.setup_link_created',
  'administrator.signed_in',
  'administrator.signed_out',
  'deletion.requested',
  'deletion.completed',
  'role.updated', // added, removed (permissions)
  'store.created', // name, supportPhone, lat, lng, radiusM
  'store.updated', // the same
  'store.validated',
  'model.added', // brand, model, tacCount
  'model.removed', // brand, model, tacCount
  'model.tac_removed', // brand, model, tac
  'model.tac_dismissed', // tac
  'model.imported', // importedCount, duplicateCount
  'blocklist.added', // imei
  'blocklist.removed', // imei
  'blocklist.imported', // importedCount, duplicateCount
  'export.devices',
  'export.audit_events',
  'company.created',
];
