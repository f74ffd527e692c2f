import { z } from 'zod';

export async function registerHealthRoutes(server, { context }) {
  server.get('/health', {
    config: { access: 'public' },
    logLevel: 'warn',
    schema: {
      summary: 'Check that the server reaches its database',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    async handler() {
      await context.database.execute('SELECT 1');
      return { status: 'ok' };
    },
  });
}
