import { createHttpClient } from '@tenlo/dev/testing/createHttpClient.js';
import { SESSION_COOKIE_NAME } from '../../src/administrators/sessionCookie.js';

/** Sends `token` as the back office's cookie to any path of the server. */
export function createCookieClient(server, token) {
  return createHttpClient(server.url, { headers: { cookie: `${SESSION_COOKIE_NAME}=${token}` } });
}
