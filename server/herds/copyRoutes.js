import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../../src/herd/fields.js';
import { getUser } from '../accounts/users.js';
import { handleError } from '../errors.js';
import { herdSchema, idSchema } from '../schemas.js';
import { createTooLargeError, parseHerdCopy } from './copyFile.js';
import { createHerd, listHerds } from './herds.js';

// A copy shrinks to about a quarter of its size as gzip in base64.
const MAX_BODY_BYTES = 50_000_000;

const copyBody = z.object({
  id: idSchema.describe('The id of the new herd. Repeating it returns the same herd.'),
  file: z.string().describe('The herd copy file, as gzip in base64'),
});

/** Adds a suffix where `name` is in `usedNames`, so the herd picker can tell the herds apart. */
function findUnusedName(name, usedNames) {
  let candidate = name;
  for (let copyCount = 1; usedNames.includes(candidate); copyCount += 1) {
    const suffix = copyCount === 1 ? ' (copy)' : ` (copy ${copyCount})`;
    candidate = name.slice(0, MAX_TEXT_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

function handleCopyError(error, request, reply) {
  return handleError(error.statusCode === 413 ? createTooLargeError() : error, request, reply);
}

export async function registerCopyRoutes(server) {
  const { pool } = server.services;

  server.post(
    '/herds/copies',
    {
      schema: {
        summary: 'Open a herd copy as a new herd',
        body: copyBody,
        response: { 200: z.object({ herd: herdSchema }) },
      },
      bodyLimit: MAX_BODY_BYTES,
      errorHandler: handleCopyError,
    },
    async ({ user, body: { id, file } }) => {
      const { settings, records } = await parseHerdCopy(file, [id, user.id]);
      const usedNames = (await listHerds(pool, user.id)).map((herd) => herd.name);
      const name = findUnusedName(settings.name, usedNames);
      const owner = await getUser(pool, user.id);
      return {
        herd: await createHerd(pool, owner, { id, settings: { ...settings, name }, records }),
      };
    },
  );
}
