import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getYearLetter, suggestCalfTag } from '../../src/herd/calfTags.js';
import { compareTags, normalizeTag } from '../../src/herd/tags.js';

const DAM_TAGS = ['412', '87', '301', '55', '930'];

/** `tags` belong to the 2026 calves of `DAM_TAGS`, in birth order. */
function suggestTag(tags, { season = 2026, damTag = '118', seasonStartMonth = 1 } = {}) {
  const recentCalves = tags.map((tag, index) => ({ tag, damTag: DAM_TAGS[index] }));
  const reference = { season: 2026, tags, recentCalves };
  return suggestCalfTag({ reference, season, damTag }, { seasonStartMonth });
}

test('tags match after trimming and ignoring case', () => {
  assert.equal(normalizeTag(' 10a '), normalizeTag('10A'));
});

test('tags sort in natural order', () => {
  assert.deepEqual(['10A', 'B2', '100', '2', 'B10', '10', '007'].sort(compareTags), [
    '2',
    '007',
    '10',
    '10A',
    '100',
    'B2',
    'B10',
  ]);
});

test('property: numeric tags sort by value', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.nat(),
      (first, second) => compareTags(String(first), String(second)) === Math.sign(first - second),
    ),
    { seed: 6 },
  );
});

test('year letters skip I, O, Q and V', () => {
  assert.deepEqual([2012, 2013, 2020, 2021, 2025, 2026, 2027].map(getYearLetter), [...'ZAHJNPR']);
});

// Each case is `[pattern name, tags so far, next tag, first tag of the next season]`.
const PATTERN_CASES = [
  ['a running count', ['148', '149'], '150', '150'],
  ['a count from 1', ['1', '2', '3'], '4', '1'],
  ['zero padding', ['001', '009'], '010', '001'],
  ['a year digit', ['601', '602'], '603', '701'],
  ['a year digit past 99 calves', ['601', '699'], '6100', '701'],
  ['a two-digit year', ['26001', '26002'], '26003', '27001'],
  ['a four-digit year', ['2026-8', '2026-9'], '2026-10', '2027-1'],
  ['a trailing year', ['13/26', '14/26'], '15/26', '01/27'],
  ['a leading year letter', ['P1', 'P2'], 'P3', 'R1'],
  ['a trailing year letter', ['08P', '09P'], '10P', '01R'],
  ['a fixed prefix', ['WC-40', 'WC-41'], 'WC-42', 'WC-42'],
  ['the dam tag', ['412', '87'], '118', '118'],
  ['a year digit and the dam tag', ['6412', '687'], '6118', '7118'],
  ['the dam tag and a year letter', ['412P', '87P'], '118P', '118R'],
  ['the dam tag and a trailing year', ['412-26', '87-26'], '118-26', '118-27'],
];

for (const [patternName, tags, expectedTag, expectedNextSeasonTag] of PATTERN_CASES) {
  test(`${patternName}: ${tags.join(', ')} continues with ${expectedTag}`, () => {
    assert.equal(suggestTag(tags), expectedTag);
  });

  test(`${patternName}: the next season starts with ${expectedNextSeasonTag}`, () => {
    assert.equal(suggestTag(tags, { season: 2027 }), expectedNextSeasonTag);
  });
}

test('a season that spans New Year may be marked with its second year', () => {
  assert.equal(suggestTag(['701', '702'], { season: 2027, seasonStartMonth: 9 }), '801');
});

test('one outlier does not change the pattern', () => {
  assert.equal(suggestTag(['601', '602', 'Red 9']), '603');
});

test('a number that was used out of order is skipped', () => {
  assert.equal(suggestTag(['603', '601', '602']), '604');
});

test('a twin in a dam-tag herd gets a letter', () => {
  assert.equal(suggestTag(['412', '87'], { damTag: '87' }), '87B');
});

test('a herd with no calves gets the dam tag', () => {
  assert.equal(suggestCalfTag({ reference: null, season: 2026, damTag: '118' }, {}), '118');
});

test('tags without digits give no suggestion', () => {
  assert.equal(suggestTag(['Daisy', 'Spot']), null);
});

test('property: a suggestion never repeats a tag of the season', () => {
  const tagsArbitrary = fc.array(fc.stringMatching(/^[P62(]?\d{1,2}[P.]?$/), {
    minLength: 1,
    maxLength: 5,
  });
  fc.assert(
    fc.property(tagsArbitrary, (tags) => !tags.includes(suggestTag(tags))),
    { seed: 7, numRuns: 500 },
  );
});
