import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shareEqualParts } from '../../src/state/structuralSharing.js';

// Few distinct keys and values, so that two draws often have equal parts.
const { value: valueArbitrary } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(0, 1, null, undefined),
    fc.array(tie('value'), { maxLength: 3 }),
    fc.dictionary(fc.constantFrom('id', 'tag'), tie('value'), { noNullPrototype: true }),
  ),
}));

test('the result equals the next value, whatever the previous one', () => {
  const property = fc.property(valueArbitrary, valueArbitrary, (previous, next) => {
    assert.deepEqual(shareEqualParts(previous, next), next);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('an equal value gives the previous one', () => {
  const property = fc.property(valueArbitrary, (previous) => {
    assert.equal(shareEqualParts(previous, structuredClone(previous)), previous);
  });
  fc.assert(property, { seed: 1 });
});

test('an item keeps its identity when another is inserted before it', () => {
  const previous = [{ id: 'b', tag: '2' }];
  const next = [
    { id: 'a', tag: '1' },
    { id: 'b', tag: '2' },
  ];
  assert.equal(shareEqualParts(previous, next)[1], previous[0]);
});
