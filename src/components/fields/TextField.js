import { useContext } from 'react';
import { FormLayoutContext } from '../Form.js';
import { Input } from '../Input.js';
import { FIELD_KEYBOARDS } from '../keyboards.js';
import { Field, useField } from './Field.js';

/** Text, tags and numbers. `type` picks the keyboard, and defaults to the record description's. */
export function TextField({ name, label, type, hint, ...inputProps }) {
  const field = useField({ name, label });
  const { setFocusedField } = useContext(FormLayoutContext);
  return (
    <Field field={field} hint={hint}>
      <Input
        label={field.label}
        value={String(field.value ?? '')}
        onChangeText={field.setValue}
        onFocus={() => setFocusedField(name)}
        onBlur={() => setFocusedField(null)}
        isInvalid={Boolean(field.error)}
        {...FIELD_KEYBOARDS[type ?? field.description?.type]}
        {...inputProps}
      />
    </Field>
  );
}
