import { Badge } from '../../components/Badge.js';
import { Card, CardTitle } from '../../components/Card.js';
import { Checkbox } from '../../components/Checkbox.js';
import { List } from '../../components/List.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { describeOutcome, summarizeRow } from '../../transfer/import/previewTable.js';

/** One row of `planImport` with its messages. `onToggle(rowNumber)` offers to leave it out. */
export function ImportRowCard({ row, onToggle }) {
  const { rowNumber, outcome, messages } = row;
  return (
    <Card testID={`import-row-${rowNumber}`}>
      <CardTitle title={`Row ${rowNumber}`} subtitle={summarizeRow(row)}>
        <Badge {...describeOutcome(row)} />
      </CardTitle>
      {messages.map((message, index) => (
        <Text key={index}>{message}</Text>
      ))}
      {onToggle && outcome !== 'skipped' ? (
        <Checkbox
          label={`Leave row ${rowNumber} out`}
          isChecked={outcome === 'excluded'}
          onChange={() => onToggle(rowNumber)}
        />
      ) : null}
    </Card>
  );
}

export function ImportRowList({ rows, onToggleRow, header }) {
  return (
    <List
      query={{ data: rows }}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={(row) => <ImportRowCard row={row} onToggle={onToggleRow} />}
      header={header}
      isRefreshable={false}
      tabIndex={0}
    />
  );
}

export function ImportRowsSheet({ rows, onToggleRow, onClose }) {
  const isSingleRow = rows.length === 1;
  return (
    <Sheet
      title={isSingleRow ? 'This row' : 'Rows with problems'}
      isTall={!isSingleRow}
      onClose={onClose}
    >
      <ImportRowList rows={rows} onToggleRow={onToggleRow} />
    </Sheet>
  );
}
