import swagger from '@fastify/swagger';
import { ERROR_STATUSES } from '@tenlo/domain/errors';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { SESSION_COOKIE_NAME } from '../administrators/sessionCookie.js';

const errorSchema = z
  .looseObject({ reason: z.enum(Object.keys(ERROR_STATUSES)), message: z.string() })
  .meta({ id: 'Error' });

const describeBearerToken = (description) => ({ type: 'http', scheme: 'bearer', description });

/** One scheme per value of `config.access`. */
const SECURITY_SCHEMES = {
  signed_in: describeBearerToken('An app token'),
  face_checked: describeBearerToken('An app token with a current face check'),
  store_validated: describeBearerToken('An app token with a current face check and StoreSession'),
  agent: describeBearerToken("A financed phone's device token"),
  administrator: { type: 'apiKey', in: 'cookie', name: SESSION_COOKIE_NAME },
};

/** Serves the OpenAPI document of the routes that are registered after this call. */
export function registerOpenApiRoute(server) {
  server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tenlo API', version: '1.0.0' },
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  });
  server.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger());
}

/** Only a route that declares `config.access` is part of the API. */
function describeRoute({ schema, ...routeDocument }) {
  const access = routeDocument.route.config?.access;
  if (!access) return { url: routeDocument.url, schema: { hide: true } };

  const security = access === 'public' ? [] : [{ [access]: [] }];
  // A route without a response schema sends HTML, an image or CSV, as its summary says.
  const response = { ...(schema.response ?? { 200: z.undefined() }), default: errorSchema };
  return jsonSchemaTransform({ ...routeDocument, schema: { ...schema, security, response } });
}
