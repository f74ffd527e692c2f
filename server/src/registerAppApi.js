import { registerActivationCodeRoutes } from './agent/activationCodeRoutes.js';
import { createAppGuards } from './auth/actorService.js';
import { registerAuthRoutes } from './auth/authRoutes.js';
import { registerCommandRoutes } from './commands/commandRoutes.js';
import { registerDeviceRoutes } from './devices/deviceRoutes.js';
import { registerFaceRoutes } from './face/faceRoutes.js';
import { registerCompression } from './http/compression.js';
import { registerHealthRoutes } from './http/healthRoutes.js';
import { enforceRouteAccess } from './http/routeAccess.js';
import { registerSecurityHeaders } from './http/securityHeaders.js';
import { registerInvitationRoutes } from './invitations/invitationRoutes.js';
import { registerDomainAssociationRoutes } from './pages/domainAssociationRoutes.js';
import { registerPageRoutes } from './pages/pageRoutes.js';
import { registerPasskeyRoutes } from './passkeys/passkeyRoutes.js';
import { registerPhotoDownloadRoute, registerPhotoUploadRoute } from './photos/photoRoutes.js';
import { registerStoreRoutes } from './stores/storeRoutes.js';
import { registerUserRoutes } from './users/userRoutes.js';

/** The routes of the employee app, and the public pages. */
export async function registerAppApi(server, { context }) {
  registerSecurityHeaders(server);
  enforceRouteAccess(server, createAppGuards(context));
  await registerCompression(server);

  server.register(registerHealthRoutes, { context });
  server.register(registerPageRoutes, { context });
  server.register(registerDomainAssociationRoutes, { context });
  server.register(registerInvitationRoutes, { context });
  server.register(registerAuthRoutes, { context });
  server.register(registerUserRoutes, { context });
  server.register(registerPasskeyRoutes, { context });
  server.register(registerFaceRoutes, { context });
  server.register(registerStoreRoutes, { context });
  server.register(registerDeviceRoutes, { context });
  server.register(registerPhotoUploadRoute, { context });
  server.register(registerPhotoDownloadRoute, { context, access: 'store_validated' });
  server.register(registerCommandRoutes, { context, access: 'store_validated' });
  server.register(registerActivationCodeRoutes, { context, access: 'store_validated' });
}
