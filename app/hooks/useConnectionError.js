import { ApiError } from '@tenlo/domain/errors';
import { useIsOnline } from './useIsOnline';

const OFFLINE_ERROR = new ApiError('network_error', 'The network service reports no connection');

/** Offline, the error that any request would get. Otherwise null. */
export function useConnectionError() {
  return useIsOnline() ? null : OFFLINE_ERROR;
}
