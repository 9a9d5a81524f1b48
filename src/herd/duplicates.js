import { listTwins } from './calvings.js';
import { RECORD_TYPES } from './records.js';

/**
 * True when `calf` is one of a calving that may hold the same calf twice. Every twin after the first
 * is confirmed when it is entered, so two unconfirmed calves come from two offline phones.
 */
export function isPossibleDuplicate(herd, calf) {
  const calves = [calf, ...listTwins(herd, calf)];
  return calves.filter(({ isConfirmedTwin }) => !isConfirmedTwin).length > 1;
}

// A field is copied only when the kept record has none of the fields that it depends on.
const DEPENDENT_FIELD_NAMES = [
  ['sireId', 'sireName'],
  ['damId', 'donorTag', 'recipId'],
  ['status', 'statusDate', 'statusReason'],
  ['pregnancyStatus', 'pregnancyStatusDate', 'overriddenEventId'],
];

/** The fields that `duplicate` records and `keptRecord` leaves blank. */
export function getMissingFields(keptRecord, duplicate) {
  const fieldNames = Object.keys(RECORD_TYPES[keptRecord.table].fields).filter((fieldName) => {
    const group = DEPENDENT_FIELD_NAMES.find((names) => names.includes(fieldName)) ?? [fieldName];
    return duplicate[fieldName] != null && group.every((name) => keptRecord[name] == null);
  });
  const { deleted, ...fields } = Object.fromEntries(
    fieldNames.map((fieldName) => [fieldName, duplicate[fieldName]]),
  );
  return fields;
}
