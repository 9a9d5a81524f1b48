import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { ChoiceField, toOptions } from '../../components/fields/ChoiceField.js';
import { DateField } from '../../components/fields/DateField.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { FormLoader } from '../../components/FormLoader.js';
import { STATUS_LABELS } from '../../herd/animals.js';
import { getToday } from '../../herd/dates.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { saveCalf } from '../../store/commands/calvings.js';
import { getRecord } from '../../store/queries/records.js';

const TITLE = 'Sold or died';
const STATUS_OPTIONS = toOptions(pick(STATUS_LABELS, ['alive', 'sold', 'died']));

function CalfStatusFields({ calf }) {
  const runCommand = useCommand();
  const state = useRecordForm({
    table: 'calves',
    recordId: calf.id,
    initialValues: {
      status: calf.status ?? 'alive',
      statusDate: calf.statusDate ?? getToday(),
      notes: calf.notes,
    },
    onSave: (input) => runCommand(saveCalf, input),
  });
  const status = useWatch({ control: state.form.control, name: 'status' });
  return (
    <FormScreen title={TITLE} state={state}>
      <ChoiceField name="status" options={STATUS_OPTIONS} />
      {status === 'alive' ? null : <DateField name="statusDate" label={`Date ${status}`} />}
      <TextField name="notes" />
    </FormScreen>
  );
}

export function CalfStatusForm({ route }) {
  return (
    <FormLoader title={TITLE} query={getRecord} parameters={{ id: route.params.id }}>
      {(calf) => <CalfStatusFields calf={calf} />}
    </FormLoader>
  );
}
