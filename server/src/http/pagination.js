import { LIMITS } from '@tenlo/domain/limits';
import { z } from 'zod';

/** A timestamp in a cursor. PostgreSQL has no year 0, which ISO 8601 allows. */
export const cursorTimestampSchema = z.iso.datetime().refine((text) => !text.startsWith('0000'));

/**
 * The `cursor` and `limit` parameters of a list. A cursor is the sort key of the previous page's
 * last row; `keySchemas` validate its parts, and the parsed `cursor` is the array of those parts.
 */
export function createPageQuerySchema(...keySchemas) {
  const sortKeySchema = z.tuple(keySchemas, 'must be the nextCursor of a previous page');
  return z.object({
    cursor: z.string().transform(decodeCursor).pipe(sortKeySchema).optional(),
    limit: z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
  });
}

export function createPageSchema(listName, itemSchema) {
  return z.object({ [listName]: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` come from a query with `LIMIT limit + 1`: the extra row shows that a next page exists. */
export function buildPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? encodeCursor(getSortKey(items.at(-1))) : null;
  return { items, nextCursor };
}

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}
