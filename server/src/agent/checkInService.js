import { SECOND_MS } from '@tenlo/domain/durations';
import { recordCommandResults } from '../commands/commandResultService.js';
import { createUnauthenticatedError } from '../http/routeAccess.js';
import {
  findAgentState,
  lockDeviceRowByToken,
  selectKeysToWake,
  updateCheckIn,
} from './agentQueries.js';

export async function handleCheckIn(
  context,
  tokenHash,
  { commandResults, timeoutSeconds },
  openPoll,
) {
  if (commandResults?.length > 0) return reportResults(context, tokenHash, commandResults);

  const { database, clock } = context;
  if (!timeoutSeconds) return recordCheckIn(database, tokenHash, clock.now());

  // Opened before the read, so a command that commits in between still wakes this request.
  const poll = openPoll(timeoutSeconds * SECOND_MS);
  try {
    const state = await recordCheckIn(database, tokenHash, clock.now());
    if (state.commands.length > 0 || state.status === 'released') return state;

    const isWoken = await poll.result;
    return isWoken ? buildState(await findAgentState(database, tokenHash, clock.now())) : state;
  } finally {
    poll.end(false);
  }
}

/** Makes up for lost notifications with one query, so that the other polls stay held. */
export async function wakeMissedPolls({ database, clock }, longPolls) {
  const keys = longPolls.listKeys();
  if (keys.length === 0) return;
  for (const { key } of await selectKeysToWake(database, keys, clock.now())) longPolls.wake(key);
}

function reportResults({ database, clock }, tokenHash, commandResults) {
  return database.runTransaction(async (transaction) => {
    const device = await lockDeviceRowByToken(transaction, tokenHash);
    if (!device) throw createUnauthenticatedError();

    const now = clock.now();
    await recordCommandResults(transaction, device, commandResults, now);
    return recordCheckIn(transaction, tokenHash, now);
  });
}

async function recordCheckIn(executor, tokenHash, now) {
  const row = await updateCheckIn(executor, tokenHash, now);
  return buildState(row ?? (await findAgentState(executor, tokenHash, now)));
}

function buildState(row) {
  if (!row) throw createUnauthenticatedError();
  const { status, commands, companyName, storeName, supportPhone } = row;
  if (status === 'released') return { status, commands: [], lockScreen: null };
  return { status, commands: commands ?? [], lockScreen: { companyName, storeName, supportPhone } };
}
