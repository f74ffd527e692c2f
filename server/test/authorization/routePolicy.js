// What each route must require, written apart from the server's own declarations. A route that is
// not listed here must require the most that its part of the API can.

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /privacy',
  'GET /invite/:code',
  'GET /logo.svg',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'POST /invitations/redeem',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/passkey/options',
  'POST /auth/passkey',
  'POST /agent/activate',
  'GET /admin',
  'GET /admin/*',
  'GET /admin/assets/*',
  'POST /admin/api/session/options',
  'POST /admin/api/session',
  'POST /admin/api/setup/lookup',
  'POST /admin/api/setup/options',
  'POST /admin/api/setup',
];

const SIGNED_IN_ROUTES = [
  'DELETE /auth/session',
  'GET /me',
  'PATCH /me',
  'POST /consents',
  'DELETE /me/face',
  'POST /me/deletion',
  'POST /face/enroll',
  'POST /face/verify',
];

const FACE_CHECKED_ROUTES = [
  'GET /me/passkeys',
  'POST /me/passkeys/options',
  'POST /me/passkeys',
  'DELETE /me/passkeys/:id',
  'GET /stores',
  'POST /sessions',
];

export function getExpectedAccess({ name, url }) {
  if (PUBLIC_ROUTES.includes(name)) return 'public';
  if (SIGNED_IN_ROUTES.includes(name)) return 'signed_in';
  if (FACE_CHECKED_ROUTES.includes(name)) return 'face_checked';
  if (url.startsWith('/agent/')) return 'agent';
  return url.startsWith('/admin') ? 'administrator' : 'store_validated';
}
