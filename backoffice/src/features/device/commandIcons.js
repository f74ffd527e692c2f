import {
  chatbubbleOutline,
  lockClosedOutline,
  lockOpenOutline,
  ribbonOutline,
} from 'ionicons/icons';

export const COMMAND_ICONS = {
  lock: lockClosedOutline,
  unlock: lockOpenOutline,
  message: chatbubbleOutline,
  release: ribbonOutline,
};
