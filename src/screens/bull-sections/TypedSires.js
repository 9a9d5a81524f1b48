import { useState } from 'react';
import { AnimalPicker } from '../../components/AnimalPicker.js';
import { Button } from '../../components/Button.js';
import { LinkRow } from '../../components/LinkRow.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { formatCount } from '../../herd/numbers.js';
import { showToast } from '../../state/dialogs.js';
import { useButtonCommand } from '../../state/useCommand.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { linkSireName } from '../../store/commands/bulls.js';
import { undoCommand } from '../../store/commands/undo.js';
import { listTypedSires } from '../../store/queries/bulls.js';

export function TypedSires({ navigation }) {
  const query = useHerdQuery(listTypedSires);
  const runCommand = useButtonCommand();
  const [sireName, setSireName] = useState(null);

  async function linkToBull(bull) {
    setSireName(null);
    const outcome = await runCommand(linkSireName, { sireName, bullId: bull.id });
    if (!outcome) return;
    showToast(`Linked ${formatCount(outcome.result, 'record')} to bull ${bull.tag}`, {
      onUndo: () => runCommand(undoCommand, { undoChanges: outcome.undoChanges }),
    });
  }

  function addBull() {
    setSireName(null);
    navigation.navigate('BullForm', { sireName });
  }

  return (
    <Screen title="Typed sire names">
      <List
        query={query}
        header={
          <Text variant="muted">
            Choose a name, then its bull. Every cow, calf, breeding and lot with that name becomes
            his.
          </Text>
        }
        renderItem={({ name, recordCount }) => (
          <LinkRow
            icon="link-variant"
            label={name}
            detail={formatCount(recordCount, 'record')}
            feature="bulls"
            onPress={() => setSireName(name)}
          />
        )}
        empty={<EmptyState icon="check-circle" title="Every sire is linked to a bull" />}
      />
      {sireName ? (
        <AnimalPicker
          title={`Which bull is “${sireName}”?`}
          kind="bull"
          onSelect={linkToBull}
          onClose={() => setSireName(null)}
          renderFooter={() => (
            <Button label="Add him as a new bull" icon="plus" variant="outline" onPress={addBull} />
          )}
        />
      ) : null}
    </Screen>
  );
}
