import { canExplainBirth, findMatchingBreeding } from '../../herd/breedings.js';
import { listCalvings } from '../../herd/calvings.js';

/** An unsent group breeding can still get a 403, and an edit of it would then be refused too. */
async function isAwaitingPlanCheck({ sql, herdKey }, breeding) {
  if (!breeding.groupId) return false;
  const row = await sql.getFirstAsync(
    'SELECT 1 FROM pulled_rows WHERE herd_key = ? AND id = ? AND row IS NULL',
    [herdKey, breeding.id],
  );
  return Boolean(row);
}

export async function linkBreedingToCalf(context, breeding, calfId) {
  if (await isAwaitingPlanCheck(context, breeding)) context.startAction('Close a group breeding');
  context.writeFields('breedings', breeding.id, { calfId });
}

/** Reopens a breeding whose calf has moved to another cow or out of its reach. */
export function unlinkMismatchedBreeding(context, breeding) {
  const calving = listCalvings(context.herd, breeding.cowId).find(({ calves }) =>
    calves.some((calf) => calf.id === breeding.calfId),
  );
  if (calving && canExplainBirth(breeding, calving.date)) return;
  context.writeFields('breedings', breeding.id, { calfId: null });
}

/**
 * The breedings that no longer best explain their calving now that `breeding` is added or redated.
 * Reopening them makes the match independent of the order of entry. A link with odd dates was made
 * by "Create calving", and is not listed.
 */
export function listOutrankedBreedings(herd, breeding) {
  return listCalvings(herd, breeding.cowId)
    .filter(({ date }) => canExplainBirth(breeding, date))
    .flatMap(({ date, calves }) => {
      const calfIds = calves.map((calf) => calf.id);
      const bestMatch = findMatchingBreeding(herd, breeding.cowId, date, calfIds);
      if (!bestMatch) return [];
      return calfIds
        .flatMap((calfId) => herd.listLinked('breedings', 'calfId', calfId))
        .filter((linked) => linked.id !== bestMatch.id && canExplainBirth(linked, date))
        .filter((linked) => [linked.id, bestMatch.id].includes(breeding.id));
    });
}

/** Closes the best matching breeding for each of a cow's calvings that has closed none. */
export async function closeMatchingBreedings(context, cowId) {
  const { herd } = context;
  for (const { date, calves } of listCalvings(herd, cowId)) {
    if (calves.some((calf) => herd.listLinked('breedings', 'calfId', calf.id).length > 0)) continue;
    const breeding = findMatchingBreeding(herd, cowId, date);
    if (breeding) await linkBreedingToCalf(context, breeding, calves[0].id);
  }
}
