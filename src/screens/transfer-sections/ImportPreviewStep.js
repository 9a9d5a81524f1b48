import { delay, xor } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { Button } from '../../components/Button.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Screen } from '../../components/Screen.js';
import { QueryContent } from '../../components/States.js';
import { Table } from '../../components/Table.js';
import { formatAnimalCount } from '../../herd/animalLists.js';
import { createId } from '../../herd/ids.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useCommand } from '../../state/useCommand.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { importRows } from '../../store/commands/imports.js';
import { getImportSnapshot } from '../../store/queries/imports.js';
import { planImport } from '../../transfer/import/importPlan.js';
import { buildPreviewTable } from '../../transfer/import/previewTable.js';
import { ImportRowsSheet } from './ImportRowCard.js';
import { ImportSummary } from './ImportSummary.js';

const ROWS_PER_PROGRESS_UPDATE = 500;

function PreviewBody({ plan, request, onChange }) {
  const table = useMemo(() => buildPreviewTable(plan), [plan]);
  const [openRowNumbers, setOpenRowNumbers] = useState(null);
  const openRow = useCallback((row) => setOpenRowNumbers(new Set([row.id])), []);

  function toggleRow(rowNumber) {
    onChange({
      ...request,
      excludedRowNumbers: xor(request.excludedRowNumbers ?? [], [rowNumber]),
    });
  }

  const header = (
    <ImportSummary
      plan={plan}
      request={request}
      onChange={onChange}
      onToggleRow={toggleRow}
      onShowRows={(rows) => setOpenRowNumbers(new Set(rows.map((row) => row.rowNumber)))}
    />
  );
  return (
    <>
      <Table
        label="Rows in the file"
        {...table}
        header={header}
        onRowPress={openRow}
        isVirtualized
      />
      {openRowNumbers ? (
        <ImportRowsSheet
          rows={plan.rows.filter((row) => openRowNumbers.has(row.rowNumber))}
          onToggleRow={toggleRow}
          onClose={() => setOpenRowNumbers(null)}
        />
      ) : null}
    </>
  );
}

function ImportButton({ request, preview, onImported }) {
  const rowCount = preview.plan.addedRows.length;
  const runCommand = useCommand();
  const [stagedRowCount, setStagedRowCount] = useState(0);

  async function showProgress(count) {
    if (count % ROWS_PER_PROGRESS_UPDATE !== 0 && count !== rowCount) return;
    setStagedRowCount(count);
    // Yields to the renderer.
    await delay(0);
  }

  const { runAction, isBusy } = useBusyAction(async () => {
    setStagedRowCount(0);
    const { result } = await runCommand(importRows, {
      ...request,
      preview,
      onProgress: showProgress,
    });
    onImported(result);
  });

  if (rowCount === 0 && !isBusy) return <Button label="Nothing to import" disabled />;
  return (
    <>
      {isBusy ? <ProgressBar label="Importing" value={stagedRowCount} total={rowCount} /> : null}
      <Button
        label={isBusy ? 'Importing' : `Import ${formatAnimalCount(rowCount, request.table)}`}
        icon="check"
        isBusy={isBusy}
        onPress={runAction}
      />
    </>
  );
}

export function ImportPreviewStep({ request, onChange, onImported }) {
  const { sheet, table, mapping } = request;
  const snapshotQuery = useHerdQuery(
    useCallback(
      (reader) => getImportSnapshot(reader, { sheet, table, mapping }),
      [sheet, table, mapping],
    ),
  );
  const snapshot = snapshotQuery.data;
  const plan = useMemo(
    () => snapshot && planImport(snapshot, request, createId),
    [snapshot, request],
  );
  const footer = plan && (
    <ImportButton
      request={request}
      preview={{ plan, writeCount: snapshot.writeCount }}
      onImported={onImported}
    />
  );
  return (
    <Screen title="Preview" footer={footer}>
      <QueryContent query={snapshotQuery}>
        {() => <PreviewBody plan={plan} request={request} onChange={onChange} />}
      </QueryContent>
    </Screen>
  );
}
