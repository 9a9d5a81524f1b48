import { getBullLabel, getTagLabel } from './animals.js';
import { formatDay, toLocalDay } from './dates.js';
import { formatMonthName } from './instants.js';
import { formatNumber } from './numbers.js';
import { EASE_LABELS, getChoiceLabel, getField, getRecordType } from './records.js';
import { getLotLabel } from './tank.js';

const VALUE_FORMATTERS = {
  day: formatDay,
  instant: (value) => formatDay(toLocalDay(new Date(value))),
  // Unrounded, so that a small correction does not read as no change.
  weight: (value) => `${value} lb`,
  money: (value) => `$${formatNumber(value, 2)}`,
  flag: (value) => (value ? 'Yes' : 'No'),
};

const INTERNAL_FIELD_NAMES = [
  'pregnancyStatusDate',
  'overriddenEventId',
  'animalKind',
  'sourceCalfId',
  'breedingId',
  'correctionTotal',
];

/** False for a field that only code reads, and for one from a newer app version. */
export function isVisibleField(table, fieldName) {
  return Boolean(getField(table, fieldName)) && !INTERNAL_FIELD_NAMES.includes(fieldName);
}

/** The short name by which another record refers to the one with `id`. */
function getLinkLabel(herd, id) {
  const record = herd.getRecord(id);
  if (!record) return 'unknown';
  if (record.table === 'bulls') return getBullLabel(record);
  if (record.table === 'semenLots') return getLotLabel(herd, record);
  return record.table === 'breedingGroups' ? record.name : getTagLabel(record);
}

/** The ids that `fields` link to, which must be loaded before the fields are described. */
export function listLinkedIds(table, fields) {
  return Object.keys(fields)
    .filter((fieldName) => getField(table, fieldName)?.type === 'link')
    .map((fieldName) => fields[fieldName]);
}

/** A stored value in the user's words. */
export function formatFieldValue(herd, table, fieldName, value) {
  if (value == null) return 'blank';
  if (fieldName === 'easeScore') return `${value}, ${EASE_LABELS[value]}`;
  if (fieldName === 'seasonStartMonth') return formatMonthName(value);
  const { type, choices } = getField(table, fieldName);
  if (type === 'link') return getLinkLabel(herd, value);
  if (type === 'choice') return choices[value];
  return (VALUE_FORMATTERS[type] ?? String)(value);
}

/** Maps the label of each recorded field to its value in the user's words. */
export function describeFields(herd, table, fields) {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([fieldName, value]) => value != null && isVisibleField(table, fieldName))
      .map(([fieldName, value]) => [
        getField(table, fieldName).label,
        formatFieldValue(herd, table, fieldName, value),
      ]),
  );
}

/** Names a record of any table, such as "Cow 101" or "Breeding of cow 101". */
export function getRecordTitle(herd, record) {
  switch (record.table) {
    case 'herds':
      return 'Herd settings';
    case 'breedings':
      return `Breeding of cow ${getLinkLabel(herd, record.cowId)}`;
    case 'healthEvents': {
      const typeLabel = getChoiceLabel('healthEvents', 'type', record.type);
      return `${typeLabel} of ${record.animalKind ?? 'animal'} ${getLinkLabel(herd, record.animalId)}`;
    }
    case 'tankMovements':
      return `Tank movement of ${getLinkLabel(herd, record.lotId)}`;
    default:
      return `${getRecordType(record.table).label} ${getLinkLabel(herd, record.id)}`;
  }
}
