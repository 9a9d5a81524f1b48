import { hasDeparted } from '../../herd/animals.js';
import { getCowStatusFields } from '../../herd/cowStatus.js';
import { findDepartedStatus, findHeaderStatus } from './choiceValues.js';

const DEPARTURE_DATE_NAMES = ['deathDate', 'cullDate', 'statusDate'];
const STATUS_WORDS_BY_DATE_NAME = { deathDate: 'died', cullDate: 'culled' };
// As a note, these words are a plan and not an event.
const PLANNED_DEPARTURE = /^(cull|sale)\b/i;
// Calving books hold one of these words in place of a lost calf's tag.
const LOST_CALF_TAG = /^(dead|died|doa|stillborn|born dead)$/i;

export function isLostCalfTag(tag) {
  return LOST_CALF_TAG.test(tag);
}

function findDateStatus(draft, table, dateName) {
  const status = findHeaderStatus(
    table,
    STATUS_WORDS_BY_DATE_NAME[dateName] ?? draft.getColumn(dateName).header,
  );
  return hasDeparted({ status }) ? status : undefined;
}

function listRemarkNames({ statusReason, notes, tag }, table) {
  return [
    statusReason && 'statusReason',
    notes && !PLANNED_DEPARTURE.test(notes) && 'notes',
    table === 'calves' && isLostCalfTag(tag) && 'tag',
  ].filter(Boolean);
}

/** For a row with no status. Marks the cell that gave the status, unless its header names it. */
function inferDepartedStatus(draft, table, dateNames) {
  const dateStatus = dateNames.map((name) => findDateStatus(draft, table, name)).find(Boolean);
  if (dateStatus) return dateStatus;
  for (const fieldName of listRemarkNames(draft.values, table)) {
    const status = findDepartedStatus(table, draft.values[fieldName]);
    if (!status) continue;
    draft.markCell(fieldName, `is read as ${status}`);
    return status;
  }
  // Some programs give a "Status date" to animals that are still here.
  if (dateNames.length === 0 || /status/i.test(draft.getColumn(dateNames[0]).header)) {
    return undefined;
  }
  draft.markCell(dateNames[0], 'does not say why the animal left, so it is added as sold');
  return 'sold';
}

/** The row's status, from its status column or else from a date left or a remark, and its date. */
export function getStatusFields(draft, { herd, table, today }) {
  const { values } = draft;
  const dateNames = DEPARTURE_DATE_NAMES.filter((name) => values[name]);
  const isPregnancyStatus = values.status === 'open' || values.status === 'pregnant';
  // A check result does not say that the cow is still here, so a date left overrules it.
  const needsInference = !values.status || (isPregnancyStatus && dateNames.length > 0);
  const status =
    (needsInference ? inferDepartedStatus(draft, table, dateNames) : undefined) ??
    values.status ??
    (table === 'calves' ? 'alive' : 'active');
  if (status === 'stillborn') return { status, statusDate: values.birthDate };
  if (hasDeparted({ status })) {
    const dateName = dateNames.find((name) => findDateStatus(draft, table, name) === status);
    return { status, statusDate: values[dateName ?? dateNames[0]] };
  }
  for (const dateName of dateNames) {
    draft.markCell(dateName, 'is left blank, because the animal is not sold or dead');
  }
  if (isPregnancyStatus) return getCowStatusFields(herd, {}, status, today);
  return { status, statusDate: null, statusReason: null };
}
