import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDueSpans, selectDueSpan } from '../../src/herd/due.js';
import { buildBreeding, buildCalf, buildCow, buildHerdView } from '../support/records.js';

const AI = { method: 'ai', date: '2025-05-01' };
const AI_DAYS = ['2026-02-08', '2026-02-08'];
const CLEAN_UP = { method: 'natural', date: '2025-05-15', exposureEnd: '2025-07-15' };
const CLEAN_UP_DAYS = ['2026-02-22', '2026-04-24'];
const NEXT_TURNOUT = { method: 'natural', date: '2026-05-15', exposureEnd: '2026-07-15' };
const CONFIRMED = { status: 'confirmed', checkDate: '2025-10-01' };
const OPEN = { status: 'open', checkDate: '2025-10-01' };

/** Returns `[firstDay, lastDay]` of the span that lists show on `today`, or undefined. */
function getDueDays(breedings, { today = '2026-01-15', cowFields, birthDates = [] } = {}) {
  const cow = buildCow('101', cowFields);
  const herd = buildHerdView([
    cow,
    ...breedings.map((fields) => buildBreeding(cow, fields)),
    ...birthDates.map((birthDate) => buildCalf(cow, { birthDate })),
  ]);
  const span = selectDueSpan(listDueSpans(herd, herd.getRecord(cow.id)), today);
  return span && [span.firstDay, span.lastDay];
}

test('a cow with an AI and a clean-up bull is first due on the AI’s date', () => {
  assert.deepEqual(getDueDays([AI, CLEAN_UP]), AI_DAYS);
});

test('the clean-up bull’s span takes over once she is more than 10 days late on the AI', () => {
  assert.deepEqual(getDueDays([AI, CLEAN_UP], { today: '2026-02-18' }), AI_DAYS);
  assert.deepEqual(getDueDays([AI, CLEAN_UP], { today: '2026-02-19' }), CLEAN_UP_DAYS);
});

test('a confirmed AI displaces the unchecked clean-up bull', () => {
  assert.deepEqual(
    getDueDays([{ ...AI, ...CONFIRMED }, CLEAN_UP], { today: '2026-03-01' }),
    AI_DAYS,
  );
});

test('a confirmed clean-up bull displaces the unchecked AI', () => {
  assert.deepEqual(getDueDays([AI, { ...CLEAN_UP, ...CONFIRMED }]), CLEAN_UP_DAYS);
});

test('the vet’s estimate replaces the span', () => {
  const breeding = { ...CLEAN_UP, ...CONFIRMED, daysPregnant: 120 };
  assert.deepEqual(getDueDays([breeding]), ['2026-03-13', '2026-03-13']);
});

test('an open check rules out her other services too', () => {
  assert.equal(getDueDays([AI, { ...CLEAN_UP, ...OPEN }]), undefined);
});

test('an open check during the exposure does not rule out the bull', () => {
  const earlyCheck = { ...AI, status: 'open', checkDate: '2025-06-05' };
  assert.deepEqual(getDueDays([earlyCheck, CLEAN_UP]), CLEAN_UP_DAYS);
});

test('a repeat AI replaces the first', () => {
  assert.deepEqual(getDueDays([AI, { date: '2025-05-22' }]), ['2026-03-01', '2026-03-01']);
});

test('a second straw in the same heat does not replace the first', () => {
  assert.deepEqual(getDueDays([AI, { date: '2025-05-02' }]), AI_DAYS);
});

test('planning next year’s turnout leaves a pregnant cow due', () => {
  assert.deepEqual(getDueDays([AI, NEXT_TURNOUT]), AI_DAYS);
  assert.deepEqual(getDueDays([{ ...AI, ...CONFIRMED }, NEXT_TURNOUT]), AI_DAYS);
});

test('last year’s pregnancy with no recorded calf does not hide this year’s', () => {
  const days = getDueDays([{ ...AI, ...CONFIRMED }, NEXT_TURNOUT], { today: '2026-12-01' });
  assert.deepEqual(days, ['2027-02-22', '2027-04-24']);
});

test('a calving ends every breeding of that pregnancy', () => {
  assert.equal(getDueDays([AI, CLEAN_UP], { birthDates: ['2026-02-05'] }), undefined);
});

test('last year’s calf leaves this year’s breeding due', () => {
  assert.deepEqual(getDueDays([AI], { birthDates: ['2025-02-20'] }), AI_DAYS);
});

test('a cow that has left is not due', () => {
  assert.equal(getDueDays([{ ...AI, ...CONFIRMED }], { cowFields: { status: 'sold' } }), undefined);
});
