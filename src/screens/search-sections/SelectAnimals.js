import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimalMultiSelect } from '../../components/AnimalMultiSelect.js';
import { Button } from '../../components/Button.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { SIZES } from '../../components/theme.js';
import { UndoRow } from '../../components/UndoRow.js';
import { formatSeason } from '../../herd/seasons.js';
import { showToast } from '../../state/dialogs.js';
import { useButtonCommand } from '../../state/useCommand.js';
import { useHerd } from '../../state/useSession.js';
import { undoCommand } from '../../store/commands/undo.js';
import { BULK_ACTIONS, KIND_PLURALS } from './bulkActions.js';

const styles = StyleSheet.create({
  lastAction: { paddingHorizontal: SIZES.gutter, paddingTop: SIZES.gap },
  actions: { gap: 4 },
  action: { flexGrow: 1, paddingHorizontal: 7 },
});

function LastAction({ lastAction: { summary, undoChanges }, onUndone }) {
  const runCommand = useButtonCommand();

  async function undoAction() {
    if (!(await runCommand(undoCommand, { undoChanges, label: `Undo: ${summary}` }))) return;
    showToast('Undone');
    onUndone();
  }

  return (
    <View style={styles.lastAction}>
      <UndoRow onUndo={undoAction}>{summary}</UndoRow>
    </View>
  );
}

function ActionButtons({ kind, onPress }) {
  const actions = Object.entries(BULK_ACTIONS).filter(
    ([, { kinds }]) => kinds?.includes(kind) ?? true,
  );
  return (
    <Row wraps style={styles.actions}>
      {actions.map(([actionName, { label, feature }]) => (
        <Button
          key={actionName}
          label={label}
          variant="outline"
          feature={feature ?? (kind === 'bull' ? 'bulls' : undefined)}
          onPress={() => onPress(actionName)}
          style={styles.action}
        />
      ))}
    </Row>
  );
}

/** `filters` are those of the list that opened it. `BulkActionForm` returns here with `lastAction`. */
export function SelectAnimals({ route, navigation }) {
  const { kind, filters, lastAction } = route.params;
  const herd = useHerd();
  const [selection, setSelection] = useState({ ids: [] });
  // A completed action clears the selection, so that it is not applied twice by accident.
  const ids = selection.lastActionId === lastAction?.id ? selection.ids : [];
  const seasonLabel = filters?.season && formatSeason(filters.season, herd);

  function openAction(actionName) {
    if (ids.length === 0) showToast(`Select the ${KIND_PLURALS[kind]} first`, { type: 'warning' });
    else navigation.navigate('BulkActionForm', { actionName, kind, filters, ids });
  }

  return (
    <Screen
      title={['Select', seasonLabel, KIND_PLURALS[kind]].filter(Boolean).join(' ')}
      footer={<ActionButtons kind={kind} onPress={openAction} />}
    >
      {lastAction?.undoChanges ? (
        <LastAction
          lastAction={lastAction}
          onUndone={() => navigation.setParams({ lastAction: { id: lastAction.id } })}
        />
      ) : null}
      <View style={layoutStyles.fill}>
        <AnimalMultiSelect
          kind={kind}
          filters={{ ...filters, isPresent: true }}
          selectedIds={ids}
          onChange={(newIds) => setSelection({ ids: newIds, lastActionId: lastAction?.id })}
        />
      </View>
    </Screen>
  );
}
