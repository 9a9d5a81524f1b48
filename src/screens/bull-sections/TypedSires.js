import { useState } from 'react';
import { AnimalPicker } from '../../components/AnimalPicker.js';
import { Button } from '../../components/Button.js';
import { LinkRow } from '../../components/LinkRow.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { formatCount } from '../../herd/numbers.js';
import { useUndoableCommand } from '../../state/useUndoableCommand.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { linkSireName } from '../../store/commands/bulls.js';
import { listTypedSires } from '../../store/queries/bulls.js';

export function TypedSires({ navigation }) {
  const query = useHerdQuery(listTypedSires);
  const runCommand = useUndoableCommand();
  const [sireName, setSireName] = useState(null);

  function linkToBull(bull) {
    setSireName(null);
    runCommand(
      linkSireName,
      { sireName, bullId: bull.id },
      `“${sireName}” is now bull ${bull.tag}`,
    );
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
