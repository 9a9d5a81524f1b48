import { useWatch } from 'react-hook-form';
import { DeleteButton } from '../../components/DeleteButton.js';
import { ChoiceField } from '../../components/fields/ChoiceField.js';
import { SireField } from '../../components/fields/SireField.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { FormLoader } from '../../components/FormLoader.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { deleteLot, saveLot } from '../../store/commands/lots.js';
import { getLotFormValues } from '../../store/queries/tank.js';

function LotFields({ title, lot, navigation }) {
  const runCommand = useCommand();
  const state = useRecordForm({
    table: 'semenLots',
    recordId: lot.id,
    initialValues: lot,
    onSave: (input) => runCommand(saveLot, input),
  });
  const kind = useWatch({ control: state.form.control, name: 'kind' });

  return (
    <FormScreen title={title} state={state}>
      <SireField idName="bullId" textName="bullLabel" />
      <ChoiceField name="kind" />
      {kind === 'embryo' ? <TextField name="donorTag" /> : null}
      <TextField name="canister" />
      <TextField name="goblet" />
      {state.isNew ? <TextField name="count" label="Count" type="integer" /> : null}
      <TextField name="unitCost" />
      {state.isNew ? null : (
        <DeleteButton
          noun={`lot ${lot.bullLabel}`}
          command={deleteLot}
          id={lot.id}
          onDeleted={() => state.closeForm(navigation.popToTop)}
        />
      )}
    </FormScreen>
  );
}

export function LotForm({ route, navigation }) {
  const id = route.params?.id;
  const title = id ? 'Edit lot' : 'Add lot';
  return (
    <FormLoader title={title} query={getLotFormValues} parameters={{ id }}>
      {(lot) => <LotFields title={title} lot={lot} navigation={navigation} />}
    </FormLoader>
  );
}
