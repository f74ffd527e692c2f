import { ApiError } from '@tenlo/domain/errors';
import {
  registerCookieSupport,
  setSessionCookie,
} from '@tenlo/server/src/administrators/sessionCookie.js';
import { describeSession, openSession } from '@tenlo/server/src/administrators/sessionService.js';
import { emailSchema } from '@tenlo/server/src/http/schemas.js';
import { findUserByEmail } from '@tenlo/server/src/users/userQueries.js';
import { z } from 'zod';

/** Signs an administrator in to the back office without a passkey. */
export async function registerAdminSessionRoutes(server, { context }) {
  const { database, clock, config } = context;
  await registerCookieSupport(server);

  server.post('/dev/admin-session', {
    schema: { body: z.object({ email: emailSchema }) },
    async handler({ body: { email } }, reply) {
      const user = await findUserByEmail(database, email);
      if (!user) throw new ApiError('not_found', `email ${email} has no account`);

      const { token, actor } = await database.runTransaction((transaction) =>
        openSession(transaction, user, clock.now()),
      );
      return setSessionCookie(reply, config, token).send(describeSession(context, actor));
    },
  });
}
