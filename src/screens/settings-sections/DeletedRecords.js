import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card, Facts } from '../../components/Card.js';
import { layoutStyles } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { Heading, Text } from '../../components/Text.js';
import { getRecordType } from '../../herd/records.js';
import { confirmWithUser, showToast } from '../../state/dialogs.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useCommand } from '../../state/useCommand.js';
import { usePagedQuery } from '../../state/usePagedQuery.js';
import { useAccount } from '../../state/useSession.js';
import { restoreRecord } from '../../store/commands/restoration.js';
import { listDeletedRecords } from '../../store/queries/deletedRecords.js';
import { describeAuthorship } from './LastChange.js';

function DeletedRecord({ record: { id, table, title, facts, lastChange } }) {
  const navigation = useNavigation();
  const runCommand = useCommand();

  async function restoreWithValues(values) {
    const outcome = await runCommand(restoreRecord, { id, values });
    if (outcome?.warnings.length === 0) showToast(`${title} is back`);
  }

  async function offerRestoreWithoutLot(reason) {
    const isConfirmed = await confirmWithUser({
      title: reason,
      message: 'Correct the lot in the Semen Tank first, or restore the breeding without a lot.',
      confirmLabel: 'Restore without a lot',
    });
    if (isConfirmed) await restoreWithValues({ lotId: null });
  }

  const { runAction, isBusy } = useBusyAction(async () => {
    try {
      await restoreWithValues({});
    } catch (error) {
      const { tag: tagError, lotId: lotError } = error.fieldErrors ?? {};
      if (tagError) navigation.navigate('RestoreAnimalForm', { id, table, reason: tagError });
      else if (lotError) await offerRestoreWithoutLot(lotError);
      else throw error;
    }
  });

  return (
    <Card testID="deleted-record" style={layoutStyles.column}>
      <Heading>{title}</Heading>
      <Facts facts={facts} />
      {lastChange ? (
        <Text variant="muted">Last changed {describeAuthorship(lastChange)}</Text>
      ) : null}
      <Button
        label="Restore"
        accessibilityLabel={`Restore: ${title}`}
        icon="delete-restore"
        variant="outline"
        feature={getRecordType(table).feature}
        isBusy={isBusy}
        onPress={runAction}
      />
    </Card>
  );
}

export function DeletedRecords() {
  const { userId } = useAccount().store;
  const query = usePagedQuery(listDeletedRecords, { userId });
  return (
    <Screen title="Deleted records">
      <List
        query={query}
        renderItem={(record) => <DeletedRecord record={record} />}
        empty={
          <EmptyState
            icon="delete-restore"
            title="No deleted records"
            message="Whatever you or your crew delete waits here, and can be brought back."
          />
        }
      />
    </Screen>
  );
}
