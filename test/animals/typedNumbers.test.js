import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRecordInput } from '../../src/herd/validation.js';

for (const [text, expected] of [
  ['78.5', 78.5],
  ['78,5', 78.5],
  ['512,25', 512.25],
  ['1,050', 1050],
  ['1,050.5', 1050.5],
  ['1,0,5', '1,0,5'],
]) {
  test(`the typed weight "${text}" parses to ${JSON.stringify(expected)}`, () => {
    assert.equal(parseRecordInput('calves', { weanWeight: text }).weanWeight, expected);
  });
}

test('a tag keeps its comma', () => {
  assert.equal(parseRecordInput('calves', { tag: '78,5' }).tag, '78,5');
});
