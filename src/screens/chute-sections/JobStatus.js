import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card, Facts } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { SIZES } from '../../components/theme.js';
import { UndoRow } from '../../components/UndoRow.js';
import { formatDay } from '../../herd/dates.js';
import { formatLotCount } from '../../herd/tank.js';
import { useButtonCommand } from '../../state/useCommand.js';
import { undoChuteEntry } from '../../store/chute/entryCommands.js';

const styles = StyleSheet.create({
  prompt: { minHeight: SIZES.touchTarget, paddingVertical: 0, justifyContent: 'center' },
});

/** An undo is confirmed in this row, because a toast would cover the tag as it is typed again. */
export function LastEntry({ entry }) {
  const runCommand = useButtonCommand();
  const [undoneEntry, setUndoneEntry] = useState(null);
  const isUndoLatest = undoneEntry !== null && undoneEntry.sequence > (entry?.sequence ?? 0);
  const undoMessage = isUndoLatest ? `Undid ${undoneEntry.tag}. ` : '';
  if (!entry) {
    return (
      <Card aria-live="polite" style={styles.prompt}>
        <Text variant="muted">{undoMessage}Type or read the first tag</Text>
      </Card>
    );
  }

  async function undoEntry() {
    const outcome = await runCommand(undoChuteEntry, {
      animalId: entry.id,
      sequence: entry.sequence,
    });
    if (outcome?.warnings.length === 0) setUndoneEntry(entry);
  }

  return (
    <UndoRow onUndo={undoEntry}>
      {undoMessage}
      <Text variant="strong">{entry.tag}</Text> saved: {entry.description}
    </UndoRow>
  );
}

/** Shown between animals: warnings about the last entry, and what the day shares. */
export function JobNotes({ progress: { job, lot, lastEntry } }) {
  const navigation = useNavigation();
  const { date, pasture, service, treatment } = job;
  return (
    <>
      {lastEntry?.warnings.map((warning) => (
        <Notice key={warning}>{warning}</Notice>
      ))}
      <Facts
        facts={{
          Lot: lot && `${lot.label}, ${formatLotCount(lot, lot.onHand)} left`,
          Product: treatment?.product,
          Dose: treatment?.dose,
          Technician: service.technician,
          Date: formatDay(date),
          Pasture: pasture,
        }}
      />
      <Button
        label="Review or finish the job"
        variant="plain"
        onPress={() => navigation.navigate('ChuteList')}
      />
    </>
  );
}
