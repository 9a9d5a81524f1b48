import { useWatch } from 'react-hook-form';
import { DeleteButton } from '../../components/DeleteButton.js';
import { ChoiceField } from '../../components/fields/ChoiceField.js';
import { DateField } from '../../components/fields/DateField.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { FormLoader } from '../../components/FormLoader.js';
import { hasDeparted } from '../../herd/animals.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { deleteBull, saveBull } from '../../store/commands/bulls.js';
import { getBullFormValues } from '../../store/queries/bulls.js';
import { PastureField } from '../cow-sections/PastureField.js';

function BullFields({ title, bull, sireName, navigation }) {
  const runCommand = useCommand();
  const state = useRecordForm({
    table: 'bulls',
    recordId: bull.id,
    initialValues: bull,
    onSave: (input) => runCommand(saveBull, { ...input, sireName }),
  });
  const status = useWatch({ control: state.form.control, name: 'status' });

  return (
    <FormScreen title={title} state={state}>
      <TextField name="tag" autoFocus={state.isNew} hint="For an AI sire, use his stud code." />
      <TextField name="regNumber" />
      <TextField name="name" />
      <TextField name="breed" />
      <DateField name="birthDate" blankLabel="Not known" />
      <ChoiceField name="status" />
      {hasDeparted({ status }) ? <DateField name="statusDate" label="Date he left" /> : null}
      <TextField name="electronicId" />
      <PastureField />
      <TextField name="notes" />
      {state.isNew ? null : (
        <DeleteButton
          noun={`bull ${bull.tag}`}
          command={deleteBull}
          id={bull.id}
          // Closes this form and the bull's page below it.
          onDeleted={() => state.closeForm(() => navigation.pop(2))}
        />
      )}
    </FormScreen>
  );
}

/** `sireName` is a typed sire name whose records are linked to the new bull. */
export function BullForm({ route, navigation }) {
  const { id, sireName } = route.params ?? {};
  const title = id ? 'Edit bull' : 'Add bull';
  return (
    <FormLoader title={title} query={getBullFormValues} parameters={{ id, sireName }}>
      {(bull) => (
        <BullFields title={title} bull={bull} sireName={sireName} navigation={navigation} />
      )}
    </FormLoader>
  );
}
