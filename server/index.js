import { createServer } from './app.js';
import { createSmtpMailer } from './mail.js';
import { readSettings } from './settings.js';

try {
  const settings = readSettings(process.env);
  const server = await createServer({ settings, mailer: createSmtpMailer(settings), logger: true });
  await server.listen({ host: settings.host, port: settings.port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
