import { useMemo } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Dropdown } from '../../components/Dropdown.js';
import { ErrorText } from '../../components/ErrorText.js';
import { Column } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { Text } from '../../components/Text.js';
import { formatCount } from '../../herd/numbers.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useQueryRunner } from '../../state/useQueryRunner.js';
import { getInitialMapping } from '../../store/queries/imports.js';
import { IMPORT_TABLES } from '../../transfer/import/importFields.js';
import { assignColumn, findMappingError, listSampleValues } from '../../transfer/import/mapping.js';
import { abbreviateCell } from '../../transfer/import/rowDraft.js';

const SAMPLE_COUNT = 3;
const TABLE_OPTIONS = Object.entries(IMPORT_TABLES).map(([value, { label }]) => ({ value, label }));

function listFieldOptions(table) {
  const options = IMPORT_TABLES[table].fields.map(({ name, label }) => ({ value: name, label }));
  return [{ value: null, label: 'Do not import' }, ...options];
}

function ColumnCard({ column, ...dropdownProps }) {
  return (
    <Card>
      <Text variant="strong" numberOfLines={2}>
        {column.label}
      </Text>
      <Text variant="muted" numberOfLines={2}>
        {listSampleValues(column, SAMPLE_COUNT).map(abbreviateCell).join('  ·  ') || 'No values'}
      </Text>
      <Dropdown label={column.label} {...dropdownProps} />
    </Card>
  );
}

export function ImportMappingStep({ request, onChange, onContinue }) {
  const { fileName, sheet, table, mapping } = request;
  const runQuery = useQueryRunner();
  const fieldOptions = useMemo(() => listFieldOptions(table), [table]);
  const mappingError = findMappingError(table, mapping);
  const columns = sheet.columns.filter((column) => column.values.length > 0);

  // Each change drops the answers given in the preview, which belonged to the previous mapping.
  function selectField(columnIndex, fieldName) {
    onChange({ fileName, sheet, table, mapping: assignColumn(mapping, columnIndex, fieldName) });
  }

  const { runAction: selectTable } = useBusyAction(async (selectedTable) => {
    const parameters = { sheet, table: selectedTable };
    onChange({ fileName, sheet, ...(await runQuery(getInitialMapping, parameters)) });
  });

  const header = (
    <Column>
      <Text>
        <Text variant="strong">{fileName}</Text> has {formatCount(sheet.rows.length, 'row')} of:
      </Text>
      <Segments label="Import as" options={TABLE_OPTIONS} value={table} onChange={selectTable} />
      <Text variant="muted">Check what each column holds.</Text>
    </Column>
  );
  const footer = (
    <>
      <ErrorText message={mappingError} />
      <Button
        label="Preview"
        icon="arrow-right"
        disabled={Boolean(mappingError)}
        onPress={onContinue}
      />
    </>
  );

  return (
    <Screen title="Match columns" footer={footer}>
      <List
        query={{ data: columns }}
        keyExtractor={(column) => String(column.index)}
        renderItem={(column) => (
          <ColumnCard
            column={column}
            options={fieldOptions}
            value={mapping[column.index]}
            onChange={(fieldName) => selectField(column.index, fieldName)}
          />
        )}
        header={header}
        isRefreshable={false}
      />
    </Screen>
  );
}
