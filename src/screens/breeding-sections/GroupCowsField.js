import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AnimalMultiSelect } from '../../components/AnimalMultiSelect.js';
import { Button } from '../../components/Button.js';
import { Field, useField } from '../../components/fields/Field.js';
import { PickerBox } from '../../components/fields/PickerBox.js';
import { Sheet } from '../../components/Sheet.js';
import { SIZES } from '../../components/theme.js';
import { useBottomClearance } from '../../components/useBottomClearance.js';
import { formatCount } from '../../herd/numbers.js';

const styles = StyleSheet.create({ done: { marginHorizontal: SIZES.gutter, marginTop: 8 } });

export function GroupCowsField() {
  const field = useField({ name: 'cowIds', label: 'Cows' });
  const [isPicking, setIsPicking] = useState(false);
  const marginBottom = useBottomClearance();
  const closePicker = () => setIsPicking(false);
  return (
    <Field field={field}>
      <PickerBox
        field={field}
        title={field.value.length > 0 ? formatCount(field.value.length, 'cow') : null}
        placeholder="Choose cows"
        onPress={() => setIsPicking(true)}
      />
      {isPicking ? (
        <Sheet isTall title={field.label} onClose={closePicker}>
          <AnimalMultiSelect kind="cow" selectedIds={field.value} onChange={field.setValue} />
          <Button
            label="Done"
            icon="check"
            onPress={closePicker}
            style={[styles.done, { marginBottom }]}
          />
        </Sheet>
      ) : null}
    </Field>
  );
}
