import { z } from 'zod';
import { MAX_PUSH_CHANGES, PULL_PAGE_SIZE } from '../../src/herd/limits.js';
import { fieldsSchema, idSchema, nameSchema } from '../schemas.js';

const timeSchema = z.int().nonnegative();
const stampsSchema = z.record(nameSchema, timeSchema);
const serverTimeSchema = timeSchema.describe('The server’s clock, in epoch milliseconds');

const herdIdParameter = idSchema.optional().describe('Optional for a user with one herd');
const receiptParameter = z.coerce.number().int().nonnegative().default(0);
const lastReceiptParameter = receiptParameter.describe(
  'The highest receipt that the caller has seen. An unknown one gets 409 with the code "reset".',
);

export const changeSchema = z.object({
  actionId: idSchema,
  id: idSchema,
  table: nameSchema,
  fields: fieldsSchema,
  updatedAt: timeSchema.describe('Epoch milliseconds'),
  create: z.boolean().optional(),
  stamps: stampsSchema.optional().describe('Only on a row that is sent back after a reset'),
  updatedBy: idSchema.nullish().describe('Only with stamps: who last changed the row'),
});

const malformedChangeSchema = z
  .looseObject({ actionId: idSchema })
  .describe('Any other change gets the verdict "invalid", so that it holds up no other action')
  .transform((change) => ({ ...change, isMalformed: true }));

const pushBodySchema = z.object({
  herdId: herdIdParameter,
  lastReceipt: lastReceiptParameter,
  since: timeSchema.optional().describe('The since of the caller’s next pull'),
  changes: z.array(z.union([changeSchema, malformedChangeSchema])).max(MAX_PUSH_CHANGES),
});

export const pushSchema = {
  summary: 'Apply actions in order, each whole or not at all',
  body: z.compile(pushBodySchema),
  response: {
    200: z.object({
      verdicts: z.array(
        z.discriminatedUnion('status', [
          z.object({
            actionId: idSchema,
            status: z.literal('accepted'),
            stamp: timeSchema,
            receipt: timeSchema,
          }),
          z.object({
            actionId: idSchema,
            status: z.enum(['forbidden', 'invalid', 'missing']),
            message: z.string(),
          }),
        ]),
      ),
      since: timeSchema
        .optional()
        .describe(
          'Set when the accepted changes are the only writes after the request’s since. A caller that merges them into its own rows can pull from here. An action that is not in verdicts was then accepted, with its updatedAt as its stamp.',
        ),
      serverTime: serverTimeSchema,
    }),
  },
};

const pageSchema = z.object({
  records: z.array(
    z.object({
      id: idSchema,
      table: nameSchema,
      fields: fieldsSchema,
      stamps: stampsSchema.describe('A field that is not listed has stamp 0'),
      updatedAt: timeSchema,
      updatedBy: idSchema.nullable(),
      receipt: timeSchema,
    }),
  ),
  since: timeSchema.describe('The value of since for the next pull'),
  hasMore: z.boolean(),
  lastReceipt: timeSchema
    .optional()
    .describe('The latest receipt of the herd, on every page but the last'),
  remainingCount: z.int().nonnegative().optional(),
  serverTime: serverTimeSchema,
});

export const pullSchema = {
  summary: 'List the rows written after a receipt, deleted ones included',
  querystring: z.compile(
    z.object({
      herdId: herdIdParameter,
      since: receiptParameter,
      lastReceipt: lastReceiptParameter,
      limit: z.coerce.number().int().min(1).max(PULL_PAGE_SIZE).optional(),
      skipCount: z
        .stringbool()
        .optional()
        .describe('Leaves out remainingCount, which reads every later row'),
    }),
  ),
  response: { 200: pageSchema },
};

export const waitSchema = {
  summary: 'Wait until one of the caller’s herds, or the list of them, changes',
  body: z.object({
    cursors: z.record(idSchema, timeSchema).describe('The since of each herd, by herd id'),
    skipsOwnPushes: z
      .boolean()
      .optional()
      .describe('A push from this sign-in moves its herd’s cursor, and does not end the wait'),
  }),
  response: {
    200: z.object({
      changedHerdIds: z.array(idSchema).describe('Empty after a timeout'),
      pages: z
        .record(idSchema, pageSchema.extend({ previousSince: timeSchema }))
        .describe('By herd id: what a pull from previousSince returns, if that is one short page'),
    }),
  },
};
