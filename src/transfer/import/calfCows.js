import { hasDeparted } from '../../herd/animals.js';
import { addDays, formatDay } from '../../herd/dates.js';
import { normalizeTag } from '../../herd/tags.js';
import { UNKNOWN_PARENT_ID } from './animalIndex.js';

export const COW_FIELD_NAMES = ['dam', 'recipient', 'fosterCow', 'donorTag'];
const DAYS_PER_YEAR = 365;

/** The `birthDate` of a dam that is added for this row, which her age-of-dam additions need. */
function getDamBirthFields(draft) {
  const { birthDate, damBirthDate, damAge } = draft.values;
  if (damBirthDate >= birthDate) {
    draft.markCell('damBirthDate', 'is not before the calf’s birth, so it is left blank');
    return {};
  }
  if (damBirthDate) return { birthDate: damBirthDate };
  if (!damAge) return {};
  const estimatedDate = addDays(birthDate, -damAge * DAYS_PER_YEAR);
  draft.markCell('damAge', `gives the cow an estimated birth date of ${formatDay(estimatedDate)}`);
  return { birthDate: estimatedDate };
}

/**
 * Resolves the cows that a calf's row names. Returns the calf's link `fields`, and `newCows`: the
 * records to create for those that are not in the herd.
 */
export function resolveCalfCows(draft, { animalIndex, missingDamStatus, createId }) {
  const { values } = draft;
  const newCows = [];

  function findCowId(fieldName) {
    const { cow, warning, error } = animalIndex.findCow(values[fieldName], values.birthDate);
    if (error) draft.skipForCell(fieldName, error);
    else if (warning) draft.markCell(fieldName, warning);
    return cow?.id;
  }

  function addCow(fieldName) {
    const tag = values[fieldName];
    if (tag === UNKNOWN_PARENT_ID) {
      draft.skipForCell(fieldName, 'stands for an unknown cow');
      return undefined;
    }
    const isBullTag = animalIndex.listEqual('tag', tag).some((animal) => !hasDeparted(animal));
    if (missingDamStatus === 'skip') draft.skipForCell(fieldName, 'is not in the herd');
    else if (isBullTag) draft.skipForCell(fieldName, 'is the tag of a bull in the herd');
    const plannedCow = newCows.find((cow) => normalizeTag(cow.tag) === normalizeTag(tag));
    if (plannedCow) return plannedCow.id;
    const birthFields = fieldName === 'dam' ? getDamBirthFields(draft) : {};
    newCows.push({ id: createId(), table: 'cows', tag, status: missingDamStatus, ...birthFields });
    return newCows.at(-1).id;
  }

  function findOrAddCowId(fieldName) {
    if (!values[fieldName]) return undefined;
    const cowId = findCowId(fieldName);
    return cowId || draft.isSkipped() ? cowId : addCow(fieldName);
  }

  /** A donor that is not in the herd is kept as a tag, and is not added to the cows. */
  function getEmbryoFields(donorFieldName, recipientFieldName) {
    const damId = findCowId(donorFieldName);
    const donorTag = damId ? null : values[donorFieldName];
    return { damId, donorTag, recipId: findOrAddCowId(recipientFieldName) };
  }

  function getParentFields() {
    const { dam, donorTag, recipient } = values;
    if (!dam) return { recipId: findOrAddCowId('recipient') };
    // Beside a different donor, the dam column holds the cow that carried the calf.
    if (donorTag && normalizeTag(donorTag) !== normalizeTag(dam)) {
      if (!recipient)
        draft.markCell('dam', 'is taken to be the recipient, because the row has a donor');
      return getEmbryoFields('donorTag', recipient ? 'recipient' : 'dam');
    }
    return recipient
      ? getEmbryoFields('dam', 'recipient')
      : { damId: findOrAddCowId('dam'), donorTag: null };
  }

  return { fields: { ...getParentFields(), fosterId: findOrAddCowId('fosterCow') }, newCows };
}
