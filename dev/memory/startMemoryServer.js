import { once } from 'node:events';
import { ApiError, createNotFoundError } from '@tenlo/domain/errors';
import { LIMITS } from '@tenlo/domain/limits';
import cors from 'cors';
import express from 'express';
import { CORS_OPTIONS } from '../server/corsOptions.js';
import { registerAuthRoutes } from './authRoutes.js';
import { registerCommandRoutes } from './commandRoutes.js';
import { createState } from './createState.js';
import { registerDevRoutes } from './devRoutes.js';
import { registerDeviceRoutes } from './deviceRoutes.js';
import { registerFaceRoutes } from './faceRoutes.js';
import { registerPhotoRoutes } from './photoRoutes.js';
import { registerStoreRoutes } from './storeRoutes.js';
import { registerUserRoutes } from './userRoutes.js';

/**
 * Serves the app's routes for one company from memory. A command is delivered `deliveryDelayMs`
 * after it is issued; with `Infinity` it stays pending. Tests may change the returned `state`.
 */
export async function startMemoryServer({
  host = '127.0.0.1',
  port = 0,
  deliveryDelayMs = 3000,
} = {}) {
  const state = createState({ deliveryDelayMs });
  const routes = express.Router();
  routes.get('/health', (request, response) => response.json({ status: 'ok' }));
  registerAuthRoutes(routes, state);
  registerUserRoutes(routes, state);
  registerFaceRoutes(routes, state);
  registerStoreRoutes(routes, state);
  registerDeviceRoutes(routes, state);
  registerPhotoRoutes(routes, state);
  registerCommandRoutes(routes, state);
  registerDevRoutes(routes, state);

  const server = express()
    .use(cors(CORS_OPTIONS))
    .use('/face', express.json({ limit: LIMITS.faceBodyBytes }))
    .use(express.json({ limit: LIMITS.jsonBodyBytes }))
    .use(routes)
    .use((request, response, next) => next(createNotFoundError()))
    .use(handleError)
    .listen(port, host);
  await once(server, 'listening');

  return {
    url: `http://localhost:${server.address().port}`,
    state,
    routes,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function handleError(error, request, response, next) {
  if (error instanceof ApiError) return response.status(error.status).json(error);
  if (!error.status) return next(error);

  const reason = error.status === 413 ? 'payload_too_large' : 'invalid_request';
  return handleError(new ApiError(reason, error.message), request, response, next);
}
