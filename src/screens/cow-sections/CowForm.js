import { pick } from 'es-toolkit';
import { DeleteButton } from '../../components/DeleteButton.js';
import { ChoiceField, toOptions } from '../../components/fields/ChoiceField.js';
import { DateField } from '../../components/fields/DateField.js';
import { SireField } from '../../components/fields/SireField.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { FormLoader } from '../../components/FormLoader.js';
import { STATUS_LABELS } from '../../herd/animals.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { deleteCow, saveCow } from '../../store/commands/cows.js';
import { getCowFormValues } from '../../store/queries/cows.js';

const STATUS_OPTIONS = toOptions(
  pick(STATUS_LABELS, ['active', 'open', 'pregnant', 'sold', 'dead', 'culled']),
);

function CowFields({ title, cow, navigation }) {
  const runCommand = useCommand();
  const state = useRecordForm({
    table: 'cows',
    recordId: cow.id,
    initialValues: cow,
    onSave: (input) => runCommand(saveCow, input),
  });

  function leaveDeletedCow() {
    state.finish();
    navigation.popToTop();
  }

  return (
    <FormScreen title={title} state={state}>
      <TextField name="tag" autoFocus={state.isNew} />
      <TextField name="name" />
      <TextField name="breed" />
      <DateField name="birthDate" blankLabel="Not known" />
      <SireField />
      <TextField name="damTag" />
      <ChoiceField name="status" options={STATUS_OPTIONS} isDropdown />
      <TextField name="notes" />
      {state.isNew ? null : (
        <DeleteButton
          noun={`cow ${cow.tag}`}
          command={deleteCow}
          id={cow.id}
          onDeleted={leaveDeletedCow}
        />
      )}
    </FormScreen>
  );
}

export function CowForm({ route, navigation }) {
  const id = route.params?.id;
  const title = id ? 'Edit cow' : 'Add cow';
  return (
    <FormLoader title={title} query={getCowFormValues} parameters={{ id }}>
      {(cow) => <CowFields title={title} cow={cow} navigation={navigation} />}
    </FormLoader>
  );
}
