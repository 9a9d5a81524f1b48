import { getBirthCowId } from './animals.js';
import { RECORD_TYPES } from './records.js';

// Each rule is `[fieldNames, isViolated, message]`. The message is shown under the first of
// `fieldNames` that the user changed.

function isNotAfter(laterDay, earlierDay) {
  return Boolean(laterDay && earlierDay) && laterDay <= earlierDay;
}

function isBefore(laterDay, earlierDay) {
  return Boolean(laterDay && earlierDay) && laterDay < earlierDay;
}

function listAnimalRules(animal) {
  return [
    [
      ['statusDate', 'birthDate'],
      isBefore(animal.statusDate, animal.birthDate),
      'The date left cannot be before the birth date',
    ],
  ];
}

function listCowRules(cow, herd) {
  const calves = ['damId', 'recipId'].flatMap((link) => herd.listLinked('calves', link, cow.id));
  return [
    ...listAnimalRules(cow),
    [
      ['birthDate'],
      calves.some((calf) => isNotAfter(calf.birthDate, cow.birthDate)),
      'She must be born before her calves',
    ],
  ];
}

function listCalfRules(calf, herd) {
  const isStillborn = calf.status === 'stillborn';
  return [
    ...listAnimalRules(calf),
    [['tag'], !calf.tag && !isStillborn && calf.status !== 'died', 'Calf tag is required'],
    [
      ['status', 'weanWeight', 'weanDate', 'yearlingWeight', 'yearlingDate'],
      isStillborn && (calf.weanDate || calf.yearlingDate),
      'A stillborn calf cannot have a weaning or yearling weight',
    ],
    [
      ['sex'],
      calf.sex !== 'heifer' && herd.getLiveRecord(calf.promotedCowId),
      'She is in the cows list. Delete that cow first.',
    ],
    [
      ['fosterId'],
      calf.fosterId && calf.fosterId === getBirthCowId(calf),
      'That cow had this calf. Choose another as its foster cow.',
    ],
    [['damId', 'donorTag', 'recipId'], !calf.damId && !calf.donorTag, 'Dam is required'],
    [
      ['recipId', 'damId'],
      Boolean(calf.recipId) && calf.recipId === calf.damId,
      'The recipient cannot also be the dam',
    ],
    [
      ['birthDate', 'damId'],
      isNotAfter(calf.birthDate, herd.getRecord(calf.damId)?.birthDate),
      'The calf must be born after its dam',
    ],
    [
      ['birthDate', 'recipId'],
      isNotAfter(calf.birthDate, herd.getRecord(calf.recipId)?.birthDate),
      'The calf must be born after its recipient',
    ],
    [['weanDate', 'weanWeight'], calf.weanWeight && !calf.weanDate, 'Weaning date is required'],
    [
      ['yearlingDate', 'yearlingWeight'],
      calf.yearlingWeight && !calf.yearlingDate,
      'Yearling date is required',
    ],
    [
      ['weanDate', 'birthDate'],
      isNotAfter(calf.weanDate, calf.birthDate),
      'Weaning must come after birth',
    ],
    [
      ['yearlingDate', 'birthDate'],
      isNotAfter(calf.yearlingDate, calf.birthDate),
      'The yearling weighing must come after birth',
    ],
    [
      ['yearlingDate', 'weanDate'],
      isNotAfter(calf.yearlingDate, calf.weanDate),
      'The yearling weighing must come after weaning',
    ],
  ];
}

function listBreedingRules(breeding, herd, today) {
  return [
    // Bull turnout may be planned ahead; a service that takes a straw may not.
    [
      ['date', 'method'],
      breeding.method !== 'natural' && breeding.date > today,
      'Breeding date cannot be in the future',
    ],
    [
      ['date', 'cowId'],
      isNotAfter(breeding.date, herd.getRecord(breeding.cowId)?.birthDate),
      'The breeding must come after her birth',
    ],
    [
      ['exposureEnd', 'date'],
      isBefore(breeding.exposureEnd, breeding.date),
      'Exposure cannot end before it starts',
    ],
    [
      ['checkDate', 'date'],
      isBefore(breeding.checkDate, breeding.date),
      'The check cannot come before the breeding',
    ],
  ];
}

function listBreedingGroupRules(group) {
  return [[['end', 'start'], isBefore(group.end, group.start), 'It cannot end before it starts']];
}

function listHealthEventRules(event, herd) {
  return [
    [
      ['date', 'animalId'],
      isBefore(event.date, herd.getRecord(event.animalId)?.birthDate),
      'The date cannot be before the animal was born',
    ],
  ];
}

const RULE_LISTS = {
  cows: listCowRules,
  bulls: listAnimalRules,
  calves: listCalfRules,
  breedings: listBreedingRules,
  breedingGroups: listBreedingGroupRules,
  healthEvents: listHealthEventRules,
};

function listFutureDayRules(record, today) {
  return Object.entries(RECORD_TYPES[record.table].fields)
    .filter(([, field]) => field.isPast)
    .map(([fieldName, field]) => [
      [fieldName],
      record[fieldName] > today,
      `${field.label} cannot be in the future`,
    ]);
}

/**
 * Checks rules that span fields or records, and returns messages by field name.
 * With `changedFieldNames`, only rules on those fields apply, so that an inconsistency merged from
 * two phones does not block an unrelated edit.
 */
export function findConsistencyErrors(herd, record, { today, changedFieldNames }) {
  const rules = [
    ...listFutureDayRules(record, today),
    ...(RULE_LISTS[record.table]?.(record, herd, today) ?? []),
  ];
  const errors = {};
  for (const [fieldNames, isViolated, message] of rules) {
    if (!isViolated) continue;
    const fieldName = fieldNames.find((name) => changedFieldNames?.includes(name) ?? true);
    if (fieldName) errors[fieldName] ??= message;
  }
  return errors;
}
