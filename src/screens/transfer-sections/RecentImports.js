import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { layoutStyles } from '../../components/Layout.js';
import { Heading, Text } from '../../components/Text.js';
import { formatDay } from '../../herd/dates.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { listRecentImports } from '../../store/queries/imports.js';
import { UndoImportButton } from './UndoImportButton.js';

export function RecentImports() {
  const { data: entries = [] } = useHerdQuery(listRecentImports);
  if (entries.length === 0) return null;
  return (
    <>
      <Heading>Recent imports</Heading>
      {entries.map((entry) => (
        <Card key={entry.id} style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <Text variant="strong">{entry.summary}</Text>
            <Text variant="muted">{entry.fileName}</Text>
            <Text variant="muted">{formatDay(entry.day)}</Text>
          </View>
          <UndoImportButton entry={entry} />
        </Card>
      ))}
    </>
  );
}
