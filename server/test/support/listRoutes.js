import { createServer } from '../../src/createServer.js';

/** Every route of the production server, as `{ name, method, url, access, schema }`. */
export async function listRoutes(context) {
  const routes = [];
  const server = createServer(context);
  server.addHook('onRoute', ({ method, url, config, schema = {} }) => {
    // Fastify derives each HEAD route from its GET route.
    for (const routeMethod of [method].flat().filter((name) => name !== 'HEAD')) {
      routes.push({
        name: `${routeMethod} ${url}`,
        method: routeMethod,
        url,
        access: config?.access,
        schema,
      });
    }
  });
  await server.ready();
  await server.close();
  return routes;
}
