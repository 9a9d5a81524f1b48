import { useWatch } from 'react-hook-form';
import { DeleteButton } from '../../components/DeleteButton.js';
import { ChoiceField } from '../../components/fields/ChoiceField.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { FormLoader } from '../../components/FormLoader.js';
import { LotCard } from '../../components/LotCard.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { adjustLot, deleteMovement } from '../../store/commands/lots.js';
import { getLotAdjustForm } from '../../store/queries/tank.js';

const COUNT_HINTS = {
  correction: 'How many are in the tank now',
  received: 'How many came in',
  used: 'How many were used. A breeding takes its own, so leave those out.',
  sold: 'How many were sold',
  discarded: 'How many were thrown out',
};

function LotAdjustFields({ title, lot, movementId, initialValues }) {
  const runCommand = useCommand();
  const state = useRecordForm({
    table: 'tankMovements',
    recordId: movementId,
    initialValues,
    // The delta depends on both values, and an edit passes only the changed ones.
    onSave: ({ id, values }) =>
      runCommand(adjustLot, { id, lotId: lot.id, values: { ...initialValues, ...values } }),
  });
  const reason = useWatch({ control: state.form.control, name: 'reason' });

  return (
    <FormScreen title={title} state={state}>
      <LotCard showsCanister lot={lot} />
      <ChoiceField name="reason" />
      <TextField name="count" label="Count" type="integer" hint={COUNT_HINTS[reason]} />
      {state.isNew ? null : (
        <DeleteButton
          noun="entry"
          command={deleteMovement}
          id={movementId}
          onDeleted={state.closeForm}
        />
      )}
    </FormScreen>
  );
}

export function LotAdjustForm({ route }) {
  const { lotId, id } = route.params;
  const title = id ? 'Edit entry' : 'Adjust count';
  return (
    <FormLoader title={title} query={getLotAdjustForm} parameters={{ lotId, id }}>
      {({ lot, values }) => (
        <LotAdjustFields title={title} lot={lot} movementId={id} initialValues={values} />
      )}
    </FormLoader>
  );
}
