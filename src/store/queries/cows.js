import { getCowStatus } from '../../herd/cowStatus.js';
import { normalizeTag } from '../../herd/tags.js';
import { countAnimals, listAdultsWithSimilarTag, listPastures } from './animals.js';

/** The cow or bull that is still here and has `tag`, or undefined. */
export async function findAdultByTag(reader, tag) {
  const adults = await listAdultsWithSimilarTag(reader, tag);
  return adults.find((adult) => normalizeTag(adult.tag) === normalizeTag(tag));
}

export async function isAdultTagAvailable(reader, { tag }) {
  return (await findAdultByTag(reader, tag)) === undefined;
}

export async function findCowByTag(reader, tag) {
  const adult = await findAdultByTag(reader, tag);
  return adult?.kind === 'cow' ? adult : undefined;
}

/** The Cow form's initial values: the cow with `id`, or the defaults for a new one. */
export async function getCowFormValues(reader, { id }) {
  const { herd, settings, today } = reader;
  const cow = await reader.loadFamily(id);
  if (!cow) return { status: 'active', statusDate: today, breed: settings.defaultBreed };
  return { ...cow, status: getCowStatus(herd, cow), statusDate: cow.statusDate ?? today };
}

/** What the Cows tab shows around its list. `filters` are those of `listAnimals`. */
export async function getCowListOverview(reader, filters) {
  const [cowCount, matchCount, pastures] = await Promise.all([
    countAnimals(reader, { kind: 'cow' }),
    countAnimals(reader, { ...filters, kind: 'cow' }),
    listPastures(reader),
  ]);
  return { hasCows: cowCount > 0, matchCount, pastures };
}
