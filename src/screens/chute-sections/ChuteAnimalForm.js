import { AnimalField } from '../../components/fields/AnimalField.js';
import { ChoiceField } from '../../components/fields/ChoiceField.js';
import { DateField } from '../../components/fields/DateField.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { useHerd } from '../../state/useSession.js';
import { SAVE_COMMANDS } from '../../store/chute/animalCommands.js';

/** Adds an unknown animal with only its required fields, while it stands in the chute. */
export function ChuteAnimalForm({ route }) {
  const { kind, values } = route.params;
  const { table, command } = SAVE_COMMANDS[kind];
  const runCommand = useCommand();
  const state = useRecordForm({
    table,
    initialValues: {
      breed: useHerd().defaultBreed,
      status: kind === 'calf' ? 'alive' : 'active',
      ...values,
    },
    onSave: (input) => runCommand(command, input),
  });
  return (
    <FormScreen title={`Add ${kind}`} state={state}>
      <TextField name="tag" autoFocus={!values.tag} />
      {values.electronicId ? <TextField name="electronicId" /> : null}
      {kind === 'calf' ? (
        <>
          <AnimalField name="damId" kind="cow" />
          <ChoiceField name="sex" />
          <DateField
            name="birthDate"
            hint="Your best estimate will do. You can correct it later."
          />
        </>
      ) : null}
    </FormScreen>
  );
}
