/** Reverts a command, given the `undoChanges` that it returned. */
export async function undoCommand(context, { undoChanges, label = 'Undo' }) {
  await context.loadRecords(undoChanges.map((change) => change.id));
  context.startAction(label);
  for (const { id, table, fields } of undoChanges) {
    // A record whose creation the server refused is already gone.
    if (context.herd.getRecord(id)) context.writeFields(table, id, fields);
  }
}
