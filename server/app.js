import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyJwt from '@fastify/jwt';
import createFastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { registerAuthRoutes } from './accounts/authRoutes.js';
import { authenticateRequest } from './accounts/sessions.js';
import { createPool, migrateDatabase } from './database.js';
import { handleError } from './errors.js';
import { registerCopyRoutes } from './herds/copyRoutes.js';
import { registerHerdRoutes } from './herds/herdRoutes.js';
import { registerSyncRoutes } from './sync/syncRoutes.js';
import { registerWebsiteRoutes } from './website/websiteRoutes.js';

const API_VERSION = '1';

async function registerSignedInRoutes(server) {
  server.addHook('onRequest', authenticateRequest);
  await server.register(registerHerdRoutes);
  await server.register(registerCopyRoutes);
  await server.register(registerSyncRoutes);
  await server.register(registerWebsiteRoutes);
}

/** Migrates the schema and builds the API. The entry point hands in `mailer` and `receiptChecker`. */
export async function createServer({ settings, mailer, receiptChecker, logger = false }) {
  await migrateDatabase(settings.databaseUrl);
  const server = createFastify({ logger });
  const pool = createPool(settings.databaseUrl, (error) => server.log.error(error));
  server.decorate('services', { settings, pool, mailer, receiptChecker });
  server.addHook('onClose', () => pool.end());

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'Calfside-Api': API_VERSION, 'Cache-Control': 'no-store' });
  });
  await server.register(fastifyCors, {
    origin: settings.allowedOrigins,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['Calfside-Api', 'Retry-After'],
    maxAge: 7200,
  });
  await server.register(fastifyCompress);
  await server.register(fastifyJwt, { secret: settings.tokenSecret });

  await server.register(registerAuthRoutes);
  await server.register(registerSignedInRoutes);
  return server;
}
