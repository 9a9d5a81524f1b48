import { Checkbox } from '../Checkbox.js';
import { useField } from './Field.js';

export function CheckboxField({ name, label, feature }) {
  const field = useField({ name, label });
  return (
    <Checkbox
      label={field.label}
      isChecked={Boolean(field.value)}
      onChange={field.setValue}
      feature={feature}
    />
  );
}
