import { ApiError } from '@tenlo/domain/errors';
import pg from 'pg';

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and
// operator intervention. A retry can succeed after each.
const TRANSIENT_ERROR_CLASSES = ['08', '40', '53', '57'];

const propertyNamesByColumn = new Map();

/**
 * The interface that query functions take, from the database or from a transaction. A `statement`
 * is SQL text, or `{ name, text }` to prepare it once per connection. Rows have camelCase keys.
 */
export function createExecutor(runQuery) {
  return {
    async queryRows(statement, values) {
      const { rows } = await runQuery(statement, values);
      return rows.map(convertRow);
    },

    /** Returns the first row, or null. */
    async queryRow(statement, values) {
      const { rows } = await runQuery(statement, values);
      return rows.length > 0 ? convertRow(rows[0]) : null;
    },

    /** Returns the first column of a statement that always has one row. */
    async queryValue(statement, values) {
      const { rows } = await runQuery(statement, values);
      return Object.values(rows[0])[0];
    },

    /** Returns the number of affected rows. */
    async execute(statement, values) {
      const { rowCount } = await runQuery(statement, values);
      return rowCount;
    },
  };
}

export async function sendQuery(client, statement, values) {
  const query = typeof statement === 'string' ? { text: statement } : statement;
  try {
    return await client.query({ ...query, values });
  } catch (error) {
    throw isTransientError(error) ? createUnavailableError(error) : error;
  }
}

export function createUnavailableError(cause) {
  return new ApiError('service_unavailable', 'The database is unavailable', { cause });
}

function isTransientError(error) {
  const isSocketError = !(error instanceof pg.DatabaseError);
  return isSocketError || TRANSIENT_ERROR_CLASSES.includes(error.code.slice(0, 2));
}

function convertRow(row) {
  const record = {};
  for (const column in row) record[getPropertyName(column)] = row[column];
  return record;
}

function getPropertyName(column) {
  if (!propertyNamesByColumn.has(column)) {
    const propertyName = column.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());
    propertyNamesByColumn.set(column, propertyName);
  }
  return propertyNamesByColumn.get(column);
}
