import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../server/mail.js';
import { createEmail, findCode, PASSWORD, startTestServer } from '../support/testServer.js';

const REJECTED_EMAIL = 'rejected@calfside.test';

const inbox = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, session, done) =>
    done(address === REJECTED_EMAIL ? new Error('No such mailbox') : null),
  async onData(stream, { envelope }, done) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    inbox.push({ ...(await simpleParser(stream)), recipients });
    done();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

const backend = await startTestServer({
  logger: false,
  mailer: createSmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    mailFrom: 'Calfside <mail@calfside.test>',
  }),
});
const { sendRequest } = backend;

after(async () => {
  await backend.stop();
  smtpServer.close();
});

test('the code that arrives by SMTP creates the account', async () => {
  const email = createEmail();
  await sendRequest('POST /auth/signup/code', { body: { email } });
  const mail = inbox.at(-1);
  assert.deepEqual([mail.recipients, mail.from.value[0].address], [[email], 'mail@calfside.test']);
  const body = { email, name: 'Owner', password: PASSWORD, code: findCode(mail) };
  assert.equal((await sendRequest('POST /auth/signup', { body })).status, 200);
});

test('the code that arrives by SMTP resets the password', async () => {
  const { email } = await backend.addUser();
  await sendRequest('POST /auth/password-reset/code', { body: { email } });
  const body = { email, newPassword: PASSWORD, code: findCode(inbox.at(-1)) };
  assert.equal((await sendRequest('POST /auth/password-reset', { body })).status, 200);
});

test('a herd name stays plain text in an invitation', async () => {
  const name = '<b>Peña</b>\r\nBcc: other@calfside.test\0';
  const { owner, herd } = await backend.addHerd({ settings: { name } });
  const email = createEmail();
  await sendRequest(`POST /herds/${herd.id}/invitations`, { user: owner, body: { email } });
  const { recipients, html, text } = inbox.at(-1);
  assert.deepEqual([recipients, html], [[email], false]);
  assert.ok(text.includes('“<b>Peña</b> Bcc: other@calfside.test ”'), text);
});

test('an invitation whose mail is rejected is reported and not stored', async () => {
  const { owner: user, herd } = await backend.addHerd();
  const body = { email: REJECTED_EMAIL };
  const reply = await sendRequest(`POST /herds/${herd.id}/invitations`, { user, body });
  assert.deepEqual([reply.status, reply.body.code], [503, 'mail_failed']);
  assert.deepEqual(
    (await sendRequest(`GET /herds/${herd.id}/crew`, { user })).body.invitations,
    [],
  );
});
