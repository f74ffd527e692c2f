const CONNECTION_REASONS = ['network_error', 'timeout', 'service_unavailable'];

/** Whether the server gave no answer, so that the same request can succeed later. */
export function isConnectionError(error) {
  return CONNECTION_REASONS.includes(error?.reason);
}
