import { fileURLToPath } from 'node:url';
import { listAnimals } from '../../src/store/queries/animals.js';

export const RELEASES_DIRECTORY = fileURLToPath(new URL('../fixtures/released', import.meta.url));

export async function listCowTags(phone) {
  const cows = await phone.runQuery(listAnimals, { kind: 'cow' });
  return cows.map((cow) => cow.tag);
}
