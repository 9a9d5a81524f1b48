import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseHerdCopy } from '../../server/herds/copyFile.js';
import { DEFAULT_HERD_SETTINGS } from '../../src/herd/records.js';
import { encodeHerdCopy, formatHerdCopy } from '../../src/transfer/herdCopyFile.js';
import { buildCow } from '../support/records.js';

async function parseCopyWithUnknownField(futureField) {
  const text = formatHerdCopy({
    settings: { ...DEFAULT_HERD_SETTINGS, name: 'Willow Creek' },
    savedAt: 0,
    recordsJson: JSON.stringify(buildCow('101', { futureField })),
  });
  return parseHerdCopy(await encodeHerdCopy(Buffer.from(text)), []);
}

function buildNestedArray(depth) {
  return JSON.parse('['.repeat(depth) + ']'.repeat(depth));
}

test('a copy keeps an unknown field that nests 8 levels', async () => {
  const { records } = await parseCopyWithUnknownField(buildNestedArray(8));
  assert.deepEqual(records[0].fields.futureField, buildNestedArray(8));
});

test('a copy with a value that nests 9 levels is refused', async () => {
  await assert.rejects(parseCopyWithUnknownField(buildNestedArray(9)), {
    code: 'invalid_copy',
    message: /record 1: .*at most 8 levels/,
  });
});

test('a copy with an oversized record is refused', async () => {
  await assert.rejects(parseCopyWithUnknownField('x'.repeat(65_536)), {
    code: 'invalid_copy',
    message: /record 1: .*at most 65536 characters/,
  });
});
