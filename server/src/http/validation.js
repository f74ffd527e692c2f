import { ApiError } from '@tenlo/domain/errors';

/**
 * Returns `input` as `schema` parses it, or throws an ApiError that names the first invalid field.
 * The reason is `invalid_request` unless the failed refinement has `params.reason`.
 */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [{ path, message, params }] = result.error.issues;
  const field = path.join('.') || 'body';
  throw new ApiError(params?.reason ?? 'invalid_request', `${field}: ${message}`, { field });
}

/** Fastify's validator compiler for zod schemas. A missing body counts as `{}`. */
export function compileValidator({ schema, httpPart }) {
  if (httpPart === 'querystring') {
    return (query) => ({ value: parseInput(schema, omitEmptyParameters(query)) });
  }
  return (input) => ({ value: parseInput(schema, input ?? {}) });
}

/** `?status=` means the same as no `status`. */
function omitEmptyParameters(query) {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}
