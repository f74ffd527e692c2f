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

/** Fastify's validator compiler for zod schemas. */
export function compileValidator({ schema }) {
  return (input) => ({ value: parseInput(schema, input) });
}
