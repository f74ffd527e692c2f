import {
  banOutline,
  businessOutline,
  cameraOutline,
  createOutline,
  downloadOutline,
  hardwareChipOutline,
  keyOutline,
  linkOutline,
  logInOutline,
  mailOutline,
  personOutline,
  phonePortraitOutline,
  qrCodeOutline,
  scanOutline,
  shieldCheckmarkOutline,
  storefrontOutline,
  swapHorizontalOutline,
  trashOutline,
} from 'ionicons/icons';
import { IconTile } from '../../components/display/Icon';
import { COMMAND_ICONS } from '../device/commandIcons';

const ICONS_BY_SUBJECT = {
  administrator: logInOutline,
  blocklist: banOutline,
  company: businessOutline,
  consent: shieldCheckmarkOutline,
  deletion: trashOutline,
  device: phonePortraitOutline,
  export: downloadOutline,
  face: scanOutline,
  invitation: mailOutline,
  model: hardwareChipOutline,
  passkey: keyOutline,
  role: keyOutline,
  store: storefrontOutline,
  user: personOutline,
};

const ICONS_BY_ACTION = {
  'device.photo_added': cameraOutline,
  'device.activation_code_issued': qrCodeOutline,
  'device.agent_activated': linkOutline,
  'device.customer_ref_changed': createOutline,
  'device.moved': swapHorizontalOutline,
  'device.released_without_delivery': COMMAND_ICONS.release,
};

const TONES_BY_ACTION = {
  'command.delivered': 'success',
  'command.failed': 'danger',
  'device.enrolled': 'success',
  'device.released_without_delivery': 'warning',
  'face.locked': 'danger',
};

export function AuditActionTile({ event: { action, details } }) {
  const [subject] = action.split('.');
  const icon = subject === 'command' ? COMMAND_ICONS[details.type] : ICONS_BY_ACTION[action];
  return <IconTile icon={icon ?? ICONS_BY_SUBJECT[subject]} tone={TONES_BY_ACTION[action]} />;
}
