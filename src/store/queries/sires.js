import { sortBy, uniqBy } from 'es-toolkit';
import { getBullLabel, hasDeparted } from '../../herd/animals.js';
import { normalizeTag } from '../../herd/tags.js';
import { selectJson } from '../statements.js';

const RECENT_RECORD_COUNT = 1000;

function listRecentSireNames({ sql, herdKey }, table) {
  return selectJson(
    sql,
    `SELECT DISTINCT fields -> 'sireName' AS json FROM (
       SELECT fields FROM records WHERE herd_key = ? AND table_name = ? ORDER BY rowid DESC LIMIT ?
     ) WHERE fields ->> 'deleted' IS NOT TRUE`,
    [herdKey, table, RECENT_RECORD_COUNT],
  );
}

/** Returns `[{ sireId, sireName, label, bull }]`: the bulls, then names that were typed before. */
export async function listSireChoices(reader) {
  const bulls = sortBy(await reader.loadTable('bulls'), [hasDeparted, getBullLabel]);
  const lots = await reader.loadTable('semenLots');
  const typedNames = [
    ...(await listRecentSireNames(reader, 'breedings')),
    ...(await listRecentSireNames(reader, 'calves')),
    ...lots.filter((lot) => !lot.bullId).map((lot) => lot.bullLabel),
  ].filter(Boolean);
  return [
    ...bulls.map((bull) => ({ sireId: bull.id, sireName: null, label: getBullLabel(bull), bull })),
    ...uniqBy(typedNames, normalizeTag).map((name) => ({
      sireId: null,
      sireName: name,
      label: name,
    })),
  ];
}
