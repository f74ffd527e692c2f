import { readDevice } from '@tenlo/dev/testing/deviceFactories.js';
import { waitUntil } from '@tenlo/dev/testing/waitUntil.js';
import { LIMITS } from '@tenlo/domain/limits';

/** Starts a long poll and resolves, with its pending `response`, once the server has recorded it. */
export async function holdLongPoll(phone, employee, device) {
  const readLastCheckIn = async () => (await readDevice(employee, device)).lastCheckInAt;
  const previousCheckIn = await readLastCheckIn();
  const response = phone.checkIn({ timeoutSeconds: LIMITS.longPollSeconds });
  await waitUntil(async () => (await readLastCheckIn()) !== previousCheckIn);
  return { response };
}
