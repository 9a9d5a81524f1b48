import fc from 'fast-check';
import { addDays } from '../../src/herd/dates.js';
import { buildBreeding, buildBull, buildCalf, buildCow } from '../support/records.js';

const COW_COUNT = 5;
const FIRST_BIRTH_DAY = '2024-12-31';

const makeNullable = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const makeMostlyNull = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(null), weight: 6 }, arbitrary);
const cowIndex = fc.nat(COW_COUNT - 1);

const calfDraft = fc.record({
  damIndex: cowIndex,
  recipientIndex: makeMostlyNull(cowIndex),
  sireIndex: fc.nat(2),
  sex: fc.constantFrom('bull', 'heifer', 'steer'),
  // The narrow range produces twins that were born on both sides of New Year.
  dayOffset: fc.oneof(fc.integer({ min: -400, max: 500 }), fc.integer({ min: -1, max: 2 })),
  birthWeight: makeNullable(fc.integer({ min: 55, max: 110 })),
  easeScore: makeNullable(fc.integer({ min: 1, max: 5 })),
  weaningAgeDays: fc.integer({ min: 140, max: 260 }),
  weanWeight: makeNullable(fc.integer({ min: 350, max: 750 })),
  yearlingWeight: makeNullable(fc.integer({ min: 750, max: 1200 })),
  status: makeMostlyNull(fc.constantFrom('died', 'stillborn', 'sold')),
  deleted: makeMostlyNull(fc.constant(true)),
});

const breedingDraft = fc.record({
  cowIndex,
  sireIndex: fc.nat(2),
  calfIndex: fc.nat(8),
  method: fc.constantFrom('natural', 'ai', 'embryo'),
  dayOffset: fc.integer({ min: -350, max: 150 }),
  status: fc.constantFrom('pending', 'confirmed', 'open'),
  technician: makeNullable(fc.constantFrom('Vet', 'vet', 'constructor')),
  deleted: makeMostlyNull(fc.constant(true)),
});

const cowDraft = fc.record({
  birthDate: makeNullable(fc.constantFrom('2012-03-01', '2018-03-01', '2022-09-01')),
  status: fc.constantFrom('active', 'active', 'sold'),
  deleted: makeMostlyNull(fc.constant(true)),
});

function buildRecords({ cowDrafts, calfDrafts, breedingDrafts }) {
  const bull = buildBull('B1');
  const sires = [{ sireId: bull.id }, { sireName: 'Ridge Line' }, {}];
  const cows = cowDrafts.map((fields, index) => buildCow(String(index + 1), fields));
  const calves = calfDrafts.map((draft, index) => {
    const { damIndex, recipientIndex, sireIndex, dayOffset, weaningAgeDays, ...fields } = draft;
    const birthDate = addDays(FIRST_BIRTH_DAY, dayOffset);
    return buildCalf(cows[damIndex], {
      ...fields,
      ...sires[sireIndex],
      tag: `C${index}`,
      recipId: cows[recipientIndex]?.id,
      birthDate,
      weanDate: fields.weanWeight && addDays(birthDate, weaningAgeDays),
      yearlingDate: fields.yearlingWeight && addDays(birthDate, weaningAgeDays + 170),
    });
  });
  const breedings = breedingDrafts.map((draft) => {
    const { cowIndex: index, sireIndex, calfIndex, dayOffset, ...fields } = draft;
    const date = addDays(FIRST_BIRTH_DAY, dayOffset);
    return buildBreeding(cows[index], {
      ...fields,
      ...sires[sireIndex],
      date,
      exposureEnd: fields.method === 'natural' ? addDays(date, 60) : null,
      calfId: calves.filter((calf) => calf.fields.damId === cows[index].id)[calfIndex]?.id,
    });
  });
  return [bull, ...cows, ...calves, ...breedings];
}

/** The records of a small herd around the 2025 season, with the inconsistencies that sync allows. */
export const arbitraryRecords = fc
  .record({
    cowDrafts: fc.array(cowDraft, { minLength: COW_COUNT, maxLength: COW_COUNT }),
    calfDrafts: fc.array(calfDraft, { maxLength: 16, size: 'max' }),
    breedingDrafts: fc.uniqueArray(breedingDraft, {
      selector: (draft) => draft.dayOffset,
      maxLength: 12,
      size: 'max',
    }),
  })
  .map(buildRecords);
