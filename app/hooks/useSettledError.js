import { useState } from 'react';

/**
 * The error of the last read of `query` that finished, other than that of a next page.
 * `query.error` is cleared when another read starts, which would hide an outage until its timeout.
 */
export function useSettledError(query) {
  const [settledError, setSettledError] = useState(null);
  const error = query.isFetchNextPageError ? null : query.error;
  if (!query.isFetching && error !== settledError) setSettledError(error);
  return settledError;
}
