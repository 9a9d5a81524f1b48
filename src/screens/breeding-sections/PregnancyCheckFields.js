import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/fields/ChoiceField.js';
import { DateField } from '../../components/fields/DateField.js';
import { TextField } from '../../components/fields/TextField.js';
import { getVetEstimate } from '../../herd/breedings.js';
import { formatDay } from '../../herd/dates.js';
import { findFieldErrors, parseRecordInput } from '../../herd/validation.js';
import { useHerd } from '../../state/useSession.js';

function describeVetEstimate(values, settings) {
  const check = parseRecordInput('breedings', values);
  const isValid = !findFieldErrors('breedings', check, { isCreate: false }).daysPregnant;
  const vetEstimate = isValid && getVetEstimate(check, settings);
  return vetEstimate
    ? `Vet’s estimate: ${formatDay(vetEstimate)}`
    : 'Optional. It gives a closer calving date.';
}

export function PregnancyCheckFields() {
  const herd = useHerd();
  const [status, checkDate, daysPregnant] = useWatch({
    name: ['status', 'checkDate', 'daysPregnant'],
  });
  return (
    <>
      <ChoiceField name="status" />
      {status === 'pending' ? null : <DateField name="checkDate" />}
      {status === 'confirmed' ? (
        <TextField
          name="daysPregnant"
          hint={describeVetEstimate({ status, checkDate, daysPregnant }, herd)}
        />
      ) : null}
    </>
  );
}
