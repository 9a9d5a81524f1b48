import { formatSeason } from '../seasons.js';
import { BREEDING_REPORT } from './breedingReport.js';
import { CALF_CROP } from './calfCrop.js';
import { CALVING_REPORT } from './calvingReport.js';
import { COW_RANKING } from './cowRanking.js';
import { groupBySire } from './sires.js';
import { SIRE_SUMMARY } from './sireSummary.js';

/**
 * Each is `{ title, listRows, buildSections }`, with `spansAllSeasons` or else the `summaryNames` that
 * it reads from one season's source.
 */
export const REPORT_TYPES = {
  'sire-summary': SIRE_SUMMARY,
  'calf-crop': CALF_CROP,
  breeding: BREEDING_REPORT,
  calving: CALVING_REPORT,
  'cow-ranking': COW_RANKING,
};

/**
 * Builds the one description of a report from which the screen, the CSV, the PDF and the API are
 * made. `tables[0]` is the main table; the others are its breakdowns.
 *
 * `source` is `{ herd, today, groupTotals }` with one season's `{ season, calves, exposures,
 * breedings }`, or for the cow ranking with `{ cows, births }`, as `summarizeAnimal` and
 * `summarizeExposures` give them. `herd` need hold only the sires. A `sireKey` that no row has is
 * ignored, and the result's `sireKey` is then null.
 */
export function buildReport(type, source, sireKey) {
  const { title, spansAllSeasons, listRows, buildSections } = REPORT_TYPES[type];
  const { settings } = source.herd;
  const allRows = listRows(source);
  const sires = groupBySire(allRows);
  const sire = sires.find(({ key }) => key === sireKey);
  const rows = sire?.rows ?? allRows;
  const sections = buildSections({ source, allRows, rows, sireKey: sire?.key });
  const [mainTable, ...breakdowns] = sections.tables;
  const hasRows = rows.length > 0;
  const hasFigures = hasRows || sections.hasFiguresWithoutRows;
  return {
    type,
    title,
    herdName: settings.name,
    today: source.today,
    season: spansAllSeasons ? null : source.season,
    seasonLabel: spansAllSeasons ? 'All seasons' : formatSeason(source.season, settings),
    sireKey: sire?.key ?? null,
    sireLabel: sire?.label ?? null,
    sires: sires.map(({ key, label }) => ({ key, label })),
    figures: hasFigures ? sections.figures : [],
    chart: hasRows && sections.chart.bars.length > 0 ? sections.chart : null,
    notes: hasFigures ? sections.notes.filter(Boolean) : [],
    tables: [mainTable, ...breakdowns.filter((table) => hasRows && table.rows.length > 0)],
  };
}
