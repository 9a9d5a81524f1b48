import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mergeChange } from '../../src/herd/merge.js';

const OPTIONS = { seed: 6, numRuns: 300 };
const CREATED_ROW = mergeChange(undefined, { create: true, fields: { tag: 'created' } }, 1);

// `constructor` is a valid field name that every object also inherits.
const editsArbitrary = fc.uniqueArray(
  fc.record({
    stamp: fc.integer({ min: 1, max: 100 }),
    fields: fc.dictionary(
      fc.constantFrom('tag', 'deleted', 'constructor'),
      fc.option(fc.integer()),
    ),
  }),
  { selector: (edit) => edit.stamp },
);

function applyEdits(edits) {
  return edits.reduce((row, edit) => mergeChange(row, edit, edit.stamp), CREATED_ROW);
}

test('each field ends with the value of its greatest stamp', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const orderedFields = [...edits].sort((a, b) => a.stamp - b.stamp).map((edit) => edit.fields);
      assert.deepEqual(
        applyEdits(edits).fields,
        Object.assign({ tag: 'created' }, ...orderedFields),
      );
    }),
    OPTIONS,
  );
});

test('merging a restored row equals applying the edits that made it', () => {
  fc.assert(
    fc.property(editsArbitrary, fc.nat(10), (edits, splitIndex) => {
      const serverRow = applyEdits(edits.slice(0, splitIndex));
      const restoredRow = applyEdits(edits.slice(splitIndex));
      assert.deepEqual(mergeChange(serverRow, restoredRow, Infinity), applyEdits(edits));
    }),
    OPTIONS,
  );
});

test("a restored row's stamps are at most its action's stamp", () => {
  const restoredRow = { fields: { tag: 'restored' }, stamps: { tag: 9000 } };
  assert.deepEqual(mergeChange(CREATED_ROW, restoredRow, 50).stamps, { tag: 50 });
});
