import { formatImei } from '@tenlo/domain/imei';

/** Each function receives an event's `details` and `t`, and returns the parts of its description. */
const DETAIL_FORMATTERS = {
  'device.photo_added': ({ kind }, t) => [t(`device.photos.kinds.${kind}`)],
  'device.activation_code_issued': ({ wasConnected }, t) => [
    wasConnected && t('audit.details.phoneDetached'),
  ],
  'device.customer_ref_changed': formatChange,
  'device.moved': formatChange,
  'device.released_without_delivery': ({ reason }) => [reason],
  'command.issued': formatCommandType,
  'command.delivered': formatCommandType,
  'command.failed': formatCommandType,
  'command.cancelled': formatCommandType,
  'user.role_changed': ({ from, to }, t) =>
    formatChange({ from: t(`roles.names.${from}`), to: t(`roles.names.${to}`) }, t),
  'user.stores_changed': formatListChange,
  'user.permissions_changed': formatOverrides,
  'passkey.added': formatAudience,
  'passkey.removed': formatAudience,
  'role.updated': ({ added, removed }, t) =>
    formatListChange(
      { added: getPermissionNames(added, t), removed: getPermissionNames(removed, t) },
      t,
    ),
  'model.added': formatModel,
  'model.removed': formatModel,
  'model.tac_removed': ({ brand, model, tac }) => [`${brand} ${model}`, tac],
  'model.tac_dismissed': ({ tac }) => [tac],
  'model.imported': ({ importedCount }, t) => [
    t('csv.catalogs.models.imported', { count: importedCount }),
  ],
  'blocklist.added': ({ imei }) => [formatImei(imei)],
  'blocklist.removed': ({ imei }) => [formatImei(imei)],
  'blocklist.imported': ({ importedCount }, t) => [
    t('csv.catalogs.blocklist.imported', { count: importedCount }),
  ],
};

/** What the event acted on and what it changed. Empty when its action says everything. */
export function describeDetails(event, t) {
  const detailParts = DETAIL_FORMATTERS[event.action]?.(event.details, t) ?? [];
  return [describeTarget(event, t), ...detailParts].filter(Boolean).join(' · ');
}

export function describeActor({ userId, userName }, t) {
  if (!userId) return t('audit.automatic');
  return userName ?? t('common.deletedAccount');
}

function describeTarget({ action, userId, targetId, targetName }, t) {
  if (action === 'role.updated') return t(`roles.names.${targetName}`);
  return targetId === userId ? null : targetName;
}

function formatChange({ from, to }, t) {
  return [t('audit.details.change', { from, to })];
}

function formatListChange({ added, removed }, t) {
  return [
    added.length > 0 && t('audit.details.added', { names: added }),
    removed.length > 0 && t('audit.details.removed', { names: removed }),
  ];
}

function formatOverrides({ overrides }, t) {
  const entries = Object.entries(overrides);
  if (entries.length === 0) return [t('audit.details.noOverrides')];
  return entries.map(([permission, isGranted]) =>
    t(isGranted ? 'audit.details.allowed' : 'audit.details.denied', {
      name: t(`roles.permissions.${permission}.name`),
    }),
  );
}

function formatCommandType({ type }, t) {
  return [t(`commands.types.${type}.name`)];
}

function formatAudience({ audience }, t) {
  return [t(`audit.details.audiences.${audience}`)];
}

function formatModel({ brand, model, tacCount }, t) {
  return [`${brand} ${model}`, t('models.tacCount', { count: tacCount })];
}

function getPermissionNames(permissions, t) {
  return permissions.map((permission) => t(`roles.permissions.${permission}.name`));
}
