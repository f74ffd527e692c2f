import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '@tenlo/domain/limits';
import { sendActivation, sendCheckIn } from './agentClient.js';
import { applyCheckInResponse, createPhoneState } from './phoneState.js';

const RETRY_DELAY_MS = 2000;

/** Redeems `activationCode`, checks in once, and returns the running phone. */
export async function connectSimulatedPhone({ serverUrl, imei, activationCode, ...options }) {
  const { deviceToken } = await sendActivation(serverUrl, { imei, activationCode });
  const { status, lockScreen } = await sendCheckIn(serverUrl, { deviceToken });
  const state = createPhoneState({ imei, deviceToken, status, lockScreen });
  return startSimulatedPhone(state, { serverUrl, ...options });
}

/**
 * Runs one phone's agent until `stop` is called. It takes `applyDelayMs` to apply the commands of a
 * check-in, and calls `onChange` with the new state when a check-in changes it.
 */
export function startSimulatedPhone(initialState, { serverUrl, applyDelayMs = 0, onChange }) {
  let state = initialState;
  let abortController;

  function setState(nextState) {
    if (isDeepStrictEqual(state, nextState)) return;
    state = nextState;
    onChange?.(state);
  }

  async function runCheckIns(signal) {
    // The first check-in does not wait, so a phone that was away enforces the status at once.
    let request = { timeoutSeconds: 0 };
    while (state.deviceToken) {
      const { deviceToken } = state;
      const response = await sendCheckIn(serverUrl, { ...request, deviceToken, signal });
      if (response.commands.length > 0) await delay(applyDelayMs, null, { signal });
      setState(applyCheckInResponse(state, response));
      request = {
        commandResults: response.commands.map(({ id }) => ({ commandId: id, state: 'delivered' })),
        timeoutSeconds: LIMITS.longPollSeconds,
      };
    }
  }

  async function runAgent(signal) {
    while (state.deviceToken && !signal.aborted) {
      try {
        await runCheckIns(signal);
      } catch (error) {
        if (error.reason === 'unauthenticated') setState({ ...state, deviceToken: null });
        else await delay(RETRY_DELAY_MS, null, { ref: false });
      }
    }
  }

  function setOnline(isOnline) {
    abortController?.abort();
    abortController = new AbortController();
    state = { ...state, isOnline };
    if (isOnline) runAgent(abortController.signal);
  }

  setOnline(state.isOnline);
  return { getState: () => state, setOnline, stop: () => abortController.abort() };
}
