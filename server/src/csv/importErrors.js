import { ApiError } from '@tenlo/domain/errors';

/** `errors` are `{ line, reason, column?, value? }`: the first of `errorCount`. */
export function createInvalidRowsError(errors, errorCount = errors.length) {
  const [{ line, reason }] = errors;
  const message = `Nothing was imported. Error 1 of ${errorCount} is ${reason} on line ${line}`;
  return new ApiError('invalid_rows', message, { errors, errorCount });
}
