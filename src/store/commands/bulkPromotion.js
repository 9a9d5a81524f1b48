import { partition, sortBy } from 'es-toolkit';
import { listAnimalLabels } from '../../herd/animalLists.js';
import { getDamTag, getTagLabel } from '../../herd/animals.js';
import { getPromotedCowId } from '../../herd/ids.js';
import { formatCount } from '../../herd/numbers.js';
import { getTagSortKey, normalizeTag } from '../../herd/tags.js';
import { findFieldErrors } from '../../herd/validation.js';
import { selectJson } from '../statements.js';
import { throwIfInvalid, ValidationError } from '../errors.js';
import { loadPresentAnimals, loadSelectedAnimals } from './bulkActions.js';
import { stagePromotion } from './promotions.js';

function listAdultTagKeys({ sql, herdKey }) {
  return selectJson(
    sql,
    `SELECT json_quote(tag_key) AS json FROM animals
     WHERE herd_key = ? AND kind <> 'calf' AND is_present = 1`,
    [herdKey],
  );
}

/** Returns `[{ heifer, tag, conflict }]`, where `conflict` says why `tag` cannot be her cow tag. */
function planPromotions(heifers, adultTagKeys, newTagsById) {
  const usedTagKeys = new Set(adultTagKeys);
  const promotions = heifers.map((heifer) => {
    const newTag = newTagsById[heifer.id]?.trim();
    return { heifer, tag: newTag || heifer.tag, hasNewTag: Boolean(newTag) };
  });
  const countsByTagKey = new Map();
  for (const { tag } of promotions) {
    countsByTagKey.set(normalizeTag(tag), (countsByTagKey.get(normalizeTag(tag)) ?? 0) + 1);
  }

  function findConflict(tag) {
    if (!tag) return 'She has no tag';
    if (usedTagKeys.has(normalizeTag(tag))) return `Tag ${tag} is already used in this herd`;
    if (countsByTagKey.get(normalizeTag(tag)) > 1) return `Another selected heifer has tag ${tag}`;
    return findFieldErrors('cows', { tag }, { isCreate: false }).tag;
  }
  return promotions.map((promotion) => ({ ...promotion, conflict: findConflict(promotion.tag) }));
}

function isHeifer(calf) {
  return calf.sex === 'heifer';
}

/** A query for the form: which of the calves with `ids` can join the cows as they are. */
export async function previewPromotions(reader, { ids }) {
  const [heifers, males] = partition(await loadPresentAnimals(reader, ids), isHeifer);
  const [blocked, ready] = partition(
    planPromotions(heifers, await listAdultTagKeys(reader), {}),
    ({ conflict }) => conflict,
  );
  const conflicts = blocked.map(({ heifer, conflict }) => ({
    id: heifer.id,
    label: `${getTagLabel(heifer)} (dam ${getDamTag(reader.herd, heifer) ?? 'not known'})`,
    reason: conflict,
    sortKey: getTagSortKey(heifer.tag),
  }));
  return {
    readyCount: ready.length,
    maleCount: males.length,
    conflicts: sortBy(conflicts, ['sortKey']),
  };
}

function confirmSimilarTags(context, promotions, adultTagKeys) {
  const adultSortKeys = new Set(adultTagKeys.map(getTagSortKey));
  const similarPromotions = promotions.filter(({ tag }) => adultSortKeys.has(getTagSortKey(tag)));
  if (similarPromotions.length === 0) return;
  context.askConfirmation({
    key: 'similarTags',
    title: 'Some tags look alike',
    message: `These differ from a cow’s or bull’s tag only in leading zeros: ${listAnimalLabels(similarPromotions).join(', ')}.`,
  });
}

/**
 * Adds the heifers among `ids` to the cows. `values` maps calf ids to new tags, and errors are keyed
 * the same way. A heifer whose own tag conflicts and who has no new one stays a calf.
 */
export async function promoteHeifers(context, { ids, values }) {
  context.requireFeature('promotion');
  const calves = await loadSelectedAnimals(context, ids);
  const heifers = calves.filter(isHeifer);
  if (heifers.length === 0)
    throw new ValidationError({ form: 'Only heifers can be added to the cows' });
  const adultTagKeys = await listAdultTagKeys(context);
  const [blocked, ready] = partition(
    planPromotions(heifers, adultTagKeys, values),
    ({ conflict }) => conflict,
  );
  const refused = ready.length > 0 ? blocked.filter(({ hasNewTag }) => hasNewTag) : blocked;
  throwIfInvalid(Object.fromEntries(refused.map(({ heifer, conflict }) => [heifer.id, conflict])));
  confirmSimilarTags(context, ready, adultTagKeys);

  // An earlier promotion that was undone left a deleted cow with the same id.
  await context.loadRecords(ready.map(({ heifer }) => getPromotedCowId(heifer.id)));
  const summary = `Added ${formatCount(ready.length, 'heifer')} to the cows`;
  context.startAction(summary);
  for (const { heifer, tag } of ready) stagePromotion(context, heifer, tag);
  const omittedCount = calves.length - ready.length;
  return omittedCount > 0
    ? `${summary}. Left out: ${formatCount(omittedCount, 'calf', 'calves')}`
    : summary;
}
