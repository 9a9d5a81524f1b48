import { pick } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { CheckboxField } from '../../components/fields/CheckboxField.js';
import { ChoiceField } from '../../components/fields/ChoiceField.js';
import { DateField } from '../../components/fields/DateField.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { FormLoader } from '../../components/FormLoader.js';
import { EASE_LABELS } from '../../herd/records.js';
import { goBackWhenLoaded } from '../../state/screenQueries.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { saveCalving } from '../../store/commands/calfEntries.js';
import { getCalvingFormValues } from '../../store/queries/calvingSuggestions.js';
import { PastureField } from '../cow-sections/PastureField.js';
import { BreedField } from './BreedField.js';
import { CalfSireField, DamFields, RecipientField } from './ParentFields.js';
import { CalfTagField, PromotionFields } from './TagFields.js';
import { useCalvingSuggestions } from './useCalvingSuggestions.js';

const EASE_OPTIONS = Object.keys(EASE_LABELS).map((label) => ({ value: Number(label), label }));

function EaseField() {
  const easeScore = useWatch({ name: 'easeScore' });
  const label = easeScore ? `Calving ease: ${EASE_LABELS[easeScore]}` : undefined;
  return <ChoiceField name="easeScore" label={label} options={EASE_OPTIONS} />;
}

/** With `focusesAfterSex`, choosing the sex moves the focus here, which saves a tap. */
function BirthWeightField({ form, focusesAfterSex }) {
  const inputRef = useRef(null);
  useEffect(() => {
    if (!focusesAfterSex) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback: ({ name, type, values }) => {
        if (type === 'change' && name === 'sex' && !values.birthWeight) inputRef.current.focus();
      },
    });
  }, [form, focusesAfterSex]);
  return <TextField name="birthWeight" ref={inputRef} />;
}

function CalvingFields({ title, calf, breedingId, navigation }) {
  const runCommand = useCommand();
  const state = useRecordForm({
    table: 'calves',
    recordId: calf.id,
    initialValues: calf,
    onSave: async ({ id, values }) =>
      runCommand(saveCalving, {
        id,
        breedingId,
        values: calf.id ? values : await getSettledValues(),
      }),
    onSaved: (outcome, { addsTwin } = {}) => {
      if (calf.id) goBackWhenLoaded(navigation, outcome);
      else if (addsTwin) navigation.replace('CalvingForm', { twinOfId: outcome.result.id });
      else navigation.replace('CalfDetail', { id: outcome.result.id });
    },
  });
  const { breeding, getSettledValues } = useCalvingSuggestions(state, breedingId);
  const twinButton = (
    <Button
      label="Twin"
      accessibilityLabel="Save and add a twin"
      icon="plus"
      variant="outline"
      onPress={() => state.submit({ addsTwin: true })}
    />
  );
  return (
    <FormScreen title={title} state={state} secondaryAction={state.isNew ? twinButton : null}>
      <DamFields />
      <CalfTagField />
      <DateField name="birthDate" />
      <ChoiceField name="sex" />
      <BirthWeightField form={state.form} focusesAfterSex={calf.weighsAtBirth} />
      <EaseField />
      <CheckboxField name="isStillborn" label="Stillborn" />
      <CalfSireField breeding={breeding} />
      <RecipientField />
      <BreedField />
      <PromotionFields />
      {calf.weanDate ? <PastureField /> : null}
      <TextField name="electronicId" />
      <TextField name="notes" />
    </FormScreen>
  );
}

function getTitle({ id, twinOfId }) {
  if (id) return 'Edit calving';
  return twinOfId ? 'Add twin' : 'Add calving';
}

/** Route parameters: `id` to edit a calf, or `damId`, `breedingId` or `twinOfId` to prefill one. */
export function CalvingForm({ route, navigation }) {
  const parameters = pick(route.params ?? {}, ['id', 'damId', 'breedingId', 'twinOfId']);
  const title = getTitle(parameters);
  return (
    <FormLoader title={title} query={getCalvingFormValues} parameters={parameters}>
      {(calf) => (
        <CalvingFields
          title={title}
          calf={calf}
          breedingId={parameters.breedingId}
          navigation={navigation}
        />
      )}
    </FormLoader>
  );
}
