import { ApiError } from '@tenlo/domain/errors';

export function handleError(error, request, reply) {
  const apiError = convertError(error, request);
  if (apiError.status >= 500) request.log.error({ err: error }, apiError.message);
  if (apiError.details.retryAfter) reply.header('retry-after', apiError.details.retryAfter);
  return reply.status(apiError.status).type('application/json').send(apiError.toJSON());
}

export function handleUnknownRoute(request, reply) {
  const error = new ApiError('not_found', `No ${request.method} route matches the path`);
  return handleError(error, request, reply);
}

function convertError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payload_too_large', `The body must be at most ${bodyLimit} bytes`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', `Request ${request.id} failed unexpectedly`);
}
