import { ApiError } from '@tenlo/domain/errors';
import { getRejection, getRetryDelayMs } from '../../services/offline/retryPolicy';

test('doubles the delay from two seconds up to two minutes', () => {
  expect([0, 1, 5, 6, 2000].map(getRetryDelayMs)).toEqual([2000, 4000, 64_000, 120_000, 120_000]);
});

test.each(['timeout', 'internal_error', 'rate_limited', 'unauthenticated', 'a_future_reason'])(
  'retries after %s',
  (reason) => {
    expect(getRejection(new ApiError(reason, 'The request failed'))).toBeNull();
  },
);

test('retries when the device expired between two photos', () => {
  const error = new ApiError('invalid_transition', 'The device expired', {
    deviceStatus: 'rejected',
  });

  expect(getRejection(error)).toBeNull();
});

test('names the photo that the server refused', () => {
  const error = new ApiError('payload_too_large', 'The body is too large', { photoKind: 'box' });

  expect(getRejection(error)).toEqual({ reason: 'payload_too_large', photoKind: 'box' });
});
