import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { MAX_IMPORT_BYTES, REFUSAL_MESSAGES } from '../../src/transfer/import/fileLimits.js';
import { suggestMapping, suggestTable } from '../../src/transfer/import/mapping.js';
import { readSheet } from '../../src/transfer/import/sheet.js';
import { importIntoEmptyHerd, listRowNumbers } from '../support/importing.js';

const HEADER = 'Calf,Dam,Sex,Birth date,Birth weight,Weaning date,Weaning weight';
const BODY = '601,101,H,3/1/2025,80,9/17/2025,560\n602,102,B,3/14/2025,91,9/17/2025,604\n';
const CLEAN_CSV = `${HEADER}\n${BODY}`;

function readText(text) {
  return readSheet(Buffer.from(text));
}

function buildTagCsv(rowCount) {
  return ['Tag', ...range(rowCount)].join('\n');
}

const EQUIVALENT_FILES = {
  semicolons: CLEAN_CSV.replaceAll(',', ';'),
  'tabs below a title with commas': `Calves, spring, 2025\n${CLEAN_CSV.replaceAll(',', '\t')}`,
  'a sep= line': `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`,
  'UTF-16': Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le'),
  'mixed line ends': CLEAN_CSV.replace('\n', '\r').replace('\n', '\r\n'),
  'a space before each quoted value': CLEAN_CSV.replace(/[^,\n]+/g, ' "$&"'),
  'empty columns': CLEAN_CSV.replace(/^(?=.)/gm, ',').replaceAll(',', ',,'),
  'upper case': CLEAN_CSV.toUpperCase(),
  'export details above': `Ranch:,Willow Creek\nDate:,1/2/2026\n\n${CLEAN_CSV}`,
  'totals below': `${CLEAN_CSV}Total,2,,,171,,"1,164"\n,Average:,,,85.5,,582\nMax,,,3/14/2025,91,,604\n2 head\n`,
  'a group heading': `${HEADER}\nFirst-calf heifers\n${BODY}`,
  'a footnote': `${CLEAN_CSV}\nPrinted 1/2/2026\n`,
  'a repeated header': `${HEADER}\n${BODY.replace('\n', `\n${HEADER}\n`)}`,
  'a row of units': `${HEADER}\n,,,m/d/y,(lb),m/d/y,(lb)\n${BODY}`,
  'a row of dashes below the header': `${HEADER}\n-,-,,,-,,-\n${BODY}`,
  'group names above the header': `,,,Birth,,Weaning,\nCalf,Dam,Sex,Date,Weight,Date,Weight\n${BODY}`,
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`a file with ${description} gives the same calves as a clean one`, async () => {
    const { added, skipped } = await importIntoEmptyHerd('calves', content);
    assert.deepEqual(added, (await importIntoEmptyHerd('calves', CLEAN_CSV)).added);
    assert.deepEqual(skipped, []);
  });
}

const REFUSED_FILES = [
  ['an empty file', '', REFUSAL_MESSAGES.empty],
  ['a file of delimiters', ',,,\n,,,\n', REFUSAL_MESSAGES.empty],
  ['a header alone', HEADER, REFUSAL_MESSAGES.noRows],
  ['an xlsx workbook', 'PK\x03\x04rest', REFUSAL_MESSAGES.workbook],
  ['an xls workbook', [0xd0, 0xcf, 0x11, 0xe0, 0xa1], REFUSAL_MESSAGES.workbook],
  ['a PDF', '%PDF-1.7\n1 0 obj', REFUSAL_MESSAGES.notCsv],
  ['a file of 5,001 rows', buildTagCsv(5001), REFUSAL_MESSAGES.tooManyRows],
  ['a file of 300,000 rows', buildTagCsv(300_000), REFUSAL_MESSAGES.tooManyRows],
  ['a file over 10 MB', new Uint8Array(MAX_IMPORT_BYTES + 1), REFUSAL_MESSAGES.tooLarge],
  ['an unclosed quote', 'Tag,Name\n1,Ada\n2,"Bea\n3,Cleo\n', /^Row 3 has a quotation mark/],
];

for (const [description, content, message] of REFUSED_FILES) {
  test(`${description} is refused with advice`, () => {
    assert.throws(() => readText(content), { name: 'ImportFileError', message });
  });
}

test('a file of exactly 5,000 rows is imported', async () => {
  assert.equal((await importIntoEmptyHerd('cows', buildTagCsv(5000))).added.length, 5000);
});

test('a row with more values than headers is marked', async () => {
  const { marked } = await importIntoEmptyHerd('cows', 'Tag,Notes\n1,lame, left rear\n2,sound');
  assert.deepEqual(listRowNumbers(marked), [2]);
});

test('a bull whose name starts with Total is not a totals row', async () => {
  const { added } = await importIntoEmptyHerd('bulls', 'Name,Tag\nTotal Impact,12\nTotal,1');
  assert.deepEqual(
    added.map((bull) => bull.name),
    ['Total Impact'],
  );
});

const CALF_FIELD_NAMES = [
  'tag',
  'dam',
  'sex',
  'birthDate',
  'birthWeight',
  'weanDate',
  'weanWeight',
];

for (const header of [
  'CALFID,COWID,SEX,BIRTHDATE,BIRTHWT,WEANDATE,WEANWT',
  'ear_tag,dam_ear_tag,gender,date_of_birth,birth_weight,weaning_date,weaning_weight',
  'Calf No.,Mother’s Tag #,B/H,D.O.B.,B.W. (lbs),Date Weaned,Actual Wean Wt.',
  'VID,Dam VID,M/F,Calving Date,BWT,Wn Date,WWT',
  'Calf,Dam,Calf Sex (B/H/S),Birth Date (m/d/y),ActBW,W. Date,Wt. @ Weaning',
  'Calf,Dam,Sex M/F,BirthDt,B Wt,WnDate,ActWW',
  'ID,Cow,Type,Born,Birth,Weaned,Weaning',
]) {
  test(`the headers ${header} map without help`, () => {
    assert.deepEqual(suggestMapping(readText(`${header}\n${BODY}`), 'calves'), CALF_FIELD_NAMES);
  });
}

test('adjusted weights, EPDs and the dam’s own data are not mapped to the calf', () => {
  const sheet = readText(
    'Tag,WW (adj),205 Wt,BW EPD,CE,Dam DOB,Dam Breed\n1,572,572,1.2,11,2019-03-01,Angus',
  );
  assert.deepEqual(suggestMapping(sheet, 'calves').filter(Boolean), ['tag', 'damBirthDate']);
});

test('a colour column is not taken for the sex of cows', () => {
  assert.deepEqual(suggestMapping(readText('Tag,Color\n1,B\n2,S'), 'cows'), ['tag', null]);
});

test('a file with no header is mapped from its values and keeps its first row', async () => {
  const { added } = await importIntoEmptyHerd(
    'cows',
    '101,Angus,3/1/2019,Cow\n102,Hereford,3/2/2019,Heifer',
  );
  assert.deepEqual(added[0], {
    tag: '101',
    breed: 'Angus',
    birthDate: '2019-03-01',
    status: 'active',
  });
});

test('a calf file is recognized when cows were expected', () => {
  assert.equal(suggestTable(readText(CLEAN_CSV), 'cows'), 'calves');
});

test('a file with no tag column is refused until one is chosen', async () => {
  await assert.rejects(importIntoEmptyHerd('cows', 'Name,Breed\nAda,Angus'), {
    message: 'To import cows, choose a column for: Tag.',
  });
});
