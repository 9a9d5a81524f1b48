import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ExplanationSheet } from '../../components/ExplanationSheet.js';
import { FigureTile } from '../../components/FigureTile.js';
import { Row } from '../../components/Layout.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Notice } from '../../components/Notice.js';
import { Heading } from '../../components/Text.js';
import { countDaysBetween, formatDay } from '../../herd/dates.js';
import { formatCount, formatNumber, formatWeight } from '../../herd/numbers.js';
import { getSuggestedWeighingDay, WEIGHINGS } from '../../herd/weighings.js';
import { describeAgeOutOfRange } from '../../herd/weights.js';
import { useHerd } from '../../state/useSession.js';

const EXPLAINED_FIGURES = {
  weaning: { weight: 'adjustedWeaningWeight', ratio: 'weaningRatio' },
  yearling: { weight: 'adjustedYearlingWeight', ratio: 'yearlingRatio' },
};

function listFigureTiles(weighing, performance) {
  const { label, adjustedLabel } = WEIGHINGS[weighing];
  const { adjustedWeight, damAdjustedWeight } = performance[weighing] ?? {};
  const figures = EXPLAINED_FIGURES[weighing];
  const note = adjustedWeight && performance.weaning.isEstimated ? 'Estimated' : null;
  const tiles = [
    { figure: figures.weight, label: adjustedLabel, value: formatWeight(adjustedWeight), note },
    {
      figure: figures.ratio,
      label: `${label} ratio`,
      value: formatNumber(performance.ratios[weighing]),
    },
  ];
  if (!damAdjustedWeight) return tiles;
  return [
    ...tiles,
    {
      figure: 'damAdjustedWeight',
      label: 'Weight with age of dam',
      value: formatWeight(damAdjustedWeight),
      note,
    },
    {
      figure: 'damAdjustedRatio',
      label: 'Ratio with age of dam',
      value: formatNumber(performance.ratios.damAdjusted),
    },
  ];
}

function WeighingFigures({ weighing, calfId, performance }) {
  const [explainedFigure, setExplainedFigure] = useState(null);
  const result = performance[weighing];
  return (
    <>
      <Row wraps>
        {listFigureTiles(weighing, performance).map(({ figure, ...tile }) => (
          <FigureTile key={figure} {...tile} onPress={() => setExplainedFigure(figure)} />
        ))}
      </Row>
      {result?.isInRange === false ? (
        <Notice>{describeAgeOutOfRange(result.ageDays, WEIGHINGS[weighing].ageRange)}</Notice>
      ) : null}
      {explainedFigure ? (
        <ExplanationSheet
          animalId={calfId}
          figure={explainedFigure}
          onClose={() => setExplainedFigure(null)}
        />
      ) : null}
    </>
  );
}

/** One of a calf's `WEIGHINGS`: its entry or suggested date, and the figures computed from it. */
export function WeighingSection({ weighing, calf, performance }) {
  const navigation = useNavigation();
  const suggestedDay = getSuggestedWeighingDay(calf, weighing, useHerd());
  const { label, dateField, weightField } = WEIGHINGS[weighing];
  const day = calf[dateField];
  const weight = calf[weightField];
  const openForm = () => navigation.navigate('WeighingForm', { id: calf.id, weighing });
  return (
    <>
      <Heading>{label}</Heading>
      {day ? (
        <LinkRow
          icon="scale"
          label={weight ? `${label} weight ${formatWeight(weight)}` : 'Not weighed'}
          detail={`${formatDay(day)}, at ${formatCount(countDaysBetween(calf.birthDate, day), 'day')}`}
          onPress={openForm}
        />
      ) : (
        <LinkRow
          icon="plus"
          label={`Add ${weighing} weight`}
          detail={calf.status === 'alive' ? `Suggested for ${formatDay(suggestedDay)}` : null}
          onPress={openForm}
        />
      )}
      {weight ? (
        <WeighingFigures weighing={weighing} calfId={calf.id} performance={performance} />
      ) : null}
    </>
  );
}
