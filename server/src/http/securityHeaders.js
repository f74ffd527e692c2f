import helmet from '@fastify/helmet';

/** Adds helmet's headers to `scope`, and forbids caching unless a route sets its own policy. */
export function registerSecurityHeaders(scope) {
  scope.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Every resource is same-origin, so there is nothing to upgrade.
        upgradeInsecureRequests: null,
      },
    },
  });
  scope.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
}
