import { uniq } from 'es-toolkit';
import { formatFieldValue, isVisibleField } from './recordLabels.js';
import { getField } from './records.js';

// A link and its typed alternative, which users see as one value.
const TYPED_ALTERNATIVES = { sireId: 'sireName', bullId: 'bullLabel' };
const LINKS_BY_ALTERNATIVE = { sireName: 'sireId', bullLabel: 'bullId' };

// Fields that are put back together with the key's field when one edit changed both.
const DEPENDENT_NAMES = {
  status: ['statusDate', 'statusReason', 'checkDate', 'daysPregnant'],
  pregnancyStatus: ['pregnancyStatusDate', 'overriddenEventId'],
  weanWeight: ['weanDate'],
  yearlingWeight: ['yearlingDate'],
  damId: ['donorTag', 'recipId'],
  method: ['lotId', 'exposureEnd', 'donorTag'],
  delta: ['reason', 'correctionTotal'],
};

// Other commands maintain these, so they are shown but cannot be put back.
const READ_ONLY_NAMES = ['deleted', 'calfId', 'groupId', 'promotedCowId', 'isConfirmedTwin'];

function listValueNames(table, fieldName) {
  return [fieldName, TYPED_ALTERNATIVES[fieldName]].filter((name) => getField(table, name));
}

function formatValue(herd, table, fieldName, fields) {
  const name = listValueNames(table, fieldName).find((candidate) => fields[candidate] != null);
  return formatFieldValue(herd, table, name, fields[name]);
}

function pickValues(fields, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, fields[name] ?? null]));
}

/**
 * Adds the whole row `before` and `after` each of the server's `edits` (newest first), by walking
 * back from `latestFields`. `after` holds what the edit proposed, even where that lost a conflict.
 */
export function reconstructVersions(latestFields, edits) {
  let fields = latestFields;
  return edits.map((edit) => {
    const after = { ...fields, ...edit.fields };
    fields = { ...fields, ...edit.previousFields };
    return { ...edit, before: fields, after };
  });
}

/**
 * Describes one edit of `record` as `[{ fieldName, label, beforeText, afterText, isLost, earlierText,
 * earlierValues }]`. The earlier value is the one that the edit replaced, or the edit's own where it
 * lost a conflict. `earlierValues` puts it back, and is null if that is impossible or has no effect.
 */
export function describeEdit(herd, record, { fields, before, after, lostFieldNames }) {
  const { table } = record;
  const changedNames = Object.keys(fields).filter(
    (name) => getField(table, name) && (before[name] ?? null) !== after[name],
  );
  const listDependentNames = (fieldName) =>
    changedNames.filter((name) => DEPENDENT_NAMES[fieldName]?.includes(name));
  const readOnlyNames = [...READ_ONLY_NAMES, ...changedNames.flatMap(listDependentNames)];
  const visibleNames = changedNames
    .filter((name) => isVisibleField(table, name))
    .map((name) => LINKS_BY_ALTERNATIVE[name] ?? name);

  return uniq(visibleNames).map((fieldName) => {
    const valueNames = listValueNames(table, fieldName);
    const isLost = valueNames.some((name) => lostFieldNames.includes(name));
    const earlierValues = pickValues(isLost ? after : before, [
      ...valueNames,
      ...listDependentNames(fieldName),
    ]);
    const isCurrent = valueNames.every((name) => earlierValues[name] === (record[name] ?? null));
    return {
      fieldName,
      label: getField(table, fieldName).label,
      beforeText: formatValue(herd, table, fieldName, before),
      afterText: formatValue(herd, table, fieldName, after),
      isLost,
      earlierText: formatValue(herd, table, fieldName, earlierValues),
      earlierValues: isCurrent || readOnlyNames.includes(fieldName) ? null : earlierValues,
    };
  });
}
