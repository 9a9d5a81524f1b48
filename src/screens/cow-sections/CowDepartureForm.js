import { pick } from 'es-toolkit';
import { ChoiceField, toOptions } from '../../components/fields/ChoiceField.js';
import { FormScreen } from '../../components/Form.js';
import { STATUS_LABELS } from '../../herd/animals.js';
import { getToday } from '../../herd/dates.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { saveCow } from '../../store/commands/cows.js';
import { DepartureFields } from '../search-sections/BulkActionFields.js';

const STATUS_OPTIONS = toOptions(pick(STATUS_LABELS, ['sold', 'culled', 'dead']));

export function CowDepartureForm({ route }) {
  const { id, tag } = route.params;
  const runCommand = useCommand();
  const state = useRecordForm({
    table: 'cows',
    initialValues: { status: 'sold', statusDate: getToday() },
    onSave: ({ values }) => runCommand(saveCow, { id, values }),
  });
  return (
    <FormScreen title={`Cow ${tag} left the herd`} state={state}>
      <ChoiceField name="status" options={STATUS_OPTIONS} />
      <DepartureFields kind="cow" />
    </FormScreen>
  );
}
