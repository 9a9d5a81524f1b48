import { defineDay, defineInteger, defineText } from '../../herd/fields.js';
import { getField } from '../../herd/records.js';
import { getHeaderKey } from './headerKeys.js';

// `headers` name a field outright, best first. `weakHeaders` count only where the values fit too.
// A field that the record does not store brings its own `description`.

const WEAK_STATUS_HEADERS = 'disposition, disposal, fate, outcome, dead, died, sold';

const SHARED_FIELDS = {
  electronicId: {
    headers:
      'eid, electronic id, eid tag, 840 tag, 840, 840 id, official eid, ain, nlis, nlis id, ccia, ccia tag',
    weakHeaders: 'official id, official tag, usda id, usda tag, e id',
  },
  sire: {
    description: defineText('Sire'),
    headers: 'sire, sire name, sire tag, sire id, sired by, sire registration, sire tattoo',
  },
  breed: {
    headers:
      'breed, breed name, primary breed, breed type, breed composition, breed color, breed colour, breed 1',
  },
  status: {
    headers: 'status, animal status, herd status',
    weakHeaders: `state, ${WEAK_STATUS_HEADERS}, culled, active, preg status, pregnancy status, preg check, preg, pregnant, open`,
  },
  statusDate: {
    headers: 'date left, status date, disposal date, removal date, exit date, date sold',
    weakHeaders: 'sold',
  },
  deathDate: {
    description: defineDay('Date died'),
    headers: 'death date, date died',
    weakHeaders: 'died, dead',
  },
  pasture: { headers: 'pasture, pasture name, paddock, location, pen' },
  notes: { headers: 'notes, animal notes, remarks, remark, description' },
};

const TAG_HEADERS =
  'tag, tag id, visual id, visual tag, vid, animal tag, ranch tag, farm tag, herd tag, management tag';
const WEAK_TAG_HEADERS =
  'animal, id, management id, tag name, tag tattoo, number, tattoo, brand, herd id, ranch id, farm id';

function defineAdultFields(kind, otherTagHeaders) {
  const description = { label: 'Sex', type: 'animalKind' };
  return {
    tag: {
      headers: `${kind} tag, ${TAG_HEADERS}, ${kind} id, animal id`,
      weakHeaders: `${kind}, ${WEAK_TAG_HEADERS}, ${otherTagHeaders}`,
    },
    name: {
      headers: `name, ${kind} name, animal name, registered name, registration name, nickname, ${kind}`,
    },
    birthDate: {
      headers: `birth date, ${kind} birth date, birth year, ${kind} birth year, yob`,
      weakHeaders: 'born',
    },
    ...SHARED_FIELDS,
    breed: { headers: `${kind} breed, ${SHARED_FIELDS.breed.headers}` },
    status: { ...SHARED_FIELDS.status, headers: `${kind} status, ${SHARED_FIELDS.status.headers}` },
    cullDate: {
      description: defineDay('Date culled'),
      headers: 'cull date, date culled',
      weakHeaders: 'culled',
    },
    sex: { description, headers: 'sex, animal sex', weakHeaders: 'm f' },
    animalKind: {
      description: { ...description, label: 'Kind of animal' },
      weakHeaders: 'animal type, type, kind, class, category',
    },
  };
}

/** A bare `Age` or `Weight` goes to the first weighing whose likely range fits its values. */
function defineWeighingFields(weighing) {
  const { prefix, word, abbreviation, nominalAge, ageLabel, likelyAgeRange } = weighing;
  return {
    [`${prefix}Date`]: {
      headers: `${word} date, ${word} weight date, calf ${word} date, ${nominalAge} day date`,
      weakHeaders: `${word}, ${abbreviation} date, date weighed`,
    },
    [`${prefix}Age`]: {
      description: defineInteger(ageLabel, { min: 1, max: 730, likelyRange: likelyAgeRange }),
      headers: `${word} age, calf ${word} age, ${word} weight age, ${word} age d, days to ${word}`,
      weakHeaders: 'age, calf age',
    },
    [`${prefix}Weight`]: {
      headers: `${word} weight, calf ${word} weight`,
      weakHeaders: `${word}, ${abbreviation} weight, ${nominalAge} day weight, calf weight, weight`,
    },
  };
}

