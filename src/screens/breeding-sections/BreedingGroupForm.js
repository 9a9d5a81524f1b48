import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { AnimalField } from '../../components/fields/AnimalField.js';
import { DateField } from '../../components/fields/DateField.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { FormLoader } from '../../components/FormLoader.js';
import { addDays } from '../../herd/dates.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { deleteBreedingGroup, saveBreedingGroup } from '../../store/commands/breedingGroups.js';
import { getBreedingGroupFormValues } from '../../store/queries/breedingGroups.js';
import { GroupCowsField } from './GroupCowsField.js';
import { ProjectionPanel } from './ProjectionPanel.js';

// Three heat cycles.
const USUAL_EXPOSURE_DAYS = 63;

function BreedingGroupFields({ title, group, navigation }) {
  const runCommand = useCommand();
  const [initialCowIds] = useState(group.cowIds);
  const state = useRecordForm({
    table: 'breedingGroups',
    recordId: group.id,
    initialValues: group,
    onSave: (input) => runCommand(saveBreedingGroup, { ...input, initialCowIds }),
  });
  const [start, end] = useWatch({ control: state.form.control, name: ['start', 'end'] });

  function renderAddBull(search, closePicker) {
    function openBullForm() {
      closePicker();
      navigation.push('BullForm');
    }
    return <Button label="Add bull" icon="plus" variant="outline" onPress={openBullForm} />;
  }

  return (
    <FormScreen title={title} state={state}>
      <TextField name="name" />
      <AnimalField name="bullId" kind="bull" renderFooter={renderAddBull} />
      <DateField name="start" />
      <DateField name="end" startDay={addDays(start, USUAL_EXPOSURE_DAYS)} />
      {end ? <ProjectionPanel method="natural" date={start} exposureEnd={end} /> : null}
      <GroupCowsField />
      {state.isNew ? null : (
        <DeleteButton
          noun="group"
          message="Its unchecked breedings are deleted with it. Those with a check or a calf stay."
          command={deleteBreedingGroup}
          id={group.id}
          onDeleted={() => state.closeForm(() => navigation.popTo('BreedingGroups'))}
        />
      )}
    </FormScreen>
  );
}

export function BreedingGroupForm({ route, navigation }) {
  const id = route.params?.id;
  const title = id ? 'Edit breeding group' : 'Add breeding group';
  return (
    <FormLoader title={title} query={getBreedingGroupFormValues} parameters={{ id }}>
      {(group) => <BreedingGroupFields title={title} group={group} navigation={navigation} />}
    </FormLoader>
  );
}
