import { useState } from 'react';
import { addDays, formatDay } from '../../herd/dates.js';
import { useServices } from '../../state/services.js';
import { useToday } from '../../state/today.js';
import { Segments } from '../Segments.js';
import { Field, useField } from './Field.js';

const PICK = 'pick';
const BLANK = 'blank';

/**
 * A calendar day: Today, Yesterday or the date picker. With `blankLabel` it offers that label, which
 * clears the day, in place of the two shortcuts. `startDay` is where an empty picker opens.
 */
export function DateField({ name, label, blankLabel, startDay, hint }) {
  const { DatePicker } = useServices();
  const field = useField({ name, label });
  const [isPicking, setIsPicking] = useState(false);
  const today = useToday();
  const shortcuts = blankLabel
    ? [{ value: BLANK, label: blankLabel }]
    : [
        { value: today, label: 'Today' },
        { value: addDays(today, -1), label: 'Yesterday' },
      ];
  const isPicked = Boolean(field.value) && !shortcuts.some(({ value }) => value === field.value);
  const pickOption = {
    value: PICK,
    label: isPicked ? formatDay(field.value) : 'Pick',
    icon: 'calendar',
  };

  function selectOption(value) {
    if (value === PICK) setIsPicking(true);
    else field.setValue(value === BLANK ? null : value);
  }

  function confirmDay(day) {
    setIsPicking(false);
    field.setValue(day);
  }

  return (
    <Field field={field} hint={hint}>
      <Segments
        label={field.label}
        options={[...shortcuts, pickOption]}
        value={isPicked ? PICK : field.value || BLANK}
        onChange={selectOption}
        isInvalid={Boolean(field.error)}
      />
      {isPicking ? (
        <DatePicker
          label={field.label}
          day={field.value || startDay || today}
          maxDay={field.description?.isPast ? today : undefined}
          onConfirm={confirmDay}
          onCancel={() => setIsPicking(false)}
        />
      ) : null}
    </Field>
  );
}
