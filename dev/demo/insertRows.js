/** Inserts `rows`, whose keys are column names, in order and with one statement. */
export function insertRows(transaction, tableName, rows) {
  const columns = Object.keys(rows[0]).join(', ');
  return transaction.execute(
    `INSERT INTO ${tableName} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${tableName}, $1)`,
    [JSON.stringify(rows)],
  );
}
