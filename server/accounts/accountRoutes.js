import { z } from 'zod';
import { ACCOUNT_SCHEMAS } from '../../src/herd/accounts.js';
import { HttpError } from '../errors.js';
import { emptyReplySchema, herdSchema } from '../schemas.js';
import { deleteAccount, listAffectedHerds } from './deletion.js';
import { getUser, replacePassword, verifyPassword } from './users.js';

const affectedHerdSchema = herdSchema.extend({
  isOwner: z.boolean().describe('An owned herd is erased with the account. Any other is left.'),
  helperCount: z.int(),
});

/** A mismatch is a 403, because a client answers a 401 by refreshing its token and retrying. */
async function confirmPassword({ server: { services }, user, body, ip }) {
  const { email } = await getUser(services.pool, user.id);
  const mismatchError = new HttpError(403, 'wrong_password', 'That password is not right', {
    fieldName: 'password',
  });
  return verifyPassword(services, { email, password: body.password, ip }, mismatchError);
}

export async function registerAccountRoutes(server) {
  const { pool } = server.services;

  server.post('/account/password', {
    schema: {
      summary: 'Change the password, and end all other sign-ins',
      body: ACCOUNT_SCHEMAS.passwordChange,
      response: { 200: emptyReplySchema },
    },
    async handler(request) {
      const { email } = await confirmPassword(request);
      const { newPassword } = request.body;
      await replacePassword(pool, { email, newPassword, keptSessionId: request.user.sessionId });
      return {};
    },
  });

  server.get('/account/deletion', {
    schema: {
      summary: 'List the herds that deleting the account would affect',
      response: { 200: z.object({ herds: z.array(affectedHerdSchema) }) },
    },
    handler: async ({ user }) => ({ herds: await listAffectedHerds(pool, user.id) }),
  });

  server.post('/account/deletion', {
    schema: {
      summary: 'Delete the account and every herd that it owns',
      body: ACCOUNT_SCHEMAS.accountDeletion,
      response: { 200: emptyReplySchema },
    },
    async handler(request) {
      await deleteAccount(pool, await confirmPassword(request));
      return {};
    },
  });
}
