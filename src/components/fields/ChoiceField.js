import { Dropdown } from '../Dropdown.js';
import { Segments } from '../Segments.js';
import { Field, useField } from './Field.js';

/** Converts a map of values to labels into `[{ value, label }]`. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

/**
 * One of a few `options`, which default to the record description's choices. It shows as one-tap
 * segments, or with `isDropdown` as a dropdown.
 */
export function ChoiceField({ name, label, options, isDropdown, hint }) {
  const field = useField({ name, label });
  const Control = isDropdown ? Dropdown : Segments;
  return (
    <Field field={field} hint={hint}>
      <Control
        label={field.label}
        options={options ?? toOptions(field.description.choices)}
        value={field.value}
        onChange={field.setValue}
        isInvalid={Boolean(field.error)}
      />
    </Field>
  );
}
