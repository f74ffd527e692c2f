import { randomUUID } from 'node:crypto';
import { assertCancellable, assertCommandAllowed, assertSameCommand } from '@tenlo/domain/commands';
import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { createNotFoundError } from '@tenlo/domain/errors';
import { assertPermission } from '@tenlo/domain/permissions';
import {
  commandPageQuerySchema,
  commandPageSchema,
  commandRequestSchema,
  commandSchema,
} from '@tenlo/server/src/commands/commandSchemas.js';
import { buildPage } from '@tenlo/server/src/http/pagination.js';
import { parseInput, parseQuery } from '@tenlo/server/src/http/validation.js';
import { authorizeDeviceRequest, failCommand, serializeDevice } from './devices.js';

export function registerCommandRoutes(routes, state) {
  function addCommand(actor, device, input) {
    assertCommandAllowed(serializeDevice(device), input.type);
    const now = state.clock.now();
    const command = {
      ...input,
      id: randomUUID(),
      sequenceNumber: device.commands.length,
      deviceId: device.id,
      state: 'pending',
      error: null,
      issuedBy: actor.userId,
      issuedByName: actor.name,
      issuedAt: now,
      expiresAt: getExpiry(now, LIFETIMES_MS.command),
      completedAt: null,
    };
    device.commands.unshift(command);
    return command;
  }

  routes.post('/devices/:id/commands', (request, response) => {
    const { actor, device } = authorizeDeviceRequest(state, request);
    const key = request.get('idempotency-key');
    const input = { ...parseInput(commandRequestSchema, request.body), idempotencyKey: key };
    assertPermission(actor, input.type);

    const existingCommand = device.commands.find(
      ({ idempotencyKey, issuedBy }) => key && idempotencyKey === key && issuedBy === actor.userId,
    );
    if (existingCommand) assertSameCommand(existingCommand, input);
    const command = existingCommand ?? addCommand(actor, device, input);
    response.status(201).json(commandSchema.parse(command));
  });

  routes.get('/devices/:id/commands', (request, response) => {
    const { device } = authorizeDeviceRequest(state, request);
    const { cursor: [upperBound] = [Infinity], limit } = parseQuery(
      commandPageQuerySchema,
      request.query,
    );
    const rows = device.commands.filter(({ sequenceNumber }) => sequenceNumber < upperBound);
    const { items, nextCursor } = buildPage(rows, limit, ({ sequenceNumber }) => [sequenceNumber]);
    response.json(commandPageSchema.parse({ commands: items, nextCursor }));
  });

  routes.post('/devices/:id/commands/:commandId/cancel', (request, response) => {
    const { actor, device } = authorizeDeviceRequest(state, request);
    const command = device.commands.find(({ id }) => id === request.params.commandId);
    if (!command) throw createNotFoundError();
    assertPermission(actor, command.type);
    assertCancellable(commandSchema.parse(command));

    failCommand(command, 'cancelled', state.clock.now());
    response.json(commandSchema.parse(command));
  });
}
