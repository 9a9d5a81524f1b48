import { replayOutbox } from './replay.js';
import { toFamilyMarks } from './staleAnimals.js';
import { refreshSummaries } from './summaryCache.js';

/**
 * Takes one cow through the steps of a save, which changes nothing. A first save would otherwise wait
 * while a dozen statements are compiled.
 */
export async function warmUpSave(reader, userId) {
  const { sql, herdKey } = reader;
  const cows = await reader.loadWhere("table_name = 'cows' LIMIT 1", []);
  const cowIds = cows.map((cow) => cow.id);
  await replayOutbox(sql, { herdKey, userId }, cowIds);
  await refreshSummaries(reader, toFamilyMarks(cowIds));
}
