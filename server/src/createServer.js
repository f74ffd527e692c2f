import { MINUTE_MS } from '@tenlo/domain/durations';
import { LIMITS } from '@tenlo/domain/limits';
import Fastify from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { registerAgentRoutes } from './agent/agentRoutes.js';
import { RequestLogController } from './http/RequestLogController.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { closeConnectionsOnShutdown } from './http/gracefulShutdown.js';
import { registerJsonBodyParser } from './http/bodyParsers.js';
import { registerOpenApiRoute } from './http/openApiRoutes.js';
import { compileValidator } from './http/validation.js';
import { scheduleMaintenance } from './maintenance/maintenanceService.js';
import { registerAppApi } from './registerAppApi.js';
import { registerBackOffice } from './registerBackOffice.js';

// The time to receive a whole request: enough for a photo on a very slow connection.
const REQUEST_TIMEOUT_MS = 3 * MINUTE_MS;

/**
 * Builds the HTTP server. `context` is `{ database, clock, mailer, faceVerifier, photoStorage,
 * config, logger }`, and is the first argument of every service function. The caller closes them.
 */
export function createServer(context) {
  const { config, logger } = context;
  const server = Fastify({
    https: config.tls,
    trustProxy: config.trustedProxies,
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    loggerInstance: logger,
    logController: new RequestLogController(),
    frameworkErrors: handleError,
    return503OnClosing: false,
  });

  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  registerJsonBodyParser(server);
  closeConnectionsOnShutdown(server);

  registerOpenApiRoute(server);
  server.register(registerAppApi, { context });
  server.register(registerBackOffice, { context });
  server.register(registerAgentRoutes, { context });
  server.register(scheduleMaintenance, { context });
  return server;
}
