import { mapValues, omit } from 'es-toolkit';
import { z } from 'zod';
import { getBreedingStatus, getLinkedCalf, getProjection } from '../../src/herd/breedings.js';
import { getCowStatus } from '../../src/herd/cowStatus.js';
import { PLANS } from '../../src/herd/plans.js';
import { RECORD_TYPES } from '../../src/herd/records.js';
import { getLotBalance, getLotLabel, getOnHand, getReconciledDelta } from '../../src/herd/tank.js';
import { idSchema } from '../schemas.js';

// Stored only so that the rules can derive a field of the data model.
const INTERNAL_FIELD_NAMES = [
  'pregnancyStatus',
  'pregnancyStatusDate',
  'overriddenEventId',
  'correctionTotal',
];

const COMMON_SHAPE = {
  id: idSchema,
  herdId: idSchema,
  updatedAt: z.iso.datetime(),
  deleted: z.boolean(),
};

/**
 * What the API adds to each table's stored fields: the `shape` of the added fields, the
 * `deriveFields(herd, record)` that computes them, and the `sourceTables` that it reads.
 */
const EXTENSIONS = {
  herds: { shape: { plan: z.enum(PLANS), ownerId: idSchema, createdAt: z.iso.datetime() } },
  members: {
    shape: { userId: idSchema, name: z.string().nullable(), role: z.enum(['owner', 'helper']) },
    deriveFields: (herd, member) => ({ userId: member.id }),
  },
  cows: {
    shape: { status: z.enum(['active', 'open', 'pregnant', 'sold', 'dead', 'culled']) },
    sourceTables: ['calves', 'breedings'],
    deriveFields: (herd, cow) => ({ status: getCowStatus(herd, cow) }),
  },
  bulls: { deriveFields: (herd, bull) => ({ status: bull.status ?? 'active' }) },
  calves: { deriveFields: (herd, calf) => ({ status: calf.status ?? 'alive' }) },
  breedings: {
    shape: {
      status: z.enum(['pending', 'confirmed', 'open', 'calved']),
      projectedCalving: z.iso.date(),
      watchFrom: z.iso.date().nullable(),
      vetEstimate: z.iso.date().nullable(),
    },
    sourceTables: ['calves'],
    deriveFields: (herd, breeding) => ({
      ...getProjection(breeding, herd.settings),
      status: getBreedingStatus(herd, breeding),
      calfId: getLinkedCalf(herd, breeding)?.id,
    }),
  },
  breedingGroups: {
    shape: { cowIds: z.array(z.guid()) },
    sourceTables: ['breedings'],
    deriveFields: (herd, group) => ({
      cowIds: herd.listLinked('breedings', 'groupId', group.id).map((breeding) => breeding.cowId),
    }),
  },
  healthEvents: {},
  semenLots: {
    shape: { onHand: z.int().nonnegative() },
    sourceTables: ['tankMovements', 'bulls'],
    deriveFields: (herd, lot) => ({
      onHand: getOnHand(getLotBalance(herd, lot.id)),
      bullLabel: getLotLabel(herd, lot),
    }),
  },
  tankMovements: {
    deriveFields: (herd, movement) => ({ delta: getReconciledDelta(herd, movement) }),
  },
};

function defineRecordView({ shape: addedShape, sourceTables = [], deriveFields }, table) {
  const storedFields = omit(RECORD_TYPES[table]?.fields ?? {}, INTERNAL_FIELD_NAMES);
  const shape = {
    ...mapValues(storedFields, ({ schema, isRequired }) =>
      isRequired ? schema : schema.nullable(),
    ),
    ...addedShape,
    ...COMMON_SHAPE,
  };

  function presentRecord(herd, record) {
    const values = {
      ...record,
      ...deriveFields?.(herd, record),
      notes: record.notes ?? '',
      herdId: herd.settings.id,
      updatedAt: new Date(record.updatedAt).toISOString(),
      deleted: herd.isDeleted(record),
    };
    return mapValues(shape, (schema, fieldName) => values[fieldName] ?? null);
  }

  return { schema: z.object(shape), tables: [table, ...sourceTables], presentRecord };
}

/** For each table: its record's `schema`, the `tables` to load, and `presentRecord(herd, record)`. */
export const RECORD_VIEWS = mapValues(EXTENSIONS, defineRecordView);
