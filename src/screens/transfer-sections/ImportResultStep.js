import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Column, layoutStyles, Row } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { Heading, Text } from '../../components/Text.js';
import { useColors } from '../../components/theme.js';
import { formatCount } from '../../herd/numbers.js';
import { openTab } from '../tabRoutes.js';
import { ImportRowList } from './ImportRowCard.js';
import { UndoImportButton } from './UndoImportButton.js';

/** `result` is what `importRows` returned. */
export function ImportResultStep({ result: { plan, historyEntry }, onRestart }) {
  const navigation = useNavigation();
  const { tones } = useColors();
  const { addedRows, skippedRows } = plan;

  function openCowRanking() {
    openTab(navigation, 'Reports', { type: 'cow-ranking' });
  }

  const header = (
    <Column>
      <Card style={layoutStyles.column}>
        <Row>
          <Icon name="check-circle" size={32} color={tones.success.text} />
          <Text role="alert" variant="tag" style={layoutStyles.fill}>
            {historyEntry?.summary ?? 'Nothing'} added
          </Text>
        </Row>
        {addedRows.some(({ record }) => record.weanWeight) ? (
          <Button
            label="See your cows ranked"
            icon="podium"
            variant="outline"
            onPress={openCowRanking}
          />
        ) : null}
        <Button
          label="Import another file"
          icon="file-delimited"
          variant="outline"
          onPress={onRestart}
        />
        {historyEntry ? <UndoImportButton entry={historyEntry} onUndone={onRestart} /> : null}
      </Card>
      {skippedRows.length > 0 ? (
        <Heading>{formatCount(skippedRows.length, 'row')} skipped</Heading>
      ) : null}
    </Column>
  );

  return (
    <Screen
      title="Import finished"
      footer={<Button label="Done" icon="check" onPress={navigation.goBack} />}
    >
      <ImportRowList rows={skippedRows} header={header} />
    </Screen>
  );
}
