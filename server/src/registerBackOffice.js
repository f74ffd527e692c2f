import { ApiError } from '@tenlo/domain/errors';
import { readSessionCookie, registerCookieSupport } from './administrators/sessionCookie.js';
import { registerSessionRoutes } from './administrators/sessionRoutes.js';
import { loadAdministrator } from './administrators/sessionService.js';
import { registerSetupLinkRoutes } from './administrators/setupLinkRoutes.js';
import { registerActivationCodeRoutes } from './agent/activationCodeRoutes.js';
import { registerAuditLogRoutes } from './audit/auditLogRoutes.js';
import { registerBlocklistRoutes } from './catalog/blocklistRoutes.js';
import { registerImportRoutes } from './catalog/importRoutes.js';
import { registerModelRoutes } from './catalog/modelRoutes.js';
import { registerCommandRoutes } from './commands/commandRoutes.js';
import { registerDeletionRequestRoutes } from './deletionRequests/deletionRequestRoutes.js';
import { registerDeviceAdminRoutes } from './devices/deviceAdminRoutes.js';
import { registerEmployeeRoutes } from './employees/employeeRoutes.js';
import { registerCompression } from './http/compression.js';
import { enforceRouteAccess } from './http/routeAccess.js';
import { registerSecurityHeaders } from './http/securityHeaders.js';
import { registerInvitationAdminRoutes } from './invitations/invitationAdminRoutes.js';
import { registerOverviewRoutes } from './overview/overviewRoutes.js';
import { registerBackOfficePages } from './pages/backOfficePageRoutes.js';
import { registerPhotoDownloadRoute } from './photos/photoRoutes.js';
import { registerRoleRoutes } from './roles/roleRoutes.js';
import { registerStoreAdminRoutes } from './stores/storeAdminRoutes.js';

/** The administrators' web app under /admin, and its API under /admin/api. */
export async function registerBackOffice(server, { context }) {
  registerSecurityHeaders(server);
  await registerCompression(server);

  server.register(registerBackOfficeApi, { context, prefix: '/admin/api' });
  server.register(registerBackOfficePages, {
    directory: context.config.backOfficeDirectory,
    prefix: '/admin',
  });
}

async function registerBackOfficeApi(server, { context }) {
  const { database, clock, config } = context;
  await registerCookieSupport(server);
  server.addHook('onRequest', async ({ headers }) => assertOwnOrigin(headers.origin, config));
  enforceRouteAccess(server, {
    administrator: (request) =>
      loadAdministrator(database, readSessionCookie(request), clock.now()),
  });

  server.register(registerSessionRoutes, { context });
  server.register(registerSetupLinkRoutes, { context });
  server.register(registerOverviewRoutes, { context });
  server.register(registerDeviceAdminRoutes, { context });
  server.register(registerPhotoDownloadRoute, { context, access: 'administrator' });
  server.register(registerCommandRoutes, { context, access: 'administrator' });
  server.register(registerActivationCodeRoutes, { context, access: 'administrator' });
  server.register(registerInvitationAdminRoutes, { context });
  server.register(registerEmployeeRoutes, { context });
  server.register(registerRoleRoutes, { context });
  server.register(registerStoreAdminRoutes, { context });
  server.register(registerModelRoutes, { context });
  server.register(registerBlocklistRoutes, { context });
  server.register(registerImportRoutes, { context });
  server.register(registerDeletionRequestRoutes, { context });
  server.register(registerAuditLogRoutes, { context });
}

/** SameSite alone would still send the cookie from a sibling subdomain. */
function assertOwnOrigin(origin, { publicUrl }) {
  if (origin !== undefined && origin !== publicUrl) {
    throw new ApiError('permission_denied', `Origin must be ${publicUrl}, received ${origin}`);
  }
}
