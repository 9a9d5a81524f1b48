import { uniq } from 'es-toolkit';
import { listSample, matchColumns } from './columnMatching.js';
import { getHeaderKey } from './headerKeys.js';
import { IMPORT_TABLES } from './importFields.js';

// A mapping is an array that holds a field name, or null, for each column of the sheet.

const CALF_FIELD_NAMES = ['birthWeight', 'easeScore', 'weanWeight'];
// The fields of a calf's row that also describe its dam.
const COW_FACT_NAMES = ['dam', 'damBirthDate', 'pasture'];

/** True for a sheet with one calf on each row, under a tag header that says so. */
function isCalvingList(sheet, calfMapping) {
  const tagHeader = sheet.columns[calfMapping.indexOf('tag')]?.header ?? '';
  return /calf/i.test(tagHeader) && !findMappingError('calves', calfMapping);
}

/** In a calving list, the birth date, the sex and the columns after the calf's tag are not the cow's. */
function omitCalfColumns(sheet, mapping) {
  const calfMapping = matchColumns(sheet, 'calves');
  if (!isCalvingList(sheet, calfMapping)) return mapping;
  const calfTagIndex = calfMapping.indexOf('tag');
  return mapping.map((fieldName, index) => {
    const calfFieldName = calfMapping[index];
    if (!calfFieldName || COW_FACT_NAMES.includes(calfFieldName)) return fieldName;
    return index > calfTagIndex || ['birthDate', 'sex'].includes(calfFieldName) ? null : fieldName;
  });
}

/** Where the tag is a `Sire ID`, `Sire name` is the bull's own name and not his sire's. */
function assignSireName(sheet, mapping) {
  const isSireList = /sire/i.test(sheet.columns[mapping.indexOf('tag')]?.header ?? '');
  const column = sheet.columns.find(
    ({ header }) => getHeaderKey(header) === getHeaderKey('sire name'),
  );
  return isSireList && column && !mapping.includes('name')
    ? assignColumn(mapping, column.index, 'name')
    : mapping;
}

/** A bare `Weight` can fit both weighings, so it goes to the one that has a date or an age. */
function assignBareWeight(sheet, mapping) {
  const column = sheet.columns[mapping.indexOf('weanWeight')];
  const hasAnyField = (...fieldNames) => fieldNames.some((name) => mapping.includes(name));
  const isYearlingWeight =
    column &&
    ['weight', 'calf weight'].includes(getHeaderKey(column.header)) &&
    hasAnyField('yearlingDate', 'yearlingAge') &&
    !hasAnyField('weanDate', 'weanAge', 'yearlingWeight');
  return isYearlingWeight ? assignColumn(mapping, column.index, 'yearlingWeight') : mapping;
}

/** Each corrects the columns whose meaning depends on another column. */
const MAPPING_CORRECTIONS = {
  cows: omitCalfColumns,
  bulls: assignSireName,
  calves: assignBareWeight,
};

export function suggestMapping(sheet, table) {
  return MAPPING_CORRECTIONS[table](sheet, matchColumns(sheet, table));
}

/** Returns the user-facing message for required fields that have no column, or undefined. */
export function findMappingError(table, mapping) {
  const needsDam = !mapping.includes('donorTag');
  const labels = IMPORT_TABLES[table].fields
    .filter((field) => field.isRequired || (field.name === 'dam' && needsDam))
    .filter((field) => !mapping.includes(field.name))
    .map((field) => field.label);
  return labels.length > 0
    ? `To import ${table}, choose a column for: ${labels.join(', ')}.`
    : undefined;
}

function hasCalfRecords(sheet) {
  const mapping = suggestMapping(sheet, 'calves');
  return (
    !findMappingError('calves', mapping) && CALF_FIELD_NAMES.some((name) => mapping.includes(name))
  );
}

/** A tag header that names calves or bulls overrules the optional `expectedTable`. */
export function suggestTable(sheet, expectedTable) {
  const getTagHeader = (table) =>
    sheet.columns[suggestMapping(sheet, table).indexOf('tag')]?.header ?? '';
  if (isCalvingList(sheet, suggestMapping(sheet, 'calves'))) return 'calves';
  if (/bull/i.test(getTagHeader('bulls')) && !getTagHeader('cows')) return 'bulls';
  return expectedTable ?? (hasCalfRecords(sheet) ? 'calves' : 'cows');
}

/** Returns `mapping` with `fieldName` (or null) at `columnIndex`, and in no other column. */
export function assignColumn(mapping, columnIndex, fieldName) {
  return mapping.map((currentName, index) => {
    if (index === columnIndex) return fieldName;
    return currentName === fieldName ? null : currentName;
  });
}

export function listSampleValues(column, count) {
  return uniq(listSample(column)).slice(0, count);
}
