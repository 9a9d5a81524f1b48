import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card, Facts } from '../../components/Card.js';
import { layoutStyles } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { Heading, Text } from '../../components/Text.js';
import { useServices } from '../../state/services.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useQueryRunner } from '../../state/useQueryRunner.js';
import { getInitialMapping } from '../../store/queries/imports.js';
import { checkFileSize, ImportFileError } from '../../transfer/import/fileLimits.js';
import { readSheet } from '../../transfer/import/sheet.js';
import { RecentImports } from './RecentImports.js';

export function ImportFileStep({ expectedTable, onFileRead }) {
  const { files } = useServices();
  const runQuery = useQueryRunner();
  const [refusal, setRefusal] = useState(null);

  const { runAction: chooseFile, isBusy } = useBusyAction(async () => {
    const file = await files.pickFile();
    if (!file) return;
    try {
      checkFileSize(file.size);
      const sheet = readSheet(await file.readBytes());
      const initialMapping = await runQuery(getInitialMapping, {
        sheet,
        expectedTable,
      });
      onFileRead({ fileName: file.name, sheet, ...initialMapping });
    } catch (error) {
      if (!(error instanceof ImportFileError)) throw error;
      setRefusal(error.message);
    }
  });

  const footer = (
    <>
      {refusal ? (
        <View role="alert">
          <Notice tone="danger">{refusal}</Notice>
        </View>
      ) : null}
      <Button
        label="Choose a CSV file"
        icon="file-delimited"
        feature="import"
        isBusy={isBusy}
        onPress={chooseFile}
      />
    </>
  );

  return (
    <Screen title="Import" footer={footer}>
      <ScrollBody>
        <RecentImports />
        <Heading>Bring in your spreadsheet</Heading>
        <Card style={layoutStyles.column}>
          <Text>
            Save it as CSV, with one animal in each row and your own headings. You see every row
            before anything is added.
          </Text>
          <Facts
            facts={{
              'Cows and bulls': 'need a tag.',
              Calves: 'need a dam, a birth date and a sex. Weights come in too.',
            }}
          />
          <Text variant="muted">
            With several files, import bulls, then cows, then calves, so that each finds its
            parents. Up to 5,000 rows in a file.
          </Text>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
