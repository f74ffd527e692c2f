import { ApiError } from '@tenlo/domain/errors';

/** Resolves to `{ deviceToken }`. */
export function sendActivation(serverUrl, { imei, activationCode }) {
  return postJson(`${serverUrl}/agent/activate`, { imei, activationCode });
}

/** Resolves to `{ status, commands, lockScreen }`. */
export function sendCheckIn(serverUrl, { deviceToken, signal, ...body }) {
  const headers = { authorization: `Bearer ${deviceToken}` };
  return postJson(`${serverUrl}/agent/check-in`, body, { headers, signal });
}

async function postJson(url, body, { headers, signal } = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
    signal,
  });
  const responseBody = await response.json();
  if (!response.ok) throw new ApiError(responseBody.reason, responseBody.message);
  return responseBody;
}
