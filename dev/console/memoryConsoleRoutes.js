import { createNotFoundError } from '@tenlo/domain/errors';
import { parseInput } from '@tenlo/server/src/http/validation.js';
import express from 'express';
import { CONSOLE_ASSET_DIRECTORIES, CONSOLE_PATH } from './consoleAssets.js';
import { storeLocationSchema } from './consoleSchemas.js';
import { describeDemo } from './describeDemo.js';

/** Adds the console page and its routes to the in-memory API. */
export function registerMemoryConsoleRoutes({ routes, state }, previewUrl) {
  for (const [prefix, root] of Object.entries(CONSOLE_ASSET_DIRECTORIES)) {
    routes.use(prefix, express.static(root));
  }

  routes.get('/dev', (request, response) => response.redirect(CONSOLE_PATH));

  routes.get('/dev/demo', (request, response) => {
    const stores = state.stores.map((store) => ({ ...store, companyName: state.company.name }));
    response.json(describeDemo({ hasDatabase: false, previewUrl, stores }));
  });

  routes.put('/dev/stores/:id/location', (request, response) => {
    const location = parseInput(storeLocationSchema, request.body);
    const store = state.stores.find(({ id }) => id === request.params.id);
    if (!store) throw createNotFoundError();
    Object.assign(store, location);
    response.json(location);
  });
}
