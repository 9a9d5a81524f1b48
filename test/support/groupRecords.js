import { getGroupBreedingId } from '../../src/herd/ids.js';
import { buildBreeding, buildRecord } from './records.js';

export function buildGroup(bull, fields) {
  return buildRecord('breedingGroups', {
    name: 'North pasture',
    bullId: bull.id,
    start: '2025-05-15',
    end: '2025-07-15',
    ...fields,
  });
}

export function buildGroupBreeding(group, cow, fields) {
  const { bullId, start, end } = group.fields;
  const service = {
    groupId: group.id,
    method: 'natural',
    sireId: bullId,
    date: start,
    exposureEnd: end,
  };
  return {
    ...buildBreeding(cow, { ...service, ...fields }),
    id: getGroupBreedingId(group.id, cow.id),
  };
}
