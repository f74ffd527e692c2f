import { SECOND_MS } from '@tenlo/domain/durations';
import { recordCommandResults } from '../commands/commandResultService.js';
import { createUnauthenticatedError } from '../http/routeAccess.js';
import {
  findAgentState,
  lockDeviceRowByToken,
  selectKeysToWake,
  updateCheckIns,
} from './agentQueries.js';

export async function handleCheckIn(
  context,
  tokenHash,
  { commandResults, timeoutSeconds },
  { batcher, openPoll },
) {
  if (commandResults?.length > 0) return reportResults(context, tokenHash, commandResults);
  if (!timeoutSeconds) return recordCheckIn(context, batcher, tokenHash);

  // Opened before the read, so a command that commits in between still wakes this request.
  const poll = openPoll(timeoutSeconds * SECOND_MS);
  try {
    const state = await recordCheckIn(context, batcher, tokenHash);
    if (state.commands.length > 0 || state.status === 'released') return state;

    const isWoken = await poll.result;
    return isWoken ? readState(context.database, tokenHash, context.clock.now()) : state;
  } finally {
    poll.end(false);
  }
}

/** Recovers missed notifications with one query, so that the other polls stay held. */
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
    const [row] = await updateCheckIns(transaction, [tokenHash], now);
    return row ? buildState(row) : readState(transaction, tokenHash, now);
  });
}

async function recordCheckIn({ database, clock }, batcher, tokenHash) {
  const row = await batcher.updateCheckIn(tokenHash);
  return row ? buildState(row) : readState(database, tokenHash, clock.now());
}

async function readState(executor, tokenHash, now) {
  const row = await findAgentState(executor, tokenHash, now);
  if (!row) throw createUnauthenticatedError();
  return buildState(row);
}

function buildState(row) {
  const { status, commands, companyName, storeName, supportPhone } = row;
  if (status === 'released') return { status, commands: [], lockScreen: null };
  return { status, commands: commands ?? [], lockScreen: { companyName, storeName, supportPhone } };
}
