const reminder = { type: 'message', textKey: 'reminder' };
const warning = { type: 'message', textKey: 'warning' };
const receipt = { type: 'message', textKey: 'receipt' };
const lock = { type: 'lock' };
const unlock = { type: 'unlock' };
const release = { type: 'release' };

/**
 * What can happen to a financed phone. `weight` is a scenario's relative frequency among devices of
 * at least `minAgeDays`. A phone with `offlineDays` last checked in one to two times that long ago.
 * A command is `delivered` unless it has a `state`.
 */
export const DEVICE_SCENARIOS = {
  current: { weight: 44 },
  reminded: { weight: 16, minAgeDays: 10, commands: [reminder] },
  paidLate: { weight: 12, minAgeDays: 25, commands: [reminder, warning, lock, unlock, receipt] },
  overdue: { weight: 9, minAgeDays: 15, commands: [reminder, warning, lock] },
  paidOff: { weight: 22, minAgeDays: 60, commands: [reminder, receipt, release] },
  reportedStolen: { weight: 1, minAgeDays: 2, commands: [lock] },
  returned: { weight: 1, minAgeDays: 2, commands: [release] },
  neverConnected: { weight: 2, isConnected: false },
  outOfContact: { weight: 4, minAgeDays: 25, offlineDays: 9 },
  lockPending: {
    weight: 1,
    minAgeDays: 15,
    offlineDays: 0.2,
    commands: [{ ...lock, state: 'pending' }],
  },
  unlockPending: {
    weight: 1,
    minAgeDays: 20,
    offlineDays: 1.5,
    commands: [warning, lock, { ...unlock, state: 'pending' }],
  },
  lockExpired: {
    weight: 2,
    minAgeDays: 30,
    offlineDays: 10,
    commands: [warning, { ...lock, state: 'expired' }],
  },
  unlockExpired: {
    weight: 2,
    minAgeDays: 40,
    offlineDays: 10,
    commands: [warning, lock, { ...unlock, state: 'expired' }],
  },
  lockFailed: {
    weight: 1,
    minAgeDays: 15,
    commands: [warning, { ...lock, state: 'failed', error: 'Device policy service unavailable' }],
  },
  lockCancelled: {
    weight: 2,
    minAgeDays: 15,
    commands: [warning, { ...lock, state: 'failed', error: 'cancelled' }, receipt],
  },
  abandoned: { weight: 2, initialStatus: 'rejected', photoCount: 0, isConnected: false },
  uploading: { weight: 0, initialStatus: 'enrolling', photoCount: 2, isConnected: false },
};

/** The newest devices of a company's first store, so that its first screen shows every kind of row. */
export const NEWEST_SCENARIO_NAMES = [
  'current',
  'reportedStolen',
  'current',
  'uploading',
  'returned',
  'neverConnected',
  'current',
  'lockPending',
];

export const MESSAGE_TEXTS = {
  es: {
    reminder: 'Tu pago vence este viernes. Puedes pagar en cualquiera de nuestras tiendas.',
    warning: 'Tu pago está vencido. Paga hoy para evitar el bloqueo de tu equipo.',
    receipt: 'Recibimos tu pago. ¡Gracias!',
  },
  en: {
    reminder: 'Your payment is due on Friday. You can pay at any of our stores.',
    warning: 'Your payment is overdue. Pay today to keep your phone from being locked.',
    receipt: 'We received your payment. Thank you!',
  },
};
