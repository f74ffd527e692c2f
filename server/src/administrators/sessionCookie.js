import cookie from '@fastify/cookie';
import { ApiError } from '@tenlo/domain/errors';

export const SESSION_COOKIE_NAME = 'tenlo_session';

export function registerCookieSupport(scope) {
  return scope.register(cookie);
}

export function readSessionCookie(request) {
  const token = request.cookies[SESSION_COOKIE_NAME];
  if (!token) {
    throw new ApiError('unauthenticated', `The request has no ${SESSION_COOKIE_NAME} cookie`);
  }
  return token;
}

/** The cookie has no expiry date, so it also ends when the browser closes. */
export function setSessionCookie(reply, config, token) {
  return reply.setCookie(SESSION_COOKIE_NAME, token, getCookieOptions(config));
}

export function clearSessionCookie(reply, config) {
  return reply.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(config));
}

function getCookieOptions({ publicUrl }) {
  return {
    path: '/admin',
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
  };
}
