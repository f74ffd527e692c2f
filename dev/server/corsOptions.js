/** The browser preview runs on another port of this machine. Phones do not use CORS. */
export const CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
  maxAge: 3600,
};
