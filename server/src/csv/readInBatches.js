const BATCH_SIZE = 1000;

/**
 * Yields every row of a list query, one batch at a time. Each batch is its own keyset query and
 * runs only when the consumer asks for it, so a slow download holds no database connection.
 */
export async function* readInBatches(selectPage, getSortKey) {
  let rows = await selectPage({ limit: BATCH_SIZE });
  yield rows;
  // A list query returns one row more than its limit while more remain.
  while (rows.length > BATCH_SIZE) {
    rows = await selectPage({ limit: BATCH_SIZE, cursor: getSortKey(rows.at(-1)) });
    yield rows;
  }
}
