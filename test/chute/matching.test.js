import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { splitReaderInput } from '../../src/herd/chute/tagReader.js';
import { findChuteMatches } from '../../src/store/chute/matching.js';
import { promoteCalf } from '../../src/store/commands/promotions.js';
import { findOnlyAnimal, searchAnimals } from '../../src/store/queries/search.js';
import { createChuteHerd } from '../support/chuteHerd.js';
import { buildBull, buildCalf, buildCow } from '../support/records.js';

async function findCows(cows, text) {
  const herd = await createChuteHerd(cows);
  await herd.startJob('ai');
  return herd.runQuery(findChuteMatches, { text });
}

test('a tag that starts others matches itself and offers the others', async () => {
  const matches = await findCows(
    ['10', '101', '101A', '210'].map((tag) => buildCow(tag)),
    '10',
  );
  assert.deepEqual([matches.animal.tag, matches.similarTags], ['10', ['101', '101A']]);
});

test('a tag without its leading zeros is offered but not selected', async () => {
  const matches = await findCows([buildCow('007')], '7');
  assert.deepEqual([matches.animal, matches.similarTags], [undefined, ['007']]);
});

test('an electronic id matches regardless of separators', async () => {
  const matches = await findCows(
    [buildCow('5', { electronicId: '840 003 123 456 789' })],
    '840003123456789',
  );
  assert.equal(matches.animal.tag, '5');
});

test('a sold cow is reported but not selected', async () => {
  const matches = await findCows([buildCow('5', { status: 'sold' })], '5');
  assert.deepEqual([matches.animal, matches.departedAnimal.status], [undefined, 'sold']);
});

test('an animal is selected only by its whole tag', async () => {
  const tag = fc.stringMatching(/^[01A]{1,3}$/);
  const property = fc.asyncProperty(fc.uniqueArray(tag), tag, async (tags, text) => {
    const { animal } = await findCows(
      tags.map((value) => buildCow(value)),
      text.toLowerCase(),
    );
    assert.equal(animal?.tag, tags.includes(text) ? text : undefined);
  });
  await fc.assert(property, { seed: 7, numRuns: 60 });
});

test('a repeated tag offers every calf, with the calf on the roster first', async () => {
  const cow = buildCow('12');
  const calves = ['2025-03-01', '2024-03-01'].map((birthDate) =>
    buildCalf(cow, { tag: '12', birthDate }),
  );
  const herd = await createChuteHerd([cow, ...calves]);
  await herd.startJob('yearling', { season: 2024 });
  const { animal, candidates } = await herd.runQuery(findChuteMatches, { text: '12' });
  assert.deepEqual([animal, candidates.map(({ season }) => season)], [undefined, [2024, 2025]]);
});

test('a weighing finds a promoted heifer by her cow tag', async () => {
  const cow = buildCow('12');
  const heifer = buildCalf(cow, { tag: '12' });
  const herd = await createChuteHerd([cow, heifer]);
  await herd.runCommand(promoteCalf, { id: heifer.id, tag: '2512' });
  await herd.startJob('yearling');
  assert.equal((await herd.runQuery(findChuteMatches, { text: '2512' })).animal.id, heifer.id);
});

test('a tag read is split from the text that was typed before it', () => {
  assert.deepEqual(splitReaderInput('548982 000123456789'), {
    typedText: '548',
    electronicId: '982 000123456789',
  });
});

const hazel = buildCow('12', { name: 'Hazel' });
const SEARCHED_RECORDS = [
  buildCow('112'),
  buildCow('12', { status: 'sold' }),
  hazel,
  buildBull('120', { electronicId: '840003999956789' }),
  buildCalf(hazel, { tag: '12' }),
];

for (const [search, expectedResults] of [
  ['12', ['cow 12 active', 'calf 12 alive', 'cow 12 sold', 'bull 120 active', 'cow 112 active']],
  ['haz', ['cow 12 active']],
  ['56789', ['bull 120 active']],
  ['%', []],
  [' ', []],
]) {
  test(`the search ranks the results for "${search}"`, async () => {
    const herd = await createChuteHerd(SEARCHED_RECORDS);
    const animals = await herd.runQuery(searchAnimals, { search, limit: 30 });
    assert.deepEqual(
      animals.map(({ kind, tag, status }) => `${kind} ${tag} ${status}`),
      expectedResults,
    );
  });
}

test('a repeated tag identifies no single animal', async () => {
  const herd = await createChuteHerd(SEARCHED_RECORDS);
  assert.equal(await herd.runQuery(findOnlyAnimal, { text: '12' }), null);
});
