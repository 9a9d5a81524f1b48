import { Facts } from '../../components/Card.js';
import { AnimalField } from '../../components/fields/AnimalField.js';
import { FormScreen } from '../../components/Form.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { assignElectronicId } from '../../store/chute/animalCommands.js';

/** Gives an electronic id that a tag reader found to an animal that is already in the herd. */
export function ElectronicIdForm({ route }) {
  const { kind, electronicId } = route.params;
  const runCommand = useCommand();
  const state = useRecordForm({
    initialValues: {},
    onSave: ({ values }) => runCommand(assignElectronicId, { ...values, electronicId }),
  });
  return (
    <FormScreen title="Whose electronic ID?" state={state}>
      <Facts facts={{ 'Electronic ID': electronicId }} />
      <AnimalField opensWhenEmpty name="animalId" label="Animal" kind={kind} />
    </FormScreen>
  );
}
