import { createServer } from './app.js';
import { limitHeapGrowth } from './heapGrowth.js';
import { createSmtpMailer } from './mail.js';
import { readSettings } from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Lets requests in progress finish. The process then ends, since nothing is left open. */
async function shutDown(server, signal) {
  server.log.info(`Received ${signal}, shutting down`);
  setTimeout(() => {
    server.log.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

limitHeapGrowth();
try {
  const settings = readSettings(process.env);
  const server = await createServer({
    settings,
    mailer: createSmtpMailer(settings),
    logger: { level: 'info' },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutDown(server, signal));
  await server.listen({ host: settings.host, port: settings.port });
} catch (error) {
  // A refused connection to a host with several addresses has a code but no message.
  console.error(`The server could not start:\n${error.message || error.code}`);
  process.exit(1);
}
