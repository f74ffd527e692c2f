import { LogController } from 'fastify';

/** Logs one line per request, with the route pattern: a URL can hold a code or a search query. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  requestCompleted(error, request, reply) {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        error: error?.message,
      },
      'Request completed',
    );
  }
}
