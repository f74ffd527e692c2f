import { overviewQuerySchema, overviewSchema } from './overviewSchemas.js';
import { getOverview } from './overviewService.js';

export async function registerOverviewRoutes(server, { context }) {
  server.get('/overview', {
    config: { access: 'administrator' },
    schema: {
      summary: "Read the company's figures, its setup progress and what needs attention",
      querystring: overviewQuerySchema,
      response: { 200: overviewSchema },
    },
    handler: ({ actor, query }) => getOverview(context, actor, query.timeZone),
  });
}
