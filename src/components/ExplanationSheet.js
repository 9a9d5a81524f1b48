import { StyleSheet } from 'react-native';
import { FIGURE_LABELS } from '../herd/explanations.js';
import { useHerdQuery } from '../state/useHerdQuery.js';
import { getExplanation } from '../store/queries/explanations.js';
import { Card } from './Card.js';
import { layoutStyles, Row } from './Layout.js';
import { Notice } from './Notice.js';
import { ScrollBody } from './ScrollBody.js';
import { Sheet } from './Sheet.js';
import { QueryContent } from './States.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  inputs: { gap: 8 },
  inputValue: { maxWidth: '55%', textAlign: 'right' },
});

function Explanation({ animalLabel, value, inputs, formula, missingReason, notes }) {
  if (missingReason) {
    return (
      <>
        <Text variant="muted">{animalLabel} has no figure here.</Text>
        <Notice tone="info" icon="information">
          {missingReason}
        </Notice>
      </>
    );
  }
  return (
    <>
      <Text variant="muted">
        <Text variant="figure">{value}</Text>
        {`  ${animalLabel}`}
      </Text>
      <Card style={styles.inputs}>
        {Object.entries(inputs).map(([label, text]) => (
          <Row key={label}>
            <Text style={layoutStyles.fill}>{label}</Text>
            <Text variant="strong" style={styles.inputValue}>
              {text}
            </Text>
          </Row>
        ))}
      </Card>
      <Notice tone="info" icon="calculator">
        {formula}
      </Notice>
      {notes.map((note) => (
        <Text key={note} variant="muted">
          {note}
        </Text>
      ))}
    </>
  );
}

/** How a cow's or calf's `figure` (a key of `FIGURE_LABELS`) was computed, or why it is missing. */
export function ExplanationSheet({ animalId, figure, onClose }) {
  const query = useHerdQuery(getExplanation, { animalId, figure });
  return (
    <Sheet title={FIGURE_LABELS[figure]} onClose={onClose}>
      <ScrollBody>
        <QueryContent query={query}>
          {(explanation) => <Explanation {...explanation} />}
        </QueryContent>
      </ScrollBody>
    </Sheet>
  );
}
