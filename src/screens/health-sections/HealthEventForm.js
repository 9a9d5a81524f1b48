import { useWatch } from 'react-hook-form';
import { DeleteButton } from '../../components/DeleteButton.js';
import { AnimalField } from '../../components/fields/AnimalField.js';
import { toOptions } from '../../components/fields/ChoiceField.js';
import { DateField } from '../../components/fields/DateField.js';
import { Field, useField } from '../../components/fields/Field.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { FormLoader } from '../../components/FormLoader.js';
import { Segments } from '../../components/Segments.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { deleteHealthEvent, saveHealthEvent } from '../../store/commands/healthEvents.js';
import { getHealthEventFormValues } from '../../store/queries/healthEvents.js';
import { LastChange } from '../settings-sections/LastChange.js';
import { TreatmentFields } from './TreatmentFields.js';

function AnimalKindField() {
  const kindField = useField({ name: 'animalKind' });
  const animalField = useField({ name: 'animalId' });

  function selectKind(kind) {
    if (kind !== kindField.value) animalField.setValue(null);
    kindField.setValue(kind);
  }

  return (
    <Field field={kindField}>
      <Segments
        label={kindField.label}
        options={toOptions(kindField.description.choices)}
        value={kindField.value}
        onChange={selectKind}
      />
    </Field>
  );
}

function HealthEventFields({ title, event }) {
  const runCommand = useCommand();
  const state = useRecordForm({
    table: 'healthEvents',
    recordId: event.id,
    initialValues: event,
    onSave: (input) => runCommand(saveHealthEvent, input),
  });
  const animalKind = useWatch({ control: state.form.control, name: 'animalKind' });

  return (
    <FormScreen title={title} state={state}>
      {event.animalId ? null : <AnimalKindField />}
      <AnimalField name="animalId" kind={animalKind} />
      <DateField name="date" />
      <TreatmentFields />
      <TextField name="notes" />
      {state.isNew ? null : (
        <>
          <DeleteButton
            noun="health event"
            command={deleteHealthEvent}
            id={event.id}
            onDeleted={state.closeForm}
          />
          <LastChange recordId={event.id} replacesScreen />
        </>
      )}
    </FormScreen>
  );
}

export function HealthEventForm({ route }) {
  const { id, animalId, animalKind } = route.params ?? {};
  const title = id ? 'Edit health event' : 'Add health event';
  return (
    <FormLoader
      title={title}
      query={getHealthEventFormValues}
      parameters={{ id, animalId, animalKind }}
    >
      {(event) => <HealthEventFields title={title} event={event} />}
    </FormLoader>
  );
}
