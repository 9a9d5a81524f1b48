import { deburr, uniq } from 'es-toolkit';

const MAX_HEADER_LENGTH = 80;
// A format or a list of values after the header's name: `(B, H, S)`, `(1=easy)`, `M/F`, `1-5`.
const LEGEND = /(\w{2}\W*?)([([][^)\]]*[/,=][^)\]]*[)\]]?|\b[a-z](\/[a-z])+\b|\b1 ?(-|to) ?5\b)/;

/** Maps canonical words to the other spellings that herd spreadsheets use for them. */
const SPELLINGS = {
  age: 'days day',
  animal: '',
  birth: 'born brth bth',
  'birth date': 'dob bd bdate birthday bday',
  'birth weight': 'bw bwt',
  breed: 'breeds',
  bull: '',
  calf: '',
  calving: 'calved calv',
  cow: '',
  dam: 'mother mom momma mama',
  date: 'dt',
  ease: 'difficulty diff dystocia',
  eid: 'rfid electronic',
  heifer: 'hfr',
  id: 'identification ident identifier',
  name: '',
  notes: 'note comment comments memo',
  recipient: 'recip surrogate',
  registration: 'reg regn rego registry',
  sex: 'gender sx',
  sire: 'father dad daddy',
  sold: 'sale',
  status: '',
  tag: '',
  visual: '',
  weaning: 'wean weaned wn wng',
  'weaning date': 'wd wdate',
  'weaning weight': 'ww wwt',
  weight: 'wt wgt wght weigh weighed',
  year: 'yr yrs years',
  yearling: 'yrlg yrl yrling ylg',
  'yearling date': 'yd ydate',
  'yearling weight': 'yw ywt',
  // Words that do not change what a column holds.
  '': 'no num number nbr nr ear of at in on the s actual act current score code optional required lb lbs pounds kg kgs kilograms mm dd yy yyyy',
};

const CANONICAL_WORDS = new Map(
  Object.entries(SPELLINGS).flatMap(([canonical, spellings]) =>
    [canonical, ...spellings.split(' ')].map((spelling) => [spelling, canonical]),
  ),
);

/** Also splits run-together words such as `weanwt`. Returns undefined for an unknown word. */
function findCanonicalWords(word) {
  if (CANONICAL_WORDS.has(word)) return CANONICAL_WORDS.get(word);
  for (let length = word.length - 2; length >= 2; length -= 1) {
    const prefix = CANONICAL_WORDS.get(word.slice(0, length));
    const suffix = prefix === undefined ? undefined : findCanonicalWords(word.slice(length));
    if (suffix !== undefined) return `${prefix} ${suffix}`;
  }
  return undefined;
}

function splitWords(header) {
  const text = deburr(header.slice(0, MAX_HEADER_LENGTH)).toLowerCase().replace(LEGEND, '$1');
  // Joins dotted initials such as D.O.B.
  return text.replace(/\b([a-z])\. ?/g, '$1').match(/[a-z]+|\d+/g) ?? [];
}

/** Returns one key for all spellings of a header: `Wean Wt. (lb)`, `WW` and `weight_at_weaning`. */
export function getHeaderKey(header) {
  if (/^(#|no\.?|num|number)$/i.test(header.trim())) return 'number';
  const words = splitWords(header).flatMap((word) => (findCanonicalWords(word) ?? word).split(' '));
  return uniq(words.filter(Boolean)).sort().join(' ');
}

export function hasHerdVocabulary(header) {
  return splitWords(header).some(findCanonicalWords);
}

export function hasKilogramUnit(header) {
  return /(kgs?|kilos?|kilograms?)\b/i.test(header);
}
