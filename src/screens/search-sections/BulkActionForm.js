import { FormScreen } from '../../components/Form.js';
import { getToday } from '../../herd/dates.js';
import { createId } from '../../herd/ids.js';
import { formatCount } from '../../herd/numbers.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { BULK_ACTIONS, KIND_PLURALS } from './bulkActions.js';

/** The values that one action shares across the selected animals. */
export function BulkActionForm({ route, navigation }) {
  const { actionName, kind, filters, ids } = route.params;
  const { label, command, Fields, getInitialValues } = BULK_ACTIONS[actionName];
  const runCommand = useCommand();
  const state = useRecordForm({
    table: actionName === 'treat' ? 'healthEvents' : KIND_PLURALS[kind],
    initialValues: getInitialValues(getToday()),
    onSave: ({ values }) => runCommand(command, { ids, values }),
    onSaved: ({ result, undoChanges }) => {
      const lastAction = { id: createId(), summary: result, undoChanges };
      navigation.popTo('SelectAnimals', { kind, filters, lastAction });
    },
  });
  return (
    <FormScreen
      title={`${label}: ${formatCount(ids.length, kind, KIND_PLURALS[kind])}`}
      state={state}
    >
      <Fields kind={kind} ids={ids} />
    </FormScreen>
  );
}
