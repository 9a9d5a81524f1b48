import { randomUUID } from 'node:crypto';
import { buildServer } from '../server/app.js';

export const OPENAPI_FILE_URL = new URL('../docs/openapi.json', import.meta.url);

/** Describes the API from its routes' schemas. Needs no database. */
export async function generateOpenApiDocument() {
  const server = await buildServer({ settings: { tokenSecret: randomUUID(), allowedOrigins: [] } });
  await server.ready();
  const document = server.swagger();
  await server.close();
  return document;
}
