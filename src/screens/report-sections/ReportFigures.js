import { useState } from 'react';
import { FigureTile } from '../../components/FigureTile.js';
import { Row } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { BENCHMARK_SOURCE } from '../../herd/reports/figures.js';

function FigureSheet({ figure, onClose }) {
  const { label, value, note, explanation, formula, benchmark } = figure;
  return (
    <Sheet title={label} onClose={onClose}>
      <ScrollBody>
        <Text variant="muted">
          <Text variant="figure">{value}</Text>
          {`  ${note}`}
        </Text>
        <Text>{explanation}</Text>
        {formula ? (
          <Notice tone="info" icon="calculator">
            {formula}
          </Notice>
        ) : null}
        {benchmark ? (
          <Text variant="muted">{`The benchmark is ${benchmark}, from ${BENCHMARK_SOURCE}.`}</Text>
        ) : null}
      </ScrollBody>
    </Sheet>
  );
}

/** A report's leading figures. Tapping one shows how it was computed. */
export function ReportFigures({ figures }) {
  const [selectedLabel, setSelectedLabel] = useState(null);
  const selectedFigure = figures.find((figure) => figure.label === selectedLabel);
  if (figures.length === 0) return null;
  return (
    <Row wraps>
      {figures.map(({ label, value, note, benchmark }) => (
        <FigureTile
          key={label}
          label={label}
          value={value}
          note={benchmark ? `${note}\nBenchmark ${benchmark}` : note}
          onPress={() => setSelectedLabel(label)}
        />
      ))}
      {selectedFigure ? (
        <FigureSheet figure={selectedFigure} onClose={() => setSelectedLabel(null)} />
      ) : null}
    </Row>
  );
}
