import { z } from 'zod';
import { createId } from '../../src/herd/ids.js';
import { RECORD_TYPES } from '../../src/herd/records.js';
import { getUser } from '../accounts/users.js';
import { idSchema } from '../schemas.js';
import { createHerd, listHerds } from './herds.js';

const { name, defaultBreed } = RECORD_TYPES.herds.fields;

const newHerdBody = z.object({
  id: idSchema.optional(),
  name: name.schema.trim().min(1, `${name.label} is required`),
  defaultBreed: defaultBreed.schema.nullish(),
});

export async function registerHerdRoutes(server) {
  const { pool } = server.services;

  server.get('/herds', async ({ user }) => ({ herds: await listHerds(pool, user.id) }));

  server.post('/herds', { schema: { body: newHerdBody } }, async ({ user, body }) => {
    const { id = createId(), ...settings } = body;
    return { herd: await createHerd(pool, await getUser(pool, user.id), { id, settings }) };
  });
}
