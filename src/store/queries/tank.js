import { memoize, orderBy } from 'es-toolkit';
import { toLocalDay } from '../../herd/dates.js';
import { normalizeTag } from '../../herd/tags.js';
import { reconcileCorrections, summarizeTank } from '../../herd/tank.js';
import { getLot, listLots } from './lots.js';

/** The tank's totals, and the `lots` that match. The first lot of a canister has `startsCanister`. */
export async function getTank(reader, { search, isInStock } = {}) {
  const allLots = await listLots(reader);
  const lots = allLots
    .filter((lot) => !isInStock || lot.balance !== 0)
    .filter((lot) =>
      [lot.label, lot.donorTag].some((text) => normalizeTag(text).includes(normalizeTag(search))),
    );
  return {
    ...summarizeTank(allLots),
    lotCount: allLots.length,
    lots: lots.map((lot, index) => ({
      ...lot,
      startsCanister: lot.canister !== lots[index - 1]?.canister,
    })),
  };
}

/** The lot with up to `limit` `movements`, newest first, or null when it is deleted. */
export async function getLotDetail(reader, { id, limit }) {
  const { herd } = reader;
  const [lot, records] = await Promise.all([getLot(reader, { id }), reader.loadChildren([id])]);
  if (!lot || lot.deleted) return null;
  // The straws of one day's breedings share their `date`.
  const getDay = memoize((date) => toLocalDay(new Date(date)));
  // A breeding has no time of day, so the time-ordered ids give the order within a day.
  const sortKeys = [({ date }) => getDay(date), ({ id, breedingId }) => breedingId ?? id];
  const movements = orderBy(reconcileCorrections(records), sortKeys, ['desc', 'desc'])
    .slice(0, limit)
    .map((movement) => ({ ...movement, day: getDay(movement.date) }));
  const breedings = await reader.loadRecords(movements.map((movement) => movement.breedingId));
  await reader.loadRecords(breedings.map((breeding) => breeding.cowId));
  for (const movement of movements) {
    movement.cowTag = herd.getRecord(herd.getRecord(movement.breedingId)?.cowId)?.tag;
  }
  return { ...lot, movements };
}

export async function getLotFormValues(reader, { id }) {
  return (await reader.loadRecord(id)) ?? { kind: 'semen' };
}

/** Returns `{ lot, values }` for a new movement of lot `lotId`, or for an edit of the movement `id`. */
export async function getLotAdjustForm(reader, { lotId, id }) {
  const lot = await getLot(reader, { id: lotId });
  if (!lot) return null;
  const movement = await reader.loadRecord(id);
  if (!movement) return { lot, values: { reason: 'correction' } };
  const count = movement.reason === 'correction' ? lot.onHand : Math.abs(movement.delta);
  return { lot, values: { reason: movement.reason, count } };
}
