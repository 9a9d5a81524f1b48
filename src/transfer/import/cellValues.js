import { MAX_NOTES_LENGTH } from '../../herd/fields.js';
import { roundNumber } from '../../herd/numbers.js';
import { parseFieldInput } from '../../herd/validation.js';
import {
  findAnimalKind,
  findDepartedStatus,
  findEaseScore,
  findSex,
  parseStatusAnswer,
  STATUS_LOOKUPS,
} from './choiceValues.js';
import { parseDay, parseYear } from './dayValues.js';
import { getHeaderKey, hasKilogramUnit } from './headerKeys.js';

const POUNDS_PER_KILOGRAM = 2.20462;
const BLANK = /^(\?*|[-–—.]+|#?n\/?a|n\.a\.?|none|null|unknown|unk\.?|not recorded|\(blank\))$/i;
const NO_TAG = /^(no ?tag|nt|untagged)$/i;
const ZERO_DATE = /^(0|0+[/-]0+[/-]0+|1\/0\/(19)?00)$/;
const SPREADSHEET_ERROR = /^(#(REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|ERROR!)|#{3,})$/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const TAG_TURNED_DATE =
  /^(\d{1,2}-)(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)$|^\d{1,2}\/\d{1,2}\/\d{4}$/;
const YEAR_HEADER = /\b(year|yob)\b/;
const WEIGHT_UNIT = / ?(lbs?|pounds?|#|kgs?|kilos?|kilograms?)\.?$/i;

/** `NaN` is matched in its exact case, because Nan is also a cow's name. */
export function isBlankCell(text) {
  return BLANK.test(text) || text === 'NaN';
}

function parseNumber(text) {
  // No weight or age is that small, so the point groups thousands.
  if (/^[1-9]\.\d{3}$/.test(text)) {
    return {
      value: Number(text.replace('.', '')),
      warning: `is read as ${text.replace('.', ',')}`,
    };
  }
  const hasGroupedDigits = /^\d{1,3}([, '’]\d{3})+(\.\d+)?$/.test(text);
  const plainText = hasGroupedDigits
    ? text.replace(/[, '’]/g, '')
    : text.replace(/^(\d+)(?:[. ](\d{3}))?,(\d{1,2})$/, '$1$2.$3');
  const isNumber = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plainText);
  return isNumber ? { value: Number(plainText) } : { error: 'is not a number' };
}

function parseWeight(text, { isKilograms }) {
  const result = parseNumber(text.replace(WEIGHT_UNIT, ''));
  const needsConversion = WEIGHT_UNIT.test(text) ? hasKilogramUnit(text) : isKilograms;
  if (result.error || !needsConversion) return result;
  return { ...result, value: roundNumber(result.value * POUNDS_PER_KILOGRAM, 1) };
}

function parseInteger(text, { field }) {
  const easeScore = field.name === 'easeScore' && findEaseScore(text);
  return easeScore ? { value: easeScore } : parseNumber(text.replace(/ ?(d|days?)$/i, ''));
}

/** The ID can be recovered only where the mantissa still holds every digit. */
function parseScientificId(text) {
  const [mantissa, exponent] = text.split(/e/i);
  const digits = mantissa.replace(/\D/, '');
  if (digits.length === Number(exponent) + 1)
    return { value: digits, warning: `is read as ${digits}` };
  return { error: 'is an ID that the spreadsheet has damaged by dropping digits' };
}

function parseTag(text) {
  if (NO_TAG.test(text)) return {};
  if (SCIENTIFIC_NOTATION.test(text)) return parseScientificId(text);
  if (TAG_TURNED_DATE.test(text)) {
    return { value: text, warning: 'looks like a tag that the spreadsheet turned into a date' };
  }
  // Programs that store tags as numbers write 101 as 101.0.
  return { value: text.replace(/^(\d+)\.0+$/, '$1').replace(/\s+/g, ' ') };
}

function parseDayCell(text, { field, column, dateOrder, rowYear }) {
  if (ZERO_DATE.test(text)) return {};
  const isShortYear = /^['’]?\d\d$/.test(text) && YEAR_HEADER.test(getHeaderKey(column.header));
  const result = parseDay(
    isShortYear ? String(parseYear(text.slice(-2))) : text,
    dateOrder,
    rowYear,
  );
  const isWeighingDate = field.name === 'weanDate' || field.name === 'yearlingDate';
  return result.isPartial && isWeighingDate ? { error: 'has no day' } : result;
}

/** Reads a sex that is followed by a remark, such as `H twin`. Undefined if the text has no one sex. */
function parseAnnotatedSex(text) {
  const [value, ...otherSexes] = text.split(/\W+/).map(findSex);
  return value && !otherSexes.some(Boolean)
    ? { value, warning: `is read as a ${value}` }
    : undefined;
}

/** Number codes differ between programs, so only a legend such as `Sex (1=bull)` defines them. */
function findLegendWord(code, header) {
  return [...header.matchAll(/(\d) ?= ?([a-z]+)/gi)].find((match) => match[1] === code)?.[2];
}

function parseSex(text, { column }) {
  const value = findSex(findLegendWord(text, column.header) ?? text);
  return value ? { value } : parseAnnotatedSex(text);
}

function parseStatus(text, { table, column }) {
  const status = STATUS_LOOKUPS[table](text);
  if (status) return { value: status };
  const departedStatus = findDepartedStatus(table, text);
  if (departedStatus) return { value: departedStatus, warning: `is read as ${departedStatus}` };
  return parseStatusAnswer(table, text, column.header);
}

function parseChoice(text, source) {
  const { name, choices } = source.field;
  const result = name === 'sex' ? parseSex(text, source) : parseStatus(text, source);
  return result ?? { error: `is not one of: ${Object.values(choices).join(', ')}` };
}

function parseAnimalKind(text) {
  const value = findAnimalKind(text);
  return value ? { value } : { error: 'is not one of: Cow, Heifer, Bull, Steer, Calf' };
}

const PARSERS = {
  tag: parseTag,
  day: parseDayCell,
  weight: parseWeight,
  integer: parseInteger,
  choice: parseChoice,
  animalKind: parseAnimalKind,
};

/**
 * Converts one cell for `source` (`{ table, field, column, dateOrder?, isKilograms?, rowYear? }`).
 * Returns `{ value?, warning?, error? }`, where each message continues a sentence that quotes the cell.
 */
export function parseCell(text, source) {
  if (text.length > MAX_NOTES_LENGTH) return { error: 'is too long' };
  if (isBlankCell(text)) return {};
  if (SPREADSHEET_ERROR.test(text)) return { error: 'is a spreadsheet error' };
  const parseText = PARSERS[source.field.type];
  // NFKC turns full-width digits into ASCII.
  return parseText
    ? parseText(text.normalize('NFKC'), source)
    : { value: parseFieldInput(source.field, text) };
}
