import { assertCodeUnexpired, createCodeInvalidError } from '@tenlo/domain/codes';
import { assertCanIssueActivationCode } from '@tenlo/domain/devices';
import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { recordDeviceEvent } from '../audit/auditService.js';
import { changeDevice } from '../devices/deviceService.js';
import { RATE_LIMITS, limitFailedAttempts } from '../rateLimits/rateLimitService.js';
import { generateCode, generateToken, hashToken, hashWithKey } from '../security/secrets.js';
import {
  lockAgentByActivationCode,
  notifyAgent,
  replaceActivationCode,
  updateAgentToken,
} from './agentQueries.js';

export function issueActivationCode(context, actor, deviceId) {
  return changeDevice(context, actor, deviceId, async (transaction, device, now) => {
    assertCanIssueActivationCode(actor, device);

    const activationCode = generateCode();
    const codeHash = hashWithKey(context.config, activationCode);
    const expiresAt = getExpiry(now, LIFETIMES_MS.activationCode);
    // The notification is addressed by the token that the next statement removes.
    await notifyAgent(transaction, deviceId);
    await replaceActivationCode(transaction, deviceId, { codeHash, expiresAt });
    await recordDeviceEvent(transaction, actor, {
      action: 'device.activation_code_issued',
      deviceId,
      details: { wasConnected: device.connectedAt !== null },
      at: now,
    });
    return { activationCode, expiresAt };
  });
}

export async function activateAgent(context, { imei, activationCode }, clientAddress) {
  async function attemptActivation(transaction) {
    const now = context.clock.now();
    const codeHash = hashWithKey(context.config, activationCode);
    const agent = await lockAgentByActivationCode(transaction, imei, codeHash);
    if (!agent) return null;
    assertCodeUnexpired(agent.activationCodeExpiresAt, now);

    const { deviceId } = agent;
    const deviceToken = generateToken();
    await updateAgentToken(transaction, deviceId, hashToken(deviceToken));
    await recordDeviceEvent(transaction, agent, {
      action: 'device.agent_activated',
      deviceId,
      at: now,
    });
    return { deviceToken };
  }

  const activation = await limitFailedAttempts(
    context,
    RATE_LIMITS.invalidCodes,
    clientAddress,
    attemptActivation,
  );
  if (!activation) throw createCodeInvalidError();
  return activation;
}
