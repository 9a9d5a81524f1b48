import { STATUS_LABELS } from '../animals.js';
import { CALF_MARK_LABELS } from '../calvings.js';
import { computeRatios, getTraitWeights } from '../ratios.js';
import { getChoiceLabel } from '../records.js';
import { orderRows } from './cells.js';
import {
  defineFieldColumn,
  defineFigureColumn,
  defineNumberColumn,
  defineTextColumn,
} from './columns.js';
import { getSireCells } from './sires.js';

const defineCalfColumn = (fieldName, options) => defineFieldColumn('calves', fieldName, options);

const CALF_COLUMNS = [
  defineCalfColumn('tag', { shortLabel: 'Calf' }),
  defineCalfColumn('damId', { key: 'dam' }),
  defineCalfColumn('sireId', { key: 'sire' }),
  defineCalfColumn('sex'),
  defineCalfColumn('breed'),
  defineCalfColumn('birthDate'),
  defineCalfColumn('birthWeight'),
  defineCalfColumn('easeScore', { shortLabel: 'Ease' }),
  defineCalfColumn('weanDate'),
  defineCalfColumn('weanWeight'),
  defineCalfColumn('yearlingDate'),
  defineCalfColumn('yearlingWeight'),
  defineCalfColumn('status'),
  defineCalfColumn('statusDate'),
  defineCalfColumn('donorTag', { isOptional: true }),
  defineCalfColumn('recipId', { key: 'recipient', isOptional: true }),
  defineCalfColumn('fosterId', { key: 'foster', isOptional: true }),
  defineCalfColumn('electronicId'),
  defineCalfColumn('pasture'),
  defineCalfColumn('notes', { isOptional: true }),
  defineNumberColumn('weaningAgeDays', 'Age at weaning'),
  defineFigureColumn('adjustedWeaningWeight', { shortLabel: '205-day weight' }),
  defineFigureColumn('weaningRatio'),
  defineFigureColumn('damAdjustedWeight', { shortLabel: 'With age of dam' }),
  defineFigureColumn('adjustedYearlingWeight', { shortLabel: '365-day weight' }),
  defineFigureColumn('yearlingRatio'),
  defineTextColumn('remarks', 'Remarks', { isOptional: true }),
];

/** The columns with the given `keys`, in that order, or every column. */
export function listCalfColumns(keys) {
  return keys?.map((key) => CALF_COLUMNS.find((column) => column.key === key)) ?? CALF_COLUMNS;
}

function describeRemarks(marks, { weaning, yearling }) {
  const remarks = [
    marks,
    weaning?.isEstimated && '205-day estimated',
    weaning?.isInRange === false && `Weaned at ${weaning.ageDays} days`,
    yearling?.isInRange === false && `Yearling at ${yearling.ageDays} days`,
  ];
  return remarks.filter(Boolean).join(', ');
}

function buildCalfRow(herd, calf, groupTotals) {
  const { weaning, yearling } = calf;
  const ratios = computeRatios(getTraitWeights(calf), groupTotals.get(calf.groupKey));
  const marks = calf.marks.map((mark) => CALF_MARK_LABELS[mark]).join(', ');
  const { sireKey, sire } = getSireCells(herd, calf);
  return {
    id: calf.id,
    animal: { kind: 'calf', id: calf.id },
    calf,
    sireKey,
    sire,
    tag: calf.tag,
    dam: calf.linkedDamTag,
    donorTag: calf.donorTag,
    recipient: calf.recipientTag,
    foster: calf.fosterTag,
    birthCowId: calf.birthCowId,
    isDamMature: calf.isDamMature,
    sex: getChoiceLabel('calves', 'sex', calf.sex),
    breed: calf.breed,
    birthDate: calf.birthDate,
    birthWeight: calf.birthWeight,
    easeScore: calf.easeScore,
    weanDate: calf.weanDate,
    weanWeight: calf.weanWeight,
    yearlingDate: calf.yearlingDate,
    yearlingWeight: calf.yearlingWeight,
    status: STATUS_LABELS[calf.status ?? 'alive'],
    statusDate: calf.statusDate,
    electronicId: calf.electronicId,
    pasture: calf.ownPasture,
    notes: calf.notes ?? '',
    weaningAgeDays: weaning?.ageDays,
    isWeaningInRange: weaning?.isInRange,
    isYearlingInRange: yearling?.isInRange,
    adjustedWeaningWeight: weaning?.adjustedWeight,
    damAdjustedWeight: weaning?.damAdjustedWeight,
    adjustedYearlingWeight: yearling?.adjustedWeight,
    weaningRatio: ratios.weaning,
    yearlingRatio: ratios.yearling,
    marks,
    remarks: describeRemarks(marks, calf),
  };
}

/** One row for each of the source's calves, in tag order, with a cell for every calf column. */
export function listCalfRows({ herd, calves, groupTotals }) {
  const rows = calves.map((calf) => buildCalfRow(herd, calf, groupTotals));
  return orderRows(rows, ['tag', 'birthDate', 'dam', 'sex']);
}
