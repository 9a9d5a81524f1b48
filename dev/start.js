import { setTimeout as delay } from 'node:timers/promises';
import { createServer } from '../server/app.js';
import { readSettings } from '../server/settings.js';
import { spawnExpo } from './expo.js';
import { localReceiptChecker } from './localBilling.js';
import { ensureDatabase } from './postgres.js';
import { seedTestLogins, TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';
import { loadTokenSecret } from './tokenSecret.js';

const APP_PORT = process.env.APP_PORT ?? '8081';
const APP_URL = `http://localhost:${APP_PORT}`;

const terminalMailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
  },
};

async function startApi() {
  const settings = readSettings({
    DATABASE_URL: await ensureDatabase('calfside_dev'),
    SMTP_URL: 'smtp://localhost',
    TOKEN_SECRET: loadTokenSecret(),
    HOST: process.env.API_HOST,
    PORT: process.env.API_PORT,
  });
  const server = await createServer({
    settings: { ...settings, allowedOrigins: [APP_URL, `http://127.0.0.1:${APP_PORT}`] },
    mailer: terminalMailer,
    receiptChecker: localReceiptChecker,
    logger: { level: 'error' },
  });
  await seedTestLogins(server.services.pool);
  await server.listen({ host: settings.host, port: settings.port });
  return { server, apiUrl: `http://127.0.0.1:${server.server.address().port}` };
}

async function waitForApp(bundler) {
  while (bundler.exitCode === null) {
    const response = await fetch(APP_URL).catch(() => null);
    if (response?.ok) return;
    await delay(250);
  }
}

function printInstructions(apiUrl) {
  console.log(
    `\nCalfside is at ${APP_URL} (API at ${apiUrl}). Use a private window as a second phone.`,
  );
  console.log(`Test logins, all with the password ${TEST_PASSWORD}:`);
  for (const { email, herdName, cowCount } of TEST_LOGINS) {
    console.log(`  ${email}  ${herdName}, about ${cowCount} cows`);
  }
  console.log('Mail is printed here. Ctrl-C stops everything.\n');
}

try {
  const { server, apiUrl } = await startApi();
  const bundler = spawnExpo(['start', 'dev', '--localhost', '--port', APP_PORT], {
    environment: { EXPO_PUBLIC_DEV_API_URL: apiUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => bundler.kill());
  bundler.on('exit', async (exitCode) => {
    await server.close();
    process.exit(exitCode ?? 0);
  });
  await waitForApp(bundler);
  if (bundler.exitCode === null) printInstructions(apiUrl);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
