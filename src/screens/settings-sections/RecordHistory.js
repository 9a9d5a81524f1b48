import { useFocusEffect } from '@react-navigation/native';
import { truncate } from 'es-toolkit/compat';
import { useCallback } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Column, layoutStyles } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState, LoadingState } from '../../components/States.js';
import { Heading, Text } from '../../components/Text.js';
import { getRecordType } from '../../herd/records.js';
import { showToast } from '../../state/dialogs.js';
import { useButtonCommand } from '../../state/useCommand.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { useServerData } from '../../state/useServerData.js';
import { useAccount, useHerd } from '../../state/useSession.js';
import { restoreRecord } from '../../store/commands/restoration.js';
import { getRecordHistory } from '../../store/queries/recordHistory.js';
import { describeAuthorship } from './LastChange.js';

const MAX_BUTTON_VALUE_LENGTH = 30;

/** Fetches the server's edits of a record, and again whenever the stored herd changes. */
function useServerEdits(recordId) {
  const { client, store } = useAccount();
  const herdId = useHerd().id;
  const { data, isLoading, error, reload } = useServerData(
    useCallback(
      () => client.callApi('getRecordHistory', { herdId, recordId }),
      [client, herdId, recordId],
    ),
  );
  useFocusEffect(useCallback(() => store.subscribe(reload), [store, reload]));
  return { edits: data?.edits ?? [], isLoading, error };
}

function FieldChange({ change, recordId, table }) {
  const { label, beforeText, afterText, isLost, earlierText, earlierValues } = change;
  const runCommand = useButtonCommand();
  const canEdit = useHerd().isOwner || table !== 'herds';
  const buttonLabel = `Put back ${truncate(earlierText, { length: MAX_BUTTON_VALUE_LENGTH })}`;

  async function restoreValue() {
    const outcome = await runCommand(restoreRecord, { id: recordId, values: earlierValues });
    if (outcome?.warnings.length === 0) showToast(`${label} was put back`);
  }

  return (
    <>
      <Text>
        <Text variant="strong">{label}:</Text>{' '}
        {isLost ? afterText : `${afterText} (was ${beforeText})`}
      </Text>
      {isLost ? <Notice>Not kept: a later change had already set it to {beforeText}</Notice> : null}
      {earlierValues && canEdit ? (
        <Button
          label={buttonLabel}
          accessibilityLabel={`${buttonLabel}: ${label}`}
          icon="undo"
          variant="outline"
          feature={getRecordType(table).feature}
          onPress={restoreValue}
        />
      ) : null}
    </>
  );
}

export function RecordHistory({ route }) {
  const { recordId } = route.params;
  const { userId } = useAccount().store;
  const { edits: serverEdits, isLoading, error } = useServerEdits(recordId);
  const query = useHerdQuery(getRecordHistory, { recordId, userId, serverEdits });
  const isComplete = !isLoading && !error && query.isCurrent;
  return (
    <Screen title="History">
      <List
        query={query}
        selectItems={(history) => history.entries}
        header={
          <Column>
            <Heading>{query.data?.title}</Heading>
            {error ? (
              <Notice icon="cloud-off-outline">
                Changes that have already synced are kept on the server. {error.message}
              </Notice>
            ) : null}
          </Column>
        }
        renderItem={(entry) => (
          <Card testID="history-entry" style={layoutStyles.column}>
            <Text variant="muted">Changed {describeAuthorship(entry)}</Text>
            {entry.changes.map((change) => (
              <FieldChange
                key={change.fieldName}
                change={change}
                recordId={recordId}
                table={query.data.table}
              />
            ))}
          </Card>
        )}
        empty={
          isComplete ? <EmptyState icon="history" title="No changes since it was entered" /> : null
        }
        ListFooterComponent={isLoading ? <LoadingState /> : null}
      />
    </Screen>
  );
}
