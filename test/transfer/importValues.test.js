import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCell } from '../../src/transfer/import/cellValues.js';
import { IMPORT_TABLES } from '../../src/transfer/import/importFields.js';

function parseCalfCell(fieldName, text) {
  const field = IMPORT_TABLES.calves.fields.find(({ name }) => name === fieldName);
  return parseCell(text, {
    table: 'calves',
    field,
    column: { header: field.label },
    dateOrder: 'monthFirst',
  });
}

const SPELLINGS = [
  ['birthDate', '2021-03-05', ['2021-03-05', '2021/3/5', '20210305', '3/5/2021', '03-05-21']],
  ['birthDate', '2021-03-05', ['Mar 5, 2021', '5-Mar-21', '05MAR2021', 'Friday, March 5th, 2021']],
  ['birthDate', '2021-03-05', ['3/5/21 11:30 PM', '2021-03-05T23:30:00-07:00', '44260']],
  ['birthDate', '1998-09-01', ['9/1/98', 'Sept. 1 1998']],
  ['sex', 'heifer', ['H', 'hfr', 'Female', 'F', 'Heifer Calf']],
  ['sex', 'bull', ['b', 'M', 'male']],
  ['sex', 'steer', ['S', 'Str.']],
  [
    'yearlingWeight',
    1010,
    ['1010', '1,010', '1 010', '1010.0', '1,010 lbs.', '1010#', '1.01E+03', '１０１０'],
  ],
  ['birthWeight', 80.5, ['80.5', '80,5', '36.5 kg']],
  ['easeScore', 2, ['2', '2.0', 'Easy pull', '2 - easy pull']],
  ['weanAge', 205, ['205', '205 days']],
  ['status', 'stillborn', ['Stillborn', 'born dead', 'SB']],
  ['tag', '101', ['101', '101.0']],
  ['tag', '12E3', ['12E3']],
  ['sire', 'Nan', ['Nan']],
];

for (const [fieldName, expected, spellings] of SPELLINGS) {
  test(`${fieldName} reads ${spellings.join(' | ')} as ${expected}`, () => {
    for (const text of spellings)
      assert.equal(parseCalfCell(fieldName, text).value, expected, text);
  });
}

test('placeholders read as blank', () => {
  for (const text of ['', '?', '-', '—', 'N/A', 'na', '#N/A', 'NaN', 'None', 'unknown']) {
    assert.deepEqual(parseCalfCell('birthWeight', text), {}, text);
  }
});

const WARNINGS = [
  ['yearlingWeight', '1.010', { value: 1010, warning: 'is read as 1,010' }],
  ['sex', 'H (twin)', { value: 'heifer', warning: 'is read as a heifer' }],
  ['tag', '6.01E+02', { value: '601', warning: 'is read as 601' }],
];

for (const [fieldName, text, expected] of WARNINGS) {
  test(`${fieldName} reads ${text} with a warning`, () => {
    assert.deepEqual(parseCalfCell(fieldName, text), expected);
  });
}

const ERRORS = [
  ['birthWeight', 'about 80', /not a number/],
  ['birthWeight', '80-85', /not a number/],
  ['birthDate', '3/5', /not a date/],
  ['birthDate', 'Mar-21', /not a date/],
  ['birthDate', '25/3/2021', /no month 25/],
  ['weanDate', 'Oct 2025', /no day/],
  ['sex', 'B/H', /not one of/],
  ['sex', '2', /not one of: Bull, Heifer, Steer/],
  ['tag', '1.20E+04', /damaged/],
  ['sire', '#REF!', /spreadsheet error/],
];

for (const [fieldName, text, expected] of ERRORS) {
  test(`${fieldName} refuses ${text} and names the cause`, () => {
    assert.match(parseCalfCell(fieldName, text).error, expected);
  });
}
