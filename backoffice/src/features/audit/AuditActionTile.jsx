import {
  banOutline,
  businessOutline,
  downloadOutline,
  hardwareChipOutline,
  keyOutline,
  logInOutline,
  mailOutline,
  paperPlaneOutline,
  personOutline,
  phonePortraitOutline,
  scanOutline,
  shieldCheckmarkOutline,
  storefrontOutline,
  trashOutline,
} from 'ionicons/icons';
import { IconTile } from '../../components/display/Icon';

const ICONS_BY_SUBJECT = {
  administrator: logInOutline,
  blocklist: banOutline,
  command: paperPlaneOutline,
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

const TONES_BY_ACTION = {
  'command.delivered': 'success',
  'command.failed': 'danger',
  'device.enrolled': 'success',
  'device.released_without_delivery': 'warning',
  'face.locked': 'danger',
};

export function AuditActionTile({ action }) {
  const [subject] = action.split('.');
  return <IconTile icon={ICONS_BY_SUBJECT[subject]} tone={TONES_BY_ACTION[action]} />;
}
