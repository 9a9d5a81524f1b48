import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Column, layoutStyles } from '../../components/Layout.js';
import { LinkRow } from '../../components/LinkRow.js';
import { List } from '../../components/List.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Heading, Text } from '../../components/Text.js';
import { formatDay, toLocalDay } from '../../herd/dates.js';
import { useFileSharing } from '../../state/useFileSharing.js';
import { useQueryRunner } from '../../state/useQueryRunner.js';
import { getCalvingData, getPocketList } from '../../store/queries/reports.js';
import { buildCalvingDataCsv } from '../../transfer/csvWriter.js';
import { buildPocketListDocument } from '../../transfer/htmlWriter.js';
import { useSavedFiles } from './useSavedFiles.js';

const styles = StyleSheet.create({ file: { gap: 0, paddingVertical: 10, paddingRight: 4 } });

function SavedFileCard({ file, onShare, onDelete }) {
  return (
    <Card style={[layoutStyles.row, styles.file]}>
      <View style={layoutStyles.fill}>
        <Text variant="strong">{file.name.replaceAll('_', ' ')}</Text>
        <Text variant="muted">{formatDay(toLocalDay(file.savedAt))}</Text>
      </View>
      <IconButton icon="export-variant" label={`Share ${file.name}`} onPress={onShare} />
      <IconButton icon="delete-outline" label={`Delete ${file.name}`} onPress={onDelete} />
    </Card>
  );
}

export function Exports() {
  const runQuery = useQueryRunner();
  const { exportFile, exportPdf, shareFile, isBusy } = useFileSharing();
  const { savedFiles, reloadFiles, deleteFile } = useSavedFiles();

  async function exportCalvingData() {
    await exportFile(async () => buildCalvingDataCsv(await runQuery(getCalvingData)));
    reloadFiles();
  }

  async function printPocketList() {
    await exportPdf(async () => buildPocketListDocument(await runQuery(getPocketList)));
    reloadFiles();
  }

  const header = (
    <Column>
      <LinkRow
        icon="file-delimited"
        label="Export calving data"
        detail="Every calf of every season, for a spreadsheet"
        feature="export"
        onPress={exportCalvingData}
      />
      <LinkRow
        icon="printer"
        label="Print pocket calving list"
        detail="The cows still to calve, with room to write"
        feature="export"
        onPress={printPocketList}
      />
      <Heading>Saved files</Heading>
      {isBusy ? (
        <Notice tone="info" icon="timer-sand">
          Making the file…
        </Notice>
      ) : null}
    </Column>
  );

  return (
    <Screen title="Exports">
      <List
        isRefreshable={false}
        query={{ data: savedFiles }}
        keyExtractor={(file) => file.name}
        header={header}
        renderItem={(file) => (
          <SavedFileCard
            file={file}
            onShare={() => shareFile(file)}
            onDelete={() => deleteFile(file)}
          />
        )}
        empty={
          <Text variant="muted">
            Whatever you export or print is kept here, so that you can share it again.
          </Text>
        }
      />
    </Screen>
  );
}
