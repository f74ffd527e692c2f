import { ApiError } from '@tenlo/domain/errors';

export const MAX_REPORTED_ERRORS = 1000;

/** `errors` are `{ line, reason, column?, value? }`: at least the first of `errorCount`. */
export function createInvalidRowsError(errors, errorCount = errors.length) {
  const [{ line, reason }] = errors;
  const message = `Nothing was imported. Error 1 of ${errorCount} is ${reason} on line ${line}`;
  return new ApiError('invalid_rows', message, {
    errors: errors.slice(0, MAX_REPORTED_ERRORS),
    errorCount,
  });
}
