import { getCommandOutcome } from '@tenlo/domain/commands';

const ENROLLMENT_END_ACTIONS = {
  active: 'device.enrolled',
  locked: 'device.enrolled',
  released: 'device.enrolled',
  rejected: 'device.abandoned',
};

/** The audit events that the server would have recorded for a generated `device`. */
export function buildDeviceEvents(device) {
  return [
    ...buildEnrollmentEvents(device),
    ...buildConnectionEvents(device),
    ...device.commands.flatMap(buildCommandEvents),
  ].map((event) => ({ deviceId: device.id, targetId: device.id, details: {}, ...event }));
}

function buildEnrollmentEvents({ status, photoKinds, employee, enrolledAt }) {
  const events = [
    { action: 'device.created' },
    ...photoKinds.map((kind) => ({ action: 'device.photo_added', details: { kind } })),
  ];
  if (status !== 'enrolling') events.push({ action: ENROLLMENT_END_ACTIONS[status] });
  return events.map((event) => ({ ...event, employee, at: enrolledAt }));
}

function buildConnectionEvents({ agent, employee }) {
  if (!agent) return [];
  const at = agent.connectedAt;
  return [
    { action: 'device.activation_code_issued', details: { wasConnected: false }, employee, at },
    { action: 'device.agent_activated', at },
  ];
}

function buildCommandEvents(command) {
  const { id: targetId, type, employee, issuedAt, completedAt } = command;
  const outcome = getCommandOutcome(command);
  const events = [{ action: 'command.issued', employee, at: issuedAt }];
  if (completedAt) {
    events.push({
      action: `command.${outcome}`,
      employee: outcome === 'cancelled' ? employee : null,
      at: completedAt,
    });
  }
  return events.map((event) => ({ ...event, targetId, details: { type } }));
}
