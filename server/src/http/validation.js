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

/** `parseInput` for a query string, in which `?status=` means the same as no `status`. */
export function parseQuery(schema, query) {
  const parameters = Object.entries(query).filter(([, value]) => value !== '');
  return parseInput(schema, Object.fromEntries(parameters));
}

/** Fastify's validator compiler for zod schemas. A missing body counts as `{}`. */
export function compileValidator({ schema, httpPart }) {
  const parsePart = httpPart === 'querystring' ? parseQuery : parseInput;
  return (input) => ({ value: parsePart(schema, input ?? {}) });
}
