import { z } from 'zod';
import { ACCOUNT_SCHEMAS } from '../../src/herd/accounts.js';
import { HttpError } from '../errors.js';
import { CODE_LIFETIME_MINUTES, consumeCode, issueCode } from './mailCodes.js';
import { endSession, refreshSession, startSession } from './sessions.js';
import { createUser, findUserByEmail, findUserByPassword } from './users.js';

const { email, name, password, newPassword, code } = ACCOUNT_SCHEMAS;
const refreshTokenBody = z.object({ refreshToken: z.string().max(1000) });

async function composeSignUpMail(services, to) {
  if (await findUserByEmail(services.pool, to)) {
    const text = 'This address already has a Calfside account. Sign in, or reset your password.';
    return { to, subject: 'You already have a Calfside account', text };
  }
  const signUpCode = await issueCode(services, { email: to, purpose: 'signUp' });
  const text = `Your Calfside code is ${signUpCode}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`;
  return { to, subject: 'Your Calfside code', text };
}

export async function registerAuthRoutes(server) {
  const { services } = server;

  server.post('/auth/signup/code', { schema: { body: z.object({ email }) } }, async ({ body }) => {
    await services.mailer.sendMail(await composeSignUpMail(services, body.email));
    return {};
  });

  server.post(
    '/auth/signup',
    { schema: { body: z.object({ email, name, password: newPassword, code }) } },
    async ({ body }) => {
      await consumeCode(services, { ...body, purpose: 'signUp' });
      return startSession(server, await createUser(services.pool, body));
    },
  );

  server.post(
    '/auth/login',
    { schema: { body: z.object({ email, password }) } },
    async ({ body }) => {
      const user = await findUserByPassword(services.pool, body);
      if (!user) throw new HttpError(401, 'wrong_password', 'That e-mail or password is not right');
      return startSession(server, user);
    },
  );

  server.post('/auth/refresh', { schema: { body: refreshTokenBody } }, ({ body }) =>
    refreshSession(server, body.refreshToken),
  );

  server.post('/auth/logout', { schema: { body: refreshTokenBody } }, async ({ body }) => {
    await endSession(server, body.refreshToken);
    return {};
  });
}
