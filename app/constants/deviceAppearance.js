export const STATUS_APPEARANCES = {
  active: { tone: 'success', icon: 'checkmark-circle' },
  locked: { tone: 'danger', icon: 'lock-closed' },
  enrolling: { tone: 'warning', icon: 'time' },
  released: { tone: 'info', icon: 'ribbon' },
  rejected: { tone: 'neutral', icon: 'close-circle' },
};

export const OUTCOME_APPEARANCES = {
  pending: { tone: 'warning', icon: 'time' },
  delivered: { tone: 'success', icon: 'checkmark-done' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  expired: { tone: 'neutral', icon: 'hourglass' },
};

export const COMMAND_ICONS = {
  lock: 'lock-closed-outline',
  unlock: 'lock-open-outline',
  message: 'chatbubble-outline',
  release: 'ribbon-outline',
};
