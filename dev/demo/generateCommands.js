import { LIFETIMES_MS, SECOND_MS, getExpiry } from '@tenlo/domain/durations';
import { DEFAULT_ROLE_PERMISSIONS } from '@tenlo/domain/permissions';
import { subtractBusinessDays } from './businessTime.js';
import { MESSAGE_TEXTS } from './deviceScenarios.js';

const COMPLETION_DELAY_MS = 4 * SECOND_MS;

/**
 * One device's history, oldest first. Completed commands are spread between the enrollment and the
 * last check-in; pending and expired ones are issued after that check-in.
 */
export function generateCommands(steps, { random, now, locale, staff, ageDays, offlineDays }) {
  const intervalDays = (ageDays - offlineDays) / (steps.length + 1);

  return steps.map(({ type, textKey, state = 'delivered', error = null }, index) => {
    const isCompleted = state === 'delivered' || state === 'failed';
    const commandAgeDays = isCompleted ? ageDays - (index + 1) * intervalDays : offlineDays / 2;
    const issuedAt = subtractBusinessDays(now, commandAgeDays);
    return {
      id: random.nextUuid(),
      type,
      text: MESSAGE_TEXTS[locale][textKey] ?? null,
      state,
      error,
      employee: random.pickItem(
        staff.filter(({ roleName }) => DEFAULT_ROLE_PERMISSIONS[roleName].includes(type)),
      ),
      issuedAt,
      expiresAt: getExpiry(issuedAt, LIFETIMES_MS.command),
      completedAt: isCompleted ? getExpiry(issuedAt, COMPLETION_DELAY_MS) : null,
    };
  });
}
