import { hasDeparted } from '../../herd/animals.js';
import { EASE_LABELS } from '../../herd/records.js';

function getWordKey(text) {
  return text.toLowerCase().replace(/[\s._/()-]/g, '');
}

/** `spellings` maps each value to its other spellings. Returns a function from text to value. */
function createLookup(spellings) {
  const valuesByKey = new Map(
    Object.entries(spellings).flatMap(([value, words]) =>
      [value, ...words.split(', ')].map((word) => [getWordKey(word), value]),
    ),
  );
  return (text) => valuesByKey.get(getWordKey(text));
}

export const findSex = createLookup({
  heifer:
    'h, hf, hfr, heif, hiefer, heifers, hc, heifer calf, f, fem, female, c, cow, cows, freemartin, bred heifer, replacement heifer',
  bull: 'b, bl, bulls, bc, bull calf, m, male, herd bull, herd sire',
  steer: 's, st, str, steers, steer calf, castrated',
});

/** Returns `cow`, `bull`, `steer` or `calf`. */
export function findAnimalKind(text) {
  if (/\bcal(f|ves)$/i.test(text)) return 'calf';
  const sex = findSex(text);
  return sex === 'heifer' ? 'cow' : sex;
}

const PRESENT_WORDS =
  'active, alive, a, live, living, current, in herd, here, on farm, on ranch, keep, kept, retained';
const DEAD_WORDS = 'dead, died, deceased, death, euthanized';
const SOLD_WORDS = 'sale, shipped, marketed';
const ADULT_STATUSES = {
  active: PRESENT_WORDS,
  sold: SOLD_WORDS,
  dead: DEAD_WORDS,
  culled: 'cull',
};

export const STATUS_LOOKUPS = {
  cows: createLookup({
    ...ADULT_STATUSES,
    open: 'o, empty, not pregnant',
    pregnant: 'p, preg, bred, in calf, safe',
  }),
  bulls: createLookup(ADULT_STATUSES),
  calves: createLookup({
    alive: `${PRESENT_WORDS}, weaned, replacement`,
    stillborn: 'stillbirth, sb, born dead, doa, dead at birth',
    died: DEAD_WORDS,
    sold: SOLD_WORDS,
  }),
};

const findAnswer = createLookup({ yes: 'y, x, true', no: 'n, false' });

// What "no" means under a header that names the status. "Not active" gives no reason, so has no entry.
const OPPOSITE_STATUSES = { pregnant: 'open', alive: 'died' };
const REMARK_START = /[-–,;:(\d]| (?:to|at|in|on|of|from|as) /i;

/** The status that a header such as `Date sold` or `Preg?` names. Undefined unless it names one. */
export function findHeaderStatus(table, header) {
  const words = header.split(/[^a-z]|date/i).filter((word) => word.length > 1);
  const statuses = words.map(STATUS_LOOKUPS[table]).filter(Boolean);
  return statuses.length === 1 ? statuses[0] : undefined;
}

/** The departed status at the start of `text`, as in `Sold 10/5/24` or `Died - lightning`. */
export function findDepartedStatus(table, text) {
  const status = [text, text.split(REMARK_START)[0]].map(STATUS_LOOKUPS[table]).find(Boolean);
  return hasDeparted({ status }) ? status : undefined;
}

/** Reads a yes or a no by the status that `header` names. Returns `{ value? }`, or undefined. */
export function parseStatusAnswer(table, text, header) {
  const status = findHeaderStatus(table, header);
  const answer = findAnswer(text);
  if (!status || !answer) return undefined;
  if (answer === 'yes') return { value: status };
  return status === 'active' ? undefined : { value: OPPOSITE_STATUSES[status] };
}

const findEaseDigit = createLookup({
  1: `${EASE_LABELS[1]}, unassisted, no assistance, no assist, no difficulty, normal`,
  2: `${EASE_LABELS[2]}, easy assist, some assistance, minor difficulty, hand pull`,
  3: `${EASE_LABELS[3]}, hard assist, mechanical assistance, major difficulty`,
  4: `${EASE_LABELS[4]}, cesarean, caesarian, c section, surgery`,
  5: `${EASE_LABELS[5]}, abnormal, malpresentation, breech, backwards`,
});

/** Reads an ease score in words, such as `easy pull` or `2 - easy pull`. */
export function findEaseScore(text) {
  const digit = /^([1-5])[\s:=(–-]+[a-z][a-z\s)-]+$/i.exec(text)?.[1] ?? findEaseDigit(text);
  return digit && Number(digit);
}
