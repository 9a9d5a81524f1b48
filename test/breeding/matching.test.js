import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findMatchingBreeding } from '../../src/herd/breedings.js';
import { buildBreeding, buildCow, buildHerdView } from '../support/records.js';

const AI = { sireName: 'AI sire', method: 'ai', date: '2025-05-01' };
const EMBRYO = { sireName: 'Embryo sire', method: 'embryo', date: '2025-05-08' };
const CLEAN_UP = {
  sireName: 'Clean-up bull',
  method: 'natural',
  date: '2025-05-10',
  exposureEnd: '2025-07-15',
};

function findSireName(breedings, birthDate) {
  const cow = buildCow('101');
  const herd = buildHerdView([cow, ...breedings.map((fields) => buildBreeding(cow, fields))]);
  return findMatchingBreeding(herd, cow.id, birthDate)?.sireName;
}

test('a birth within 10 days of the AI’s date matches the AI', () => {
  assert.equal(findSireName([AI, CLEAN_UP], '2026-02-18'), 'AI sire');
});

test('a later birth matches the clean-up bull', () => {
  assert.equal(findSireName([AI, CLEAN_UP], '2026-02-19'), 'Clean-up bull');
});

test('an embryo calf that is a few days late still matches the embryo', () => {
  assert.equal(findSireName([EMBRYO, CLEAN_UP], '2026-02-18'), 'Embryo sire');
});

test('a confirmed breeding wins where both fit', () => {
  const confirmedCleanUp = { ...CLEAN_UP, status: 'confirmed' };
  assert.equal(findSireName([AI, confirmedCleanUp], '2026-02-18'), 'Clean-up bull');
});

test('an inaccurate vet’s estimate does not give the bull’s calf to the AI sire', () => {
  const check = { status: 'confirmed', checkDate: '2025-10-01', daysPregnant: 100 };
  assert.equal(findSireName([AI, { ...CLEAN_UP, ...check }], '2026-02-28'), 'Clean-up bull');
});

test('an open breeding is never matched', () => {
  assert.equal(findSireName([{ ...AI, status: 'open' }], '2026-02-08'), undefined);
});

test('only a service 150–330 days before the birth is matched', () => {
  const birthDates = ['2025-09-27', '2025-09-28', '2026-03-27', '2026-03-28'];
  assert.deepEqual(
    birthDates.map((birthDate) => findSireName([AI], birthDate)),
    [undefined, 'AI sire', 'AI sire', undefined],
  );
});
