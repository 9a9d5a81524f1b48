import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const PORT_MESSAGE = 'must be a port number';

function requireText(description) {
  const message = `is missing: set it to ${description}`;
  return z.string(message).min(1, { message, abort: true });
}

function defineList(itemSchema, defaultText) {
  return z
    .string()
    .default(defaultText)
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

const originSchema = z
  .string()
  .refine(
    (text) => URL.canParse(text) && new URL(text).origin === text,
    'must list origins with no path, such as https://herd.example.com',
  );

const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);

const environmentSchema = z.object({
  DATABASE_URL: requireText('the address of a PostgreSQL database'),
  SMTP_URL: requireText('the address of an SMTP server, such as smtps://user:password@host').refine(
    (text) => /^smtps?:/.test(text) && URL.canParse(text),
    'must be an smtp:// or smtps:// URL',
  ),
  MAIL_FROM: z.string().min(1).default('Calfside <no-reply@localhost>'),
  TOKEN_SECRET: requireText(`a random string of ${MIN_SECRET_LENGTH} or more characters`).min(
    MIN_SECRET_LENGTH,
    `must have at least ${MIN_SECRET_LENGTH} characters`,
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65535, PORT_MESSAGE)
    .default(3000),
  ALLOWED_ORIGINS: defineList(originSchema, ''),
  TRUSTED_PROXIES: defineList(proxySchema, 'loopback'),
});

/** Throws an error that names each missing or invalid variable of `environment`. */
function parseEnvironment(schema, environment) {
  const { data, error } = schema.safeParse(environment);
  if (error) {
    throw new Error(error.issues.map((issue) => `${issue.path[0]} ${issue.message}`).join('\n'));
  }
  return data;
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readSettings(environment) {
  const data = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    tokenSecret: data.TOKEN_SECRET,
    host: data.HOST,
    port: data.PORT,
    allowedOrigins: data.ALLOWED_ORIGINS,
    trustedProxies: data.TRUSTED_PROXIES,
  };
}
