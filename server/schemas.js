import { z } from 'zod';
import { PLANS } from '../src/herd/plans.js';

/** Lower case, because ids are compared as text on phones and as uuid in PostgreSQL. */
export const ID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/;

export const idSchema = z.string().regex(ID_PATTERN, 'must be a lower-case UUID');

/** The name of a table or a field. */
export const nameSchema = z.string().regex(/^[a-zA-Z][a-zA-Z0-9_]{0,62}$/, 'must be an identifier');

export const fieldsSchema = z.record(nameSchema, z.unknown());

export const herdParamsSchema = z.object({ herdId: idSchema });

export const emptyReplySchema = z.object({}).describe('Done.');

export const herdSchema = z
  .looseObject({
    id: idSchema,
    name: z.string(),
    defaultBreed: z.string().nullish(),
    gestationDays: z.number(),
    plan: z.enum(PLANS),
    ownerId: idSchema,
    createdAt: z.string(),
  })
  .describe('A herd and its settings.');
