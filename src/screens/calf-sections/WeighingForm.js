import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { DateField } from '../../components/fields/DateField.js';
import { useField } from '../../components/fields/Field.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { FormLoader } from '../../components/FormLoader.js';
import { getTagLabel } from '../../herd/animals.js';
import { formatDay } from '../../herd/dates.js';
import { describeWeighingAge, getSuggestedWeighingDay, WEIGHINGS } from '../../herd/weighings.js';
import { useToday } from '../../state/today.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { useHerd } from '../../state/useSession.js';
import { removeWeighing, saveWeighing } from '../../store/commands/calfEntries.js';
import { getRecord } from '../../store/queries/records.js';

function WeighingDateFields({ calf, weighing }) {
  const field = useField({ name: WEIGHINGS[weighing].dateField });
  const suggestedDay = getSuggestedWeighingDay(calf, weighing, useHerd());
  const today = useToday();
  const offersSuggestedDay =
    !calf[field.name] && suggestedDay < today && suggestedDay !== field.value;
  return (
    <>
      <DateField name={field.name} hint={describeWeighingAge(calf, weighing, field.value)} />
      {offersSuggestedDay ? (
        <Button
          label={`Use the suggested date, ${formatDay(suggestedDay)}`}
          variant="outline"
          onPress={() => field.setValue(suggestedDay)}
        />
      ) : null}
    </>
  );
}

function WeighingFields({ calf, weighing }) {
  const runCommand = useCommand();
  const { label, dateField, weightField } = WEIGHINGS[weighing];
  const today = useToday();
  // Fixed at mount, so that a save after midnight keeps the date that the form shows.
  const [dateValue] = useState({ [dateField]: calf[dateField] ?? today });
  const state = useRecordForm({
    table: 'calves',
    recordId: calf.id,
    initialValues: { ...dateValue, [weightField]: calf[weightField] },
    // A default date is not among the changed values, but must be saved with them.
    onSave: ({ id, values }) =>
      runCommand(saveWeighing, { id, weighing, values: { ...dateValue, ...values } }),
  });

  return (
    <FormScreen title={`${label}: ${getTagLabel(calf)}`} state={state}>
      <TextField name={weightField} autoFocus selectTextOnFocus />
      <WeighingDateFields calf={calf} weighing={weighing} />
      {calf[dateField] ? (
        <DeleteButton
          noun={`${weighing} weight`}
          message="Its date goes too. The calf stays."
          command={(context, { id }) => removeWeighing(context, { id, weighing })}
          id={calf.id}
          onDeleted={state.closeForm}
        />
      ) : null}
    </FormScreen>
  );
}

/** The route parameter `weighing` is a key of `WEIGHINGS`. */
export function WeighingForm({ route }) {
  const { id, weighing } = route.params;
  return (
    <FormLoader title={WEIGHINGS[weighing].label} query={getRecord} parameters={{ id }}>
      {(calf) => <WeighingFields calf={calf} weighing={weighing} />}
    </FormLoader>
  );
}
