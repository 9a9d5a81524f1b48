import { useContext } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getField } from '../../herd/records.js';
import { ErrorText } from '../ErrorText.js';
import { FormLayoutContext } from '../Form.js';
import { Text } from '../Text.js';

const UNIT_SUFFIXES = { weight: ' (lb)', money: ' ($)' };

const styles = StyleSheet.create({ field: { gap: 4 } });

/** Binds a control to the form value `name`. The label defaults to the record description's. */
export function useField({ name, label }) {
  const { table } = useContext(FormLayoutContext);
  const { clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name });
  const description = getField(table, name);

  function setValue(value) {
    field.onChange(value);
    if (fieldState.error) clearErrors(name);
  }

  return {
    name,
    description,
    label: label ?? description.label + (UNIT_SUFFIXES[description.type] ?? ''),
    value: field.value,
    setValue,
    error: fieldState.error?.message,
  };
}

/** The label above a control, and its error or `hint` below. `field` is from `useField`. */
export function Field({ field, hint, children }) {
  const { setFieldLayout } = useContext(FormLayoutContext);
  return (
    <View
      style={styles.field}
      onLayout={({ nativeEvent }) => setFieldLayout(field.name, nativeEvent.layout)}
    >
      <Text variant="strong">{field.label}</Text>
      {children}
      <ErrorText message={field.error} />
      {hint && !field.error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
