import { z } from 'zod';
import { ACCOUNT_SCHEMAS } from '../../src/herd/accounts.js';
import { HttpError } from '../errors.js';
import { emptyReplySchema, idSchema } from '../schemas.js';
import { sendCodeMail } from './codeMails.js';
import { redeemCode } from './mailCodes.js';
import { endSession, refreshSession, startSession } from './sessions.js';
import { createUser, replacePassword, verifyPassword } from './users.js';

const refreshTokenBody = z.object({ refreshToken: z.string().max(1000) });

const signInReplySchema = z
  .object({
    user: z.object({ id: idSchema, email: z.string(), name: z.string() }),
    accessToken: z.string(),
    refreshToken: z.string(),
  })
  .describe('The user is signed in.');

export async function registerAuthRoutes(server) {
  const { services } = server;

  server.addHook('onRoute', ({ schema }) => {
    schema.security = [];
  });

  server.post('/auth/signup/code', {
    schema: {
      summary: 'Mail the code for creating an account',
      body: ACCOUNT_SCHEMAS.emailOnly,
      response: { 200: emptyReplySchema },
    },
    async handler({ body, ip }) {
      await sendCodeMail(services, { ...body, ip, purpose: 'signUp' });
      return {};
    },
  });

  server.post('/auth/signup', {
    schema: {
      summary: 'Create an account with a mailed code',
      body: ACCOUNT_SCHEMAS.signUp,
      response: { 200: signInReplySchema },
    },
    async handler({ body, ip }) {
      const user = await redeemCode(services, { ...body, ip, purpose: 'signUp' }, (client) =>
        createUser(client, body),
      );
      return startSession(server, user);
    },
  });

  server.post('/auth/login', {
    schema: {
      summary: 'Sign in with e-mail and password',
      body: ACCOUNT_SCHEMAS.signIn,
      response: { 200: signInReplySchema },
    },
    async handler({ body, ip }) {
      const message = 'That e-mail or password is not right';
      const mismatchError = new HttpError(401, 'wrong_password', message);
      return startSession(server, await verifyPassword(services, { ...body, ip }, mismatchError));
    },
  });

  server.post('/auth/refresh', {
    schema: {
      summary: 'Exchange a refresh token for new tokens',
      description:
        'A refresh token stays valid until its successor has been used. Using it after that ends the sign-in.',
      body: refreshTokenBody,
      response: { 200: signInReplySchema },
    },
    handler: ({ body }) => refreshSession(server, body.refreshToken),
  });

  server.post('/auth/logout', {
    schema: {
      summary: 'End a sign-in',
      body: refreshTokenBody,
      response: { 200: emptyReplySchema },
    },
    async handler({ body }) {
      await endSession(server, body.refreshToken);
      return {};
    },
  });

  server.post('/auth/password-reset/code', {
    schema: {
      summary: 'Mail the code for resetting a password',
      body: ACCOUNT_SCHEMAS.emailOnly,
      response: { 200: emptyReplySchema },
    },
    async handler({ body, ip }) {
      await sendCodeMail(services, { ...body, ip, purpose: 'passwordReset' });
      return {};
    },
  });

  server.post('/auth/password-reset', {
    schema: {
      summary: 'Reset a password with a mailed code, and end all earlier sign-ins',
      body: ACCOUNT_SCHEMAS.passwordReset,
      response: { 200: signInReplySchema },
    },
    async handler({ body, ip }) {
      const user = await redeemCode(services, { ...body, ip, purpose: 'passwordReset' }, (client) =>
        replacePassword(client, body),
      );
      await services.rateLimits.resetLimit('passwordsByEmail', user.email);
      return startSession(server, user);
    },
  });
}
