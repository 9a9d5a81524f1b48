import { maxBy, sortBy, uniq } from 'es-toolkit';
import { findValueError } from '../../herd/validation.js';
import { isBlankCell, parseCell } from './cellValues.js';
import { findSex } from './choiceValues.js';
import { getHeaderKey, hasHerdVocabulary, hasKilogramUnit } from './headerKeys.js';
import { IMPORT_TABLES, isKnownHeader } from './importFields.js';

const SAMPLE_SIZE = 200;
const BREED_NAME =
  /angus|hereford|simmental|charolais|limousin|gelbvieh|brahman|shorthorn|wagyu|bald/i;
const COMPUTED_REMARKS = /^((Twin|Embryo|Grafted|205-day estimated|\w+ at \d+ days)(, |$))+$/;

export function listSample(column) {
  return column.values.slice(0, SAMPLE_SIZE).filter((text) => !isBlankCell(text));
}

function isMajority(values, isMatch) {
  return values.length > 0 && values.filter(isMatch).length >= values.length / 2;
}

function hasFittingValues(column, field, table) {
  const sample = listSample(column);
  if (field.name === 'tag' && uniq(sample).length <= sample.length / 2) return false;
  const source = { field, table, column, isKilograms: hasKilogramUnit(column.header) };
  const [min, max] = field.likelyRange ?? [];
  return isMajority(sample, (text) =>
    ['monthFirst', 'dayFirst'].some((dateOrder) => {
      const { value } = parseCell(text, { ...source, dateOrder });
      if (value == null || value < min || value > max) return false;
      return field.type !== 'integer' || !findValueError(field, value);
    }),
  );
}

function findColumnByHeader(columns, field, table) {
  const listMatches = (keys) =>
    keys.flatMap((key) => columns.filter((column) => column.key === key));
  const weakMatches = listMatches(field.weakHeaderKeys).filter((column) =>
    hasFittingValues(column, field, table),
  );
  // "Cow" beside "ID" holds names if it has no digits.
  const hasNoDigits = (column) =>
    Number(field.name === 'tag' && !/\d/.test(listSample(column).join()));
  const matches = [...listMatches(field.headerKeys), ...sortBy(weakMatches, [hasNoDigits])];
  // Exports give a sire's tag and name apart, and either may be mostly blank.
  if (field.name === 'sire') return maxBy(matches, (column) => column.values.length);
  return matches.find((column) => column.values.length > 0) ?? matches[0];
}

/** Each tells whether a column's values alone identify the field. */
const VALUE_TESTS = {
  tag: (column, sample) =>
    column.index === 0 &&
    isMajority(sample, (text) => /^[a-z]{0,3}-?\d{1,6}[a-z]{0,2}$/i.test(text)),
  birthDate: (column, sample) => !column.header && isMajority(sample, (text) => /\D/.test(text)),
  // Single letters could as well be colours or horn codes, unless all are sexes and they differ.
  sex: (column, sample, table) =>
    sample.every(findSex) &&
    (sample.every((text) => text.length > 1) || (table === 'calves' && uniq(sample).length > 1)),
  status: (column, sample) =>
    isMajority(sample, (text) => /^(active|sold|dead|culled|open|bred|pregnant)$/i.test(text)),
  electronicId: (column, sample) => isMajority(sample, (text) => /^\d{3} ?\d{12}$/.test(text)),
  breed: (column, sample) => !column.header && isMajority(sample, (text) => BREED_NAME.test(text)),
};

function findColumnByValues(columns, field, table) {
  return columns.find(
    (column) =>
      VALUE_TESTS[field.name]?.(column, listSample(column), table) &&
      !isKnownHeader(column.header) &&
      !hasHerdVocabulary(column.header) &&
      hasFittingValues(column, field, table),
  );
}

/** The app's own reports have a Remarks column that is computed, so it holds no notes. */
function isComputedColumn(column, sheet) {
  return (
    column.header === 'Remarks' &&
    sheet.columns[0].header === 'Calf tag' &&
    column.values.every((text) => COMPUTED_REMARKS.test(text))
  );
}

/** Maps columns by their headers, then the remaining ones by their values. */
export function matchColumns(sheet, table) {
  const columns = sheet.columns
    .filter((column) => !isComputedColumn(column, sheet))
    .map((column) => ({ ...column, key: getHeaderKey(column.header) }));
  const mapping = sheet.columns.map(() => null);
  for (const findColumn of [findColumnByHeader, findColumnByValues]) {
    for (const field of IMPORT_TABLES[table].fields) {
      if (mapping.includes(field.name)) continue;
      const column = findColumn(
        columns.filter(({ index }) => !mapping[index]),
        field,
        table,
      );
      if (column) mapping[column.index] = field.name;
    }
  }
  return mapping;
}
