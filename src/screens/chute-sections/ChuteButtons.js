import { uniqBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Layout.js';
import { JOB_TYPES } from '../../herd/chute/jobs.js';

const PREGNANT_LABELS = {
  ai: 'Pregnant to\u00A0AI',
  natural: 'Pregnant to\u00A0bull',
  embryo: 'Pregnant to\u00A0embryo',
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', gap: 6 },
  // A full pill's corners would cut into a label of two lines.
  result: { flex: 1, paddingHorizontal: 4, paddingVertical: 0, borderRadius: 16 },
  wideResult: { flex: 2 },
});

/** A cow bred by two methods gets a button for each, which costs no tap and guesses nothing. */
function listPregnantChoices(breedings, daysPregnant) {
  const hasTwoMethods =
    breedings.length === 2 && uniqBy(breedings, ({ method }) => method).length === 2;
  if (!hasTwoMethods || daysPregnant !== '') return [{ label: 'Pregnant' }];
  return breedings.map(({ id, method }) => ({ label: PREGNANT_LABELS[method], breedingId: id }));
}

export function ChuteButtons({ job, input, animal, actions: { confirmTag, saveEntry } }) {
  if (job.type === 'pregnancyCheck') {
    const choices = listPregnantChoices(animal?.breedings ?? [], input.value);
    return (
      <Row style={styles.row}>
        <Button
          label="Open"
          variant="outline"
          onPress={() => saveEntry({ result: 'open' })}
          style={styles.result}
        />
        {choices.map(({ label, breedingId }) => (
          <Button
            key={label}
            label={label}
            onPress={() => saveEntry({ result: 'pregnant', breedingId })}
            // Open keeps its third of the row, so it never moves under a thumb.
            style={[styles.result, choices.length === 1 && styles.wideResult]}
          />
        ))}
      </Row>
    );
  }
  if (JOB_TYPES[job.type].weighing && input.activeField === 'tag') {
    return <Button label="Enter weight" icon="arrow-right" onPress={confirmTag} />;
  }
  return <Button label="Save and next" icon="check" onPress={saveEntry} />;
}
