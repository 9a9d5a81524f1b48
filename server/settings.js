import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

function requireText(description) {
  const message = `is missing: set it to ${description}`;
  return z.string(message).min(1, { message, abort: true });
}

const environmentSchema = z.object({
  DATABASE_URL: requireText('the address of a PostgreSQL database'),
  SMTP_URL: requireText('the address of an SMTP server, such as smtps://user:password@host'),
  MAIL_FROM: z.string().min(1).default('Calfside <no-reply@localhost>'),
  TOKEN_SECRET: requireText(`a random string of ${MIN_SECRET_LENGTH} or more characters`).min(
    MIN_SECRET_LENGTH,
    `must have at least ${MIN_SECRET_LENGTH} characters`,
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
});

/** Throws an error that names each missing or invalid variable of `environment`. */
export function readSettings(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(error.issues.map((issue) => `${issue.path[0]} ${issue.message}`).join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    tokenSecret: data.TOKEN_SECRET,
    host: data.HOST,
    port: data.PORT,
    allowedOrigins: [],
  };
}
