import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BarChart } from '../../components/BarChart.js';
import { ExplanationSheet } from '../../components/ExplanationSheet.js';
import { Segments } from '../../components/Segments.js';
import { Table } from '../../components/Table.js';
import { Text } from '../../components/Text.js';
import { openAnimal } from '../animalRoutes.js';
import { EmptyReport } from './EmptyReport.js';
import { ReportActions } from './ReportActions.js';
import { ReportFigures } from './ReportFigures.js';

export function ReportBody({ report, onFiltersChange }) {
  const navigation = useNavigation();
  const [tableTitle, setTableTitle] = useState(null);
  const [sort, setSort] = useState(null);
  const [explainedCell, setExplainedCell] = useState(null);
  const { tables, chart } = report;
  const table = tables.find(({ title }) => title === tableTitle) ?? tables[0];
  const [firstRow] = table.rows;

  function selectTable(title) {
    setTableTitle(title);
    setSort(null);
  }

  const openRow = useCallback(
    ({ animal, sireKey }) =>
      animal ? openAnimal(navigation, animal) : onFiltersChange({ sireKey }),
    [navigation, onFiltersChange],
  );
  const explainCell = useCallback(
    (row, column) => setExplainedCell({ animalId: row.animal.id, figure: column.figure }),
    [],
  );

  const header = (
    <>
      <ReportFigures figures={report.figures} />
      {report.notes.length > 0 ? <Text variant="caption">{report.notes.join(' ')}</Text> : null}
      {chart ? <BarChart {...chart} /> : null}
      {firstRow ? (
        <ReportActions report={report} table={table} sort={sort} />
      ) : (
        <EmptyReport report={report} />
      )}
      {tables.length > 1 ? (
        <Segments
          label="Table"
          options={tables.map(({ title }) => ({ value: title, label: title }))}
          value={table.title}
          onChange={selectTable}
        />
      ) : null}
      {table.caption ? <Text variant="caption">{table.caption}</Text> : null}
    </>
  );

  return (
    <>
      <Table
        isVirtualized
        label={`${report.title} report`}
        header={header}
        columns={table.columns}
        rows={table.rows}
        totals={table.totals}
        sort={sort}
        onSortChange={setSort}
        onRowPress={firstRow?.animal || firstRow?.sireKey ? openRow : undefined}
        onCellPress={explainCell}
      />
      {explainedCell ? (
        <ExplanationSheet {...explainedCell} onClose={() => setExplainedCell(null)} />
      ) : null}
    </>
  );
}
