import { DeleteButton } from '../../components/DeleteButton.js';
import { AnimalField } from '../../components/fields/AnimalField.js';
import { FormScreen } from '../../components/Form.js';
import { FormLoader } from '../../components/FormLoader.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { useHasFeature } from '../../state/useSession.js';
import { deleteBreeding, saveBreeding } from '../../store/commands/breedings.js';
import { getBreedingForm } from '../../store/queries/breedings.js';
import { LastChange } from '../settings-sections/LastChange.js';
import { GroupServiceFields } from './GroupServiceFields.js';
import { PregnancyCheckFields } from './PregnancyCheckFields.js';
import { ServiceFields } from './ServiceFields.js';

function BreedingFields({ title, breeding, group }) {
  const runCommand = useCommand();
  const hasGroups = useHasFeature('breedingGroups');
  const isLocked = Boolean(group) && !hasGroups;
  const state = useRecordForm({
    table: 'breedings',
    recordId: breeding.id,
    initialValues: breeding,
    onSave: (input) => runCommand(saveBreeding, input),
  });

  return (
    <FormScreen title={title} state={state}>
      {group ? (
        <GroupServiceFields breeding={breeding} group={group} isLocked={isLocked} />
      ) : (
        <>
          <AnimalField name="cowId" kind="cow" opensWhenEmpty />
          <ServiceFields onSubmit={state.submit} />
        </>
      )}
      <PregnancyCheckFields />
      {state.isNew || isLocked ? null : (
        <DeleteButton
          noun="breeding"
          command={deleteBreeding}
          id={breeding.id}
          onDeleted={state.closeForm}
        />
      )}
      {state.isNew ? null : <LastChange replacesScreen recordId={breeding.id} />}
    </FormScreen>
  );
}

export function BreedingForm({ route }) {
  const { id, cowId } = route.params ?? {};
  const title = id ? 'Edit breeding' : 'Add breeding';
  return (
    <FormLoader title={title} query={getBreedingForm} parameters={{ id, cowId }}>
      {({ values, group }) => <BreedingFields title={title} breeding={values} group={group} />}
    </FormLoader>
  );
}
