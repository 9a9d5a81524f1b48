import { getSeason } from '../../herd/seasons.js';
import { hasWholeHerd } from '../incompleteCache.js';
import { countAnimals } from './animals.js';
import { countCowsDueSoon, listDueCows, listHeatWatchCows } from './due.js';

const PREVIEW_COW_COUNT = 5;

/** Empty without the whole herd, when every count could be wrong. */
export async function getHomeSummary(reader) {
  if (!hasWholeHerd(reader)) return {};
  const season = getSeason(reader.today, reader.settings);
  return {
    season,
    cowCount: await countAnimals(reader, { kind: 'cow', isPresent: true }),
    openCowCount: await countAnimals(reader, { kind: 'cow', status: 'open' }),
    calfCount: await countAnimals(reader, { kind: 'calf', season }),
    dueSoonCount: await countCowsDueSoon(reader),
    dueCows: await listDueCows(reader, { limit: PREVIEW_COW_COUNT }),
    heatWatchCows: await listHeatWatchCows(reader, { limit: PREVIEW_COW_COUNT }),
  };
}
