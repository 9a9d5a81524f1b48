import { countBy, escapeRegExp, maxBy, minBy, uniq, uniqBy } from 'es-toolkit';
import { getYear } from './dates.js';
import { getSeasonRange } from './seasons.js';
import { normalizeTag } from './tags.js';

// The international year letters omit I, O, Q and V, and repeat every 22 years.
const YEAR_LETTERS = 'ABCDEFGHJKLMNPRSTUWXYZ';
const FIRST_LETTER_YEAR = 1881;
const TWIN_SUFFIXES = ['', 'B', 'C', 'D'];
const SEQUENCE_PATTERN = /^(.*?)(\d+)(\D*)$/;

export function getYearLetter(year) {
  return YEAR_LETTERS[(year - FIRST_LETTER_YEAR) % YEAR_LETTERS.length];
}

// In order of precedence, for a tag that matches several.
const YEAR_FORMATTERS = {
  fourDigits: (year) => String(year),
  twoDigits: (year) => String(year).slice(-2),
  letter: getYearLetter,
  oneDigit: (year) => String(year).slice(-1),
};

/** Each way to read `tag` as a year marker and a `body`, ending with the one that has no marker. */
function listYearSplits(tag, years) {
  const splits = [];
  for (const [format, formatYear] of Object.entries(YEAR_FORMATTERS)) {
    for (const year of years) {
      const text = formatYear(year);
      // Trailing digits are a year only after a separator: 14-26, but not 1426.
      const boundary = format === 'letter' ? '.' : '\\D';
      const leading = new RegExp(`^${text}(.+)$`, 'i').exec(tag);
      const trailing = new RegExp(`^(.*${boundary})${text}$`, 'i').exec(tag);
      if (leading) splits.push({ body: leading[1], marker: { format, year, isLeading: true } });
      if (trailing) splits.push({ body: trailing[1], marker: { format, year, isLeading: false } });
    }
  }
  return [...splits, { body: tag, marker: null }];
}

function parseDamTag(splits, damTag) {
  const damPattern = new RegExp(`^(\\D*)${escapeRegExp(damTag)}(\\D*)$`, 'i');
  for (const { body, marker } of splits) {
    const match = damPattern.exec(body);
    if (match) return { pattern: { marker, prefix: match[1], suffix: match[2], usesDamTag: true } };
  }
  return null;
}

function parseSequenceTag(splits, tag) {
  for (const { body, marker } of splits) {
    const match = SEQUENCE_PATTERN.exec(body);
    // In 2026, 61 is the 61st calf, whereas 601 is the first.
    const isPlainNumber = marker && body.length === 1 && /^\d+$/.test(tag);
    if (!match || isPlainNumber) continue;
    const [, prefix, digits, suffix] = match;
    return { pattern: { marker, prefix, suffix, usesDamTag: false }, digits };
  }
  return null;
}

/** The most common `{ pattern, digits }` among `calves`, as the latest calf that has it. */
function findPrevailingTag(calves, years) {
  // A second twin's tag is often a variant of the first one's, so each dam counts once.
  const parsedTags = uniqBy(calves, (calf) => calf.damTag ?? calf)
    .reverse()
    .map(({ tag, damTag }) => {
      const splits = listYearSplits(tag, years);
      return (damTag && parseDamTag(splits, damTag)) || parseSequenceTag(splits, tag);
    })
    .filter(Boolean);
  const getPatternKey = ({ pattern }) => JSON.stringify(pattern);
  const patternCounts = countBy(parsedTags, getPatternKey);
  return maxBy(parsedTags, (parsedTag) => patternCounts[getPatternKey(parsedTag)]);
}

/** The text before and after the number or dam's tag, with the year moved by `yearOffset`. */
function getAffixes({ marker, prefix, suffix }, yearOffset) {
  if (!marker) return [prefix, suffix];
  const yearText = YEAR_FORMATTERS[marker.format](marker.year + yearOffset);
  return marker.isLeading ? [yearText + prefix, suffix] : [prefix, suffix + yearText];
}

/** The digits that start a new season's count, or null where the count runs across seasons. */
function getRestartDigits(pattern, seasonTags) {
  const [before, after] = getAffixes(pattern, 0).map(escapeRegExp);
  const tagPattern = new RegExp(`^${before}(\\d+)${after}$`, 'i');
  const usedDigits = seasonTags.map((tag) => tagPattern.exec(tag)?.[1]).filter(Boolean);
  const lowestDigits = minBy(usedDigits, Number) ?? '1';
  const restarts = pattern.marker || Number(lowestDigits) === 1;
  return restarts ? '1'.padStart(lowestDigits.length, '0') : null;
}

function incrementDigits(digits) {
  return String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0');
}

/**
 * The next calf tag in the herd's own pattern, for a calf of `damTag` born in `season`. A herd with
 * no pattern yet gets the dam's tag. Returns null when the pattern needs a dam and there is none.
 *
 * `reference` describes the nearest season that has tagged calves: `{ season, tags, recentCalves }`,
 * where `recentCalves` is its last few `{ tag, damTag }`, oldest first.
 */
export function suggestCalfTag({ reference, season, damTag }, settings) {
  if (!reference) return damTag ?? null;
  const { firstDay, lastDay } = getSeasonRange(reference.season, settings);
  const years = uniq([getYear(firstDay), getYear(lastDay)]);
  const prevailingTag = findPrevailingTag(reference.recentCalves, years);
  if (!prevailingTag) return null;

  const { pattern } = prevailingTag;
  const yearOffset = season - reference.season;
  const [before, after] = getAffixes(pattern, yearOffset);
  const usedTags = new Set(yearOffset === 0 ? reference.tags.map(normalizeTag) : []);
  const isUnused = (tag) => !usedTags.has(normalizeTag(tag));

  if (pattern.usesDamTag) {
    if (!damTag) return null;
    return TWIN_SUFFIXES.map((suffix) => before + damTag + after + suffix).find(isUnused) ?? null;
  }
  const restartDigits = yearOffset === 0 ? null : getRestartDigits(pattern, reference.tags);
  let digits = restartDigits ?? incrementDigits(prevailingTag.digits);
  while (!isUnused(before + digits + after)) digits = incrementDigits(digits);
  return before + digits + after;
}
