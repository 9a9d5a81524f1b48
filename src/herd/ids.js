import { v5 as uuidV5, v7 as uuidV7 } from 'uuid';

const DERIVED_ID_NAMESPACE = '5d0c7c0e-6f4b-4a53-9f0e-2b8f6c1a7e44';

/** Time-ordered ids append to indexes and compress better than random ones. */
export function createId() {
  return uuidV7();
}

// Derived ids make two offline phones write one row for the same event.

export function getPromotedCowId(calfId) {
  return uuidV5(`cow:${calfId}`, DERIVED_ID_NAMESPACE);
}

export function getGroupBreedingId(groupId, cowId) {
  return uuidV5(`breeding:${groupId}:${cowId}`, DERIVED_ID_NAMESPACE);
}

export function getStrawMovementId(breedingId) {
  return uuidV5(`movement:${breedingId}`, DERIVED_ID_NAMESPACE);
}
