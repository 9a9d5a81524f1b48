import { normalizeTag } from './tags.js';

const DEPARTED_STATUSES = new Set(['sold', 'dead', 'culled', 'stillborn', 'died']);

/** A sire is either a bull record or a typed name, so these two fields change together. */
export const SIRE_FIELD_NAMES = ['sireId', 'sireName'];

export const STATUS_LABELS = {
  active: 'Active',
  open: 'Open',
  pregnant: 'Pregnant',
  sold: 'Sold',
  dead: 'Dead',
  culled: 'Culled',
  alive: 'Alive',
  stillborn: 'Stillborn',
  died: 'Died',
  pending: 'Pending',
  confirmed: 'Confirmed',
  calved: 'Calved',
  superseded: 'Closed',
};

export function hasDeparted(animal) {
  return DEPARTED_STATUSES.has(animal.status);
}

export function getTagLabel(animal) {
  return animal.tag ?? 'No tag';
}

export function getBullLabel(bull) {
  return bull.name ?? bull.tag;
}

/** For a cow, calf or breeding. Returns null when no sire is recorded. */
export function getSireLabel(herd, record) {
  const bull = herd.getRecord(record.sireId);
  return bull ? getBullLabel(bull) : (record.sireName ?? null);
}

/** Identifies a sire whether he is a bull record or a typed name. */
export function getSireKey(record) {
  if (record.sireId) return record.sireId;
  return record.sireName ? `name:${normalizeTag(record.sireName)}` : null;
}

/**
 * The tag of the genetic dam, who may be a donor outside the herd. A plan without recipients stores
 * an embryo calf with a `donorTag`, and with the cow that carried it as `damId`.
 */
export function getDamTag(herd, calf) {
  return calf.donorTag ?? herd.getRecord(calf.damId)?.tag ?? null;
}

export function getBirthCowId(calf) {
  return calf.recipId ?? calf.damId ?? null;
}

/** An unweaned calf is in the pasture of the cow that nurses it. */
export function getPasture(herd, animal) {
  if (animal.table === 'calves' && !animal.weanDate) {
    const nursingCow = herd.getRecord(animal.fosterId ?? getBirthCowId(animal));
    if (nursingCow && !hasDeparted(nursingCow)) return nursingCow.pasture ?? null;
  }
  return animal.pasture ?? null;
}
