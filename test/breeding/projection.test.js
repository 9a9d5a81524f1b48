import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBreedingSeason, getProjection } from '../../src/herd/breedings.js';
import { describeDueStatus, formatDayRange, formatDueSpan } from '../../src/herd/dueLabels.js';
import { DEFAULT_HERD_SETTINGS } from '../../src/herd/records.js';

const WINDOW = { method: 'natural', date: '2025-05-15', exposureEnd: '2025-07-15' };

for (const [breeding, projectedCalving, watchFrom] of [
  [{ method: 'ai', date: '2025-05-01' }, '2026-02-08', null],
  [{ method: 'natural', date: '1995-02-10' }, '1995-11-20', null],
  [{ method: 'natural', date: '2023-05-22' }, '2024-02-29', null],
  [WINDOW, '2026-04-24', '2026-02-22'],
  [{ method: 'embryo', date: '2025-05-08' }, '2026-02-15', '2026-02-08'],
]) {
  test(`${breeding.method} breeding on ${breeding.date} is projected for ${projectedCalving}`, () => {
    assert.deepEqual(getProjection(breeding, DEFAULT_HERD_SETTINGS), {
      projectedCalving,
      watchFrom,
      vetEstimate: null,
    });
  });
}

test('days pregnant give the vet’s estimate and leave the projected date unchanged', () => {
  const breeding = { ...WINDOW, status: 'confirmed', checkDate: '2025-10-01', daysPregnant: 120 };
  const projection = getProjection(breeding, DEFAULT_HERD_SETTINGS);
  assert.equal(projection.vetEstimate, '2026-03-13');
  assert.equal(projection.projectedCalving, '2026-04-24');
});

test('a breeding belongs to the season in which its calf can first arrive', () => {
  const breeding = { method: 'natural', date: '2025-03-15', exposureEnd: '2025-05-15' };
  assert.equal(getBreedingSeason(breeding, DEFAULT_HERD_SETTINGS), 2025);
});

for (const [today, expectedLabel] of [
  ['2026-02-06', 'In 2 days'],
  ['2026-02-07', 'Tomorrow'],
  ['2026-02-08', 'Any day'],
  ['2026-02-15', 'Today'],
  ['2026-02-16', 'Overdue 1 day'],
]) {
  test(`a span of Feb 8–15 reads "${expectedLabel}" on ${today}`, () => {
    const span = { firstDay: '2026-02-08', lastDay: '2026-02-15' };
    assert.equal(describeDueStatus(span, today).label, expectedLabel);
  });
}

test('a due span shows its year only when it is not the current one', () => {
  const span = { firstDay: '2026-02-08', lastDay: '2026-02-15' };
  assert.equal(formatDueSpan(span, '2026-01-01'), 'Feb 8 – Feb 15');
  assert.equal(formatDueSpan(span, '2025-12-31'), 'Feb 8 – Feb 15, 2026');
});

test('a range across New Year shows both years', () => {
  assert.equal(formatDayRange('2025-12-01', '2026-01-31'), 'Dec 1, 2025 – Jan 31, 2026');
});
