import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { chunk, omit } from 'es-toolkit';
import { z } from 'zod';
import {
  ACCOUNT_FIELD_NAMES,
  ACCOUNT_TABLES,
  HERD_COPY_FORMAT,
  HERD_COPY_TOO_LARGE_MESSAGE,
  HERD_COPY_VERSION,
  MAX_HERD_COPY_BYTES,
  MAX_HERD_COPY_RECORDS,
} from '../../src/herd/herdCopy.js';
import { findFieldErrors } from '../../src/herd/validation.js';
import { HttpError } from '../errors.js';
import { findDepthError, findSizeError } from '../recordLimits.js';
import { fieldsSchema, idSchema, nameSchema } from '../schemas.js';

const VALIDATION_BATCH_SIZE = 2000;

const recordSchema = z.object({
  id: idSchema,
  table: nameSchema.refine((table) => !ACCOUNT_TABLES.includes(table), 'cannot be in a copy'),
  fields: fieldsSchema,
});
const copySchema = z.object({
  version: z.literal(HERD_COPY_VERSION),
  settings: fieldsSchema,
  records: z.array(z.unknown()),
});

export function createTooLargeError() {
  return new HttpError(413, 'copy_too_large', HERD_COPY_TOO_LARGE_MESSAGE);
}

function createUnreadableError() {
  const message =
    'This is not a whole Calfside herd copy. Choose a file made by “Save a full copy”.';
  return new HttpError(400, 'invalid_copy', message);
}

function createDamagedError(location, cause) {
  const message = `This copy is damaged, so no herd was made (${location}: ${cause}).`;
  return new HttpError(400, 'invalid_copy', message);
}

async function decodeJson(encodedFile) {
  try {
    const bytes = await promisify(gunzip)(Buffer.from(encodedFile, 'base64'), {
      maxOutputLength: MAX_HERD_COPY_BYTES,
    });
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw error.code === 'ERR_BUFFER_TOO_LARGE' ? createTooLargeError() : createUnreadableError();
  }
}

function parseShape(schema, value, location) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw createDamagedError([location, ...path].join(', '), message);
}

function checkFields(table, fields, location) {
  const message =
    findDepthError(fields) ??
    Object.values(findFieldErrors(table, fields, { isCreate: true }))[0] ??
    findSizeError(fields);
  if (message) throw createDamagedError(location, message);
}

async function parseRecords(values, reservedIds) {
  const usedIds = new Set(reservedIds);
  const records = [];
  for (const batch of chunk(values, VALIDATION_BATCH_SIZE)) {
    for (const value of batch) {
      const location = `record ${records.length + 1}`;
      const record = parseShape(recordSchema, value, location);
      checkFields(record.table, record.fields, location);
      if (usedIds.has(record.id)) throw createDamagedError(location, 'its id is used twice');
      usedIds.add(record.id);
      records.push(record);
    }
    // Lets other requests run between batches.
    await setImmediate();
  }
  return records;
}

/**
 * Validates a herd copy sent as gzip in base64, and returns `{ settings, records }`. No record may
 * have one of `reservedIds`. Plans are not checked: a record above the plan is read-only.
 */
export async function parseHerdCopy(encodedFile, reservedIds) {
  const json = await decodeJson(encodedFile);
  if (json?.format !== HERD_COPY_FORMAT) throw createUnreadableError();
  if (json.version > HERD_COPY_VERSION) {
    const message = 'This copy was made by a newer version of Calfside, and cannot be opened yet.';
    throw new HttpError(400, 'unsupported_copy_version', message);
  }
  if (json.records?.length > MAX_HERD_COPY_RECORDS) throw createTooLargeError();
  const copy = parseShape(copySchema, json, 'file');
  const settings = omit(copy.settings, ACCOUNT_FIELD_NAMES);
  checkFields('herds', settings, 'settings');
  return { settings, records: await parseRecords(copy.records, reservedIds) };
}
