import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { ChoiceField, toOptions } from '../../components/fields/ChoiceField.js';
import { DateField } from '../../components/fields/DateField.js';
import { SireField } from '../../components/fields/SireField.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { FormLoader } from '../../components/FormLoader.js';
import { Notice } from '../../components/Notice.js';
import { hasDeparted, STATUS_LABELS } from '../../herd/animals.js';
import { goBackWhenLoaded } from '../../state/screenQueries.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { deleteCow, saveCow } from '../../store/commands/cows.js';
import { getCowFormValues } from '../../store/queries/cows.js';
import { PastureField } from './PastureField.js';

const STATUS_OPTIONS = toOptions(
  pick(STATUS_LABELS, ['active', 'open', 'pregnant', 'sold', 'dead', 'culled']),
);

function DepartureFields() {
  const status = useWatch({ name: 'status' });
  if (!hasDeparted({ status })) return null;
  return (
    <>
      <DateField name="statusDate" />
      <TextField name="statusReason" autoCapitalize="sentences" />
    </>
  );
}

function CowFields({ title, cow, savedTag, navigation }) {
  const runCommand = useCommand();
  const state = useRecordForm({
    table: 'cows',
    recordId: cow.id,
    initialValues: cow,
    onSave: (input) => runCommand(saveCow, input),
    onSaved: (outcome, { addsAnother } = {}) => {
      if (addsAnother) navigation.replace('CowForm', { savedTag: outcome.result.tag });
      else goBackWhenLoaded(navigation, outcome);
    },
  });
  const nextCowButton = (
    <Button
      label="Another"
      accessibilityLabel="Save and add another"
      icon="plus"
      variant="outline"
      onPress={() => state.submit({ addsAnother: true })}
    />
  );

  return (
    <FormScreen title={title} state={state} secondaryAction={state.isNew ? nextCowButton : null}>
      {savedTag ? (
        <Notice tone="success" icon="check-circle">
          Cow {savedTag} is saved.
        </Notice>
      ) : null}
      <TextField name="tag" autoFocus={state.isNew} />
      <TextField name="name" />
      <TextField name="breed" />
      <DateField name="birthDate" blankLabel="Not known" />
      <SireField />
      <TextField name="damTag" />
      <ChoiceField name="status" options={STATUS_OPTIONS} isDropdown />
      <DepartureFields />
      <PastureField />
      <TextField name="electronicId" />
      <TextField name="notes" />
      {state.isNew ? null : (
        <DeleteButton
          noun={`cow ${cow.tag}`}
          command={deleteCow}
          id={cow.id}
          onDeleted={() => state.closeForm(navigation.popToTop)}
        />
      )}
    </FormScreen>
  );
}

export function CowForm({ route, navigation }) {
  const { id, savedTag } = route.params ?? {};
  const title = id ? 'Edit cow' : 'Add cow';
  return (
    <FormLoader title={title} query={getCowFormValues} parameters={{ id }}>
      {(cow) => <CowFields title={title} cow={cow} savedTag={savedTag} navigation={navigation} />}
    </FormLoader>
  );
}
