import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyJwt from '@fastify/jwt';
import fastifySwagger from '@fastify/swagger';
import createFastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './accounts/accountRoutes.js';
import { registerAuthRoutes } from './accounts/authRoutes.js';
import { authenticateRequest } from './accounts/sessions.js';
import { scheduleCleanup } from './cleanup.js';
import { COMPRESSION_OPTIONS, normalizeGzipHeaders } from './compression.js';
import { createPool, migrateDatabase } from './database.js';
import { handleError, handleUnknownRoute, serializeError } from './errors.js';
import { registerHealthRoutes } from './healthRoutes.js';
import { registerCopyRoutes } from './herds/copyRoutes.js';
import { registerCrewRoutes } from './herds/crewRoutes.js';
import { registerHerdRoutes } from './herds/herdRoutes.js';
import { API_VERSION, OPENAPI_OPTIONS } from './openApi.js';
import { createRateLimits } from './rateLimits.js';
import { registerSyncRoutes } from './sync/syncRoutes.js';
import { registerWebsiteRoutes } from './website/websiteRoutes.js';

const MAX_BODY_BYTES = 128 * 1024;

async function registerSignedInRoutes(server) {
  server.addHook('onRequest', authenticateRequest);
  await server.register(registerAccountRoutes);
  await server.register(registerCopyRoutes);
  await server.register(registerCrewRoutes);
  await server.register(registerHerdRoutes);
  await server.register(registerSyncRoutes);
  await server.register(registerWebsiteRoutes);
}

/** Without this, a connection that was busy at shutdown stays open until its keep-alive ends. */
function closeConnectionsOnShutdown(server) {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onResponse', async () => {
    if (isClosing) server.server.closeIdleConnections();
  });
}

/** Builds the API without connecting to the database. */
export async function buildServer({ settings, mailer, receiptChecker, logger }) {
  const server = createFastify({
    logger: logger && { ...logger, serializers: { err: serializeError } },
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustedProxies,
  });
  const pool = createPool(settings.databaseUrl, (error) => server.log.error(error));
  const rateLimits = createRateLimits(pool);
  server.decorate('services', { settings, pool, mailer, receiptChecker, rateLimits });
  server.addHook('onClose', () => pool.end());
  closeConnectionsOnShutdown(server);

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'Calfside-Api': API_VERSION, 'Cache-Control': 'no-store' });
  });
  await server.register(fastifyCors, {
    origin: settings.allowedOrigins,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['Calfside-Api', 'Retry-After'],
    maxAge: 7200,
  });
  server.addHook('onRequest', normalizeGzipHeaders);
  await server.register(fastifyCompress, COMPRESSION_OPTIONS);
  await server.register(fastifyJwt, {
    secret: settings.tokenSecret,
    // A phone sends the same token for an hour. The cache still honours its expiry.
    verify: { cache: true },
  });
  await server.register(fastifySwagger, OPENAPI_OPTIONS);

  await server.register(registerHealthRoutes);
  await server.register(registerAuthRoutes);
  await server.register(registerSignedInRoutes);
  return server;
}

/**
 * Migrates the schema and builds the API. The entry point hands in `settings`, `mailer`, an optional
 * `receiptChecker`, and optional pino options as `logger`.
 */
export async function createServer(options) {
  await migrateDatabase(options.settings.databaseUrl);
  const server = await buildServer(options);
  scheduleCleanup(server);
  return server;
}
