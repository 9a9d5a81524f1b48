import { WEANING_FIELD_NAMES, WEIGHING_FIELD_NAMES } from '../herd/summaries.js';

// A cached summary is a JSON array of its values, in the order listed here. That halves the bytes
// that a report reads and a rebuild writes. A change to these lists needs a new migration.

const VALUE_CODEC = { encode: (value) => value, decode: (value) => value };

/** An undefined field decodes as null. */
function defineObjectCodec(plainFieldNames, nestedCodecs = {}) {
  const fieldNames = [...plainFieldNames, ...Object.keys(nestedCodecs)];
  const codecs = fieldNames.map((name) => nestedCodecs[name] ?? VALUE_CODEC);
  const blankObject = Object.fromEntries(fieldNames.map((name) => [name, null]));

  function encode(object) {
    return object && fieldNames.map((name, index) => codecs[index].encode(object[name]));
  }

  function decode(values) {
    // Copying an object is several times faster than adding its fields one by one.
    const object = { ...blankObject };
    for (let index = 0; index < fieldNames.length; index += 1) {
      if (values[index] !== null) object[fieldNames[index]] = codecs[index].decode(values[index]);
    }
    return object;
  }

  return { encode, decode };
}

function defineListCodec(fieldNames) {
  const { encode, decode } = defineObjectCodec(fieldNames);
  return { encode: (objects) => objects.map(encode), decode: (rows) => rows.map(decode) };
}

const ANIMAL_FIELD_NAMES = [
  ...['kind', 'id', 'tag', 'name', 'electronicId', 'breed', 'birthDate', 'sireId', 'sireName'],
  ...['isPresent', 'pasture', 'withdrawalEnd', 'status'],
];

const COW_CODEC = defineObjectCodec(
  [
    ...ANIMAL_FIELD_NAMES,
    ...['damTag', 'calvingCount', 'lastCalvingDate', 'hasLostLastCalf', 'calvingInterval'],
    'pendingAiDay',
  ],
  {
    countedWeanings: defineListCodec(['groupKey', 'weaning', 'damAdjusted']),
    dueSpans: defineListCodec([
      ...['firstDay', 'lastDay', 'isVetEstimate', 'breedingId', 'sireId', 'sireName'],
      ...['currentFrom', 'currentUntil'],
    ]),
  },
);

const CALF_CODEC = defineObjectCodec(
  [
    ...ANIMAL_FIELD_NAMES,
    ...['statusDate', 'promotedCowId', 'isPromoted', 'season', 'sex', 'groupKey', 'marks'],
    ...['damTag', 'linkedDamTag', 'donorTag', 'recipientTag', 'fosterTag', 'birthCowId'],
    ...['isDamMature', 'birthWeight', 'easeScore', 'weanDate', 'weanWeight', 'yearlingDate'],
    ...['yearlingWeight', 'isPossibleDuplicate', 'ownPasture', 'notes'],
  ],
  {
    weaning: defineObjectCodec(WEANING_FIELD_NAMES),
    yearling: defineObjectCodec(WEIGHING_FIELD_NAMES),
  },
);

const CODECS_BY_KIND = {
  cow: COW_CODEC,
  bull: defineObjectCodec([...ANIMAL_FIELD_NAMES, 'regNumber']),
  calf: CALF_CODEC,
};

/** For the result of `summarizeAnimal`. */
export const ANIMAL_CODEC = {
  encode: (summary) => CODECS_BY_KIND[summary.kind].encode(summary),
  decode: (values) => CODECS_BY_KIND[values[0]].decode(values),
};

/** For a result of `summarizeExposures`, without its `breedings`. */
export const EXPOSURE_CODEC = defineObjectCodec(['isPregnant', 'awaitedUntil'], {
  calves: defineListCodec(['season', 'isWeaned', 'isAwaitingWeaning', 'weanWeight']),
});

/** For one of an exposure's `breedings`. */
export const BREEDING_CODEC = defineObjectCodec([
  ...['id', 'cowId', 'cowTag', 'method', 'date', 'exposureEnd', 'checkDate', 'technician'],
  ...['sireId', 'sireName', 'projectedCalving', 'watchFrom', 'vetEstimate', 'outcome'],
  ...['calvingDate', 'awaitedUntil'],
]);

/** An SQL expression for a field that every kind of animal has, on the `animals` table. */
export function buildSummaryExpression(fieldName) {
  return `summary ->> ${ANIMAL_FIELD_NAMES.indexOf(fieldName)}`;
}
