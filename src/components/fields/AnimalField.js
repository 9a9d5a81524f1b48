import { useState } from 'react';
import { getTagLabel, STATUS_LABELS } from '../../herd/animals.js';
import { getAgeInYears } from '../../herd/dates.js';
import { formatCount } from '../../herd/numbers.js';
import { useToday } from '../../state/today.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { getAnimal } from '../../store/queries/animals.js';
import { AddCowButton } from '../AddCowButton.js';
import { WithdrawalWarning } from '../AnimalCard.js';
import { AnimalPicker } from '../AnimalPicker.js';
import { Field, useField } from './Field.js';
import { PickerBox } from './PickerBox.js';

function describeAnimal({ name, breed, birthDate, isPresent, status }, today) {
  const ageInYears = birthDate && getAgeInYears(birthDate, today);
  const age = ageInYears > 0 && formatCount(ageInYears, 'year');
  return [name, breed, age, !isPresent && STATUS_LABELS[status]].filter(Boolean).join(', ');
}

/**
 * The id of an animal of one `kind`. `opensWhenEmpty` saves a tap on a form's first field.
 * A cow that is not in the herd yet can be added from the picker, and
 * `renderFooter(search, closePicker)` adds further choices below its list.
 */
export function AnimalField({
  name,
  label,
  kind,
  placeholder,
  feature,
  isOptional,
  opensWhenEmpty,
  renderFooter,
}) {
  const field = useField({ name, label });
  const today = useToday();
  const [isPicking, setIsPicking] = useState(Boolean(opensWhenEmpty) && !field.value);
  const { data: animal } = useHerdQuery(getAnimal, { id: field.value });
  const closePicker = () => setIsPicking(false);

  function selectAnimal({ id }) {
    closePicker();
    field.setValue(id);
  }

  function renderPickerFooter(search) {
    return (
      <>
        {kind === 'cow' && search ? (
          <AddCowButton tag={search} closePicker={closePicker} onAdded={selectAnimal} />
        ) : null}
        {renderFooter?.(search, closePicker)}
      </>
    );
  }

  return (
    <Field field={field}>
      <PickerBox
        field={field}
        title={animal && getTagLabel(animal)}
        detail={animal && describeAnimal(animal, today)}
        placeholder={placeholder ?? `Choose a ${kind}`}
        feature={feature}
        onPress={() => setIsPicking(true)}
        onClear={isOptional ? () => field.setValue(null) : undefined}
      />
      <WithdrawalWarning withdrawalEnd={animal?.withdrawalEnd} />
      {isPicking ? (
        <AnimalPicker
          title={field.label}
          kind={kind}
          onSelect={selectAnimal}
          onClose={closePicker}
          renderFooter={renderPickerFooter}
        />
      ) : null}
    </Field>
  );
}