const FIELD_DEFINITIONS = {
  cows: {
    ...defineAdultFields('cow', 'heifer, heifer id, heifer tag'),
    damTag: { headers: 'dam tag, dam, dam id, dam visual id, dam tattoo, dam name' },
    statusReason: {
      headers:
        'reason she left, reason left, cull reason, disposal reason, reason sold, reason for sale, reason',
    },
  },
  bulls: {
    ...defineAdultFields('bull', 'sire id, sire tag, sire'),
    regNumber: {
      headers:
        'registration, bull registration, registration id, aaa, aaa registration, asa, assoc, association',
    },
  },
  calves: {
    tag: {
      headers: `calf tag, calf id, calf tag id, calf visual id, calf, ${TAG_HEADERS}, animal id`,
      weakHeaders: `calf tattoo, ${WEAK_TAG_HEADERS}`,
    },
    dam: {
      description: { ...getField('cows', 'damTag'), label: 'Dam' },
      headers:
        'dam tag, dam, dam id, dam tag id, dam visual id, dam vid, cow tag, cow, cow id, cow tag id, dam cow, genetic dam, dam tattoo, dam name, cow name',
    },
    birthDate: {
      headers: 'calf birth date, calving date, birth date, calf date',
      weakHeaders: 'born, calved, date, birth year, year',
    },
    birthYear: {
      description: defineInteger('Birth year', { min: 1900, max: 2099 }),
      weakHeaders: 'birth year, calving year, year',
    },
    damBirthDate: {
      description: defineDay('Dam’s birth date'),
      headers: 'dam birth date, cow birth date, dam birth year, cow birth year, dam yob, cow yob',
    },
    damAge: {
      description: defineInteger('Dam’s age in years', { min: 2, max: 25 }),
      weakHeaders: 'dam age, cow age, aod, dam age years, cow age years, dam age at calving',
    },
    sex: {
      headers: 'calf sex, sex, animal sex, birth sex, weaning sex',
      weakHeaders: 'm f, b h, h b, bull heifer, type, class',
    },
    birthWeight: {
      headers: 'birth weight, calf birth weight, b weight',
      weakHeaders: 'birth, calf weight, weight',
    },
    easeScore: {
      headers: 'calving ease, ease, birth ease',
      weakHeaders: 'ce, cd, calving, assist, assistance, calving assistance',
    },
    ...defineWeighingFields({
      prefix: 'wean',
      word: 'weaning',
      abbreviation: 'w',
      nominalAge: 200,
      ageLabel: 'Age at weaning in days',
      likelyAgeRange: [100, 300],
    }),
    ...defineWeighingFields({
      prefix: 'yearling',
      word: 'yearling',
      abbreviation: 'yr',
      nominalAge: 400,
      ageLabel: 'Yearling age in days',
      likelyAgeRange: [301, 550],
    }),
    ...SHARED_FIELDS,
    sire: {
      ...SHARED_FIELDS.sire,
      headers: `calf sire, ${SHARED_FIELDS.sire.headers}, bull, bull name, bull id, bull tag, sire bull, service sire, ai sire`,
    },
    breed: { headers: `calf breed, ${SHARED_FIELDS.breed.headers}` },
    status: {
      headers: 'calf status, status',
      weakHeaders: `${WEAK_STATUS_HEADERS}, stillborn, alive, alive dead, live dead`,
    },
    electronicId: {
      ...SHARED_FIELDS.electronicId,
      headers: `calf eid, ${SHARED_FIELDS.electronicId.headers}`,
    },
    recipient: {
      description: { ...getField('cows', 'damTag'), label: 'Recipient cow' },
      headers:
        'recipient, recipient cow, recipient tag, recipient id, recipient cow id, recipient dam',
    },
    donorTag: { headers: 'donor tag, donor, donor id, donor dam, donor cow' },
    fosterCow: {
      description: { ...getField('cows', 'damTag'), label: 'Foster cow' },
      headers: 'foster cow, foster dam, foster',
    },
  },
};

function toHeaderKeys(headers) {
  return headers?.split(', ').map(getHeaderKey) ?? [];
}

function buildFields(table) {
  return Object.entries(FIELD_DEFINITIONS[table]).map(([name, definition]) => ({
    ...(definition.description ?? getField(table, name)),
    name,
    headerKeys: toHeaderKeys(definition.headers),
    weakHeaderKeys: toHeaderKeys(definition.weakHeaders),
  }));
}

/** The tables that can be imported. Each field is a record field's description plus its headers. */
export const IMPORT_TABLES = {
  cows: { label: 'Cows', fields: buildFields('cows') },
  bulls: { label: 'Bulls', fields: buildFields('bulls') },
  calves: { label: 'Calves', fields: buildFields('calves') },
};

const KNOWN_HEADER_KEYS = new Set(
  Object.values(IMPORT_TABLES)
    .flatMap(({ fields }) => fields)
    .flatMap((field) => [...field.headerKeys, ...field.weakHeaderKeys]),
);

export function isKnownHeader(header) {
  return KNOWN_HEADER_KEYS.has(getHeaderKey(header));
}
