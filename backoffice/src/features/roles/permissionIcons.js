import { addCircleOutline } from 'ionicons/icons';
import { COMMAND_ICONS } from '../device/commandIcons';

export const PERMISSION_ICONS = { enroll: addCircleOutline, ...COMMAND_ICONS };
