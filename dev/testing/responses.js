import assert from 'node:assert/strict';

export function assertError({ status, body }, expectedStatus, expectedReason) {
  assert.deepEqual(
    { status, reason: body.reason },
    { status: expectedStatus, reason: expectedReason },
  );
}

/** Maps each status among `responses` to the number of responses that have it. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
}
