import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BarChart } from '../../components/BarChart.js';
import { BelowTheFold } from '../../components/BelowTheFold.js';
import { ExplanationSheet } from '../../components/ExplanationSheet.js';
import { FigureTile } from '../../components/FigureTile.js';
import { Row } from '../../components/Layout.js';
import { Table } from '../../components/Table.js';
import { Heading, Text } from '../../components/Text.js';
import { getTagLabel } from '../../herd/animals.js';
import { CALF_MARK_LABELS } from '../../herd/calvings.js';
import { formatCount, formatNumber, NOT_RECORDED } from '../../herd/numbers.js';
import { openAnimal } from '../animalRoutes.js';

const SEX_INITIALS = { bull: 'B', heifer: 'H', steer: 'S' };
const LOSS_STATUSES = ['stillborn', 'died'];

// The fixed widths let all seven columns fit a 390 pt screen.
const COLUMNS = [
  { key: 'season', label: 'Year', type: 'text' },
  { key: 'tag', label: 'Calf', type: 'text' },
  { key: 'sexInitial', label: 'Sex', type: 'text' },
  { key: 'birthWeight', label: 'Birth weight', shortLabel: 'Birth', width: 36, type: 'number' },
  {
    key: 'adjustedWeaningWeight',
    label: 'Adjusted 205-day weight',
    shortLabel: '205',
    type: 'number',
    figure: 'adjustedWeaningWeight',
  },
  {
    key: 'weaningRatio',
    label: 'Weaning ratio',
    shortLabel: 'Ratio',
    width: 36,
    type: 'number',
    figure: 'weaningRatio',
  },
  {
    key: 'yearlingWeight',
    label: 'Yearling weight',
    shortLabel: 'Yrlg',
    width: 42,
    type: 'number',
  },
];

function describeMarks(marks) {
  return marks.map((mark) => CALF_MARK_LABELS[mark]).join(', ');
}

/** The footnote for a row of the table, or null for an ordinary calf. */
function getFootnote({ season, tag, status, marks, isEstimated }) {
  const remarks = [
    LOSS_STATUSES.includes(status) && status,
    marks.length > 0 && `${describeMarks(marks).toLowerCase()}, so not in her averages`,
    isEstimated && '205-day weight estimated',
  ].filter(Boolean);
  return remarks.length > 0 ? `${season}, ${getTagLabel({ tag })}: ${remarks.join('; ')}` : null;
}

function RatioChart({ calfRows }) {
  const bars = calfRows
    .filter((row) => row.weaningRatio !== null)
    .map((row) => ({ label: row.season, value: row.weaningRatio, note: describeMarks(row.marks) }));
  if (bars.length === 0) return null;
  return (
    <BarChart
      title="Her calves’ weaning ratios"
      bars={bars}
      baseline={100}
      caption="The line is 100, the average calf of the same sex and season."
    />
  );
}

/** A cow's figures, her calves as a table and their ratios as a chart. Props are from `getCowDetail`. */
export function Productivity({ cow, productivity, calfRows }) {
  const navigation = useNavigation();
  const [explained, setExplained] = useState(null);
  const explainCowFigure = (figure) => setExplained({ animalId: cow.id, figure });
  const rows = calfRows.map((row) => ({ ...row, sexInitial: SEX_INITIALS[row.sex] })).reverse();
  const footnotes = rows.map(getFootnote).filter(Boolean);

  if (rows.length === 0) {
    return (
      <>
        <Heading>Productivity</Heading>
        <Text variant="muted">No calves yet. Her record builds as you add her calvings.</Text>
      </>
    );
  }
  return (
    <>
      <Row wraps>
        <FigureTile
          label="Avg weaning ratio"
          value={formatNumber(productivity.averageWeaningRatio)}
          onPress={() => explainCowFigure('averageWeaningRatio')}
        />
        <FigureTile
          label="Calving interval"
          value={cow.calvingInterval ? formatCount(cow.calvingInterval, 'day') : NOT_RECORDED}
          onPress={() => explainCowFigure('calvingInterval')}
        />
        <FigureTile
          label="MPPA"
          value={formatNumber(productivity.mppa, 1)}
          onPress={() => explainCowFigure('mppa')}
        />
        <FigureTile label="Calvings" value={formatNumber(cow.calvingCount)} />
      </Row>
      <Heading>Productivity</Heading>
      <Table
        label="Productivity"
        columns={COLUMNS}
        rows={rows}
        onRowPress={({ id }) => openAnimal(navigation, { kind: 'calf', id })}
        onCellPress={({ id }, { figure }) => setExplained({ animalId: id, figure })}
      />
      {footnotes.length > 0 ? <Text variant="caption">{footnotes.join('\n')}</Text> : null}
      <BelowTheFold>
        <RatioChart calfRows={calfRows} />
      </BelowTheFold>
      {explained ? <ExplanationSheet {...explained} onClose={() => setExplained(null)} /> : null}
    </>
  );
}
