import { useState } from 'react';
import { getBullLabel, hasDeparted } from '../../herd/animals.js';
import { getYear } from '../../herd/dates.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { getRecord } from '../../store/queries/records.js';
import { listSireChoices } from '../../store/queries/sires.js';
import { StatusBadge } from '../Badge.js';
import { Card, CardTitle, Facts } from '../Card.js';
import { NamePicker } from '../NamePicker.js';
import { Text } from '../Text.js';
import { Field, useField } from './Field.js';
import { PickerBox } from './PickerBox.js';

function SireChoice({ choice: { label, bull }, onPress }) {
  return (
    <Card onPress={onPress}>
      <CardTitle title={label}>
        {bull && hasDeparted(bull) ? <StatusBadge status={bull.status} /> : null}
      </CardTitle>
      <Facts
        facts={{
          Tag: bull?.tag,
          Breed: bull?.breed,
          Born: bull?.birthDate && getYear(bull.birthDate),
        }}
      />
    </Card>
  );
}

function SirePicker({ title, onSelect, onClose }) {
  return (
    <NamePicker
      focusesSearch
      title={title}
      searchLabel="Find or type a name"
      query={useHerdQuery(listSireChoices)}
      getSearchText={({ label, bull }) => `${label} ${bull?.tag ?? ''}`}
      keyExtractor={(choice) => choice.sireId ?? choice.sireName}
      renderItem={(choice) => <SireChoice choice={choice} onPress={() => onSelect(choice)} />}
      empty={<Text variant="muted">Type the sire’s name above.</Text>}
      onSelectNewName={(sireName) => onSelect({ sireId: null, sireName })}
      onClose={onClose}
    />
  );
}

/** A bull from the herd's list, or a typed name. It sets two form values, one of them to null. */
export function SireField({ idName = 'sireId', textName = 'sireName', label, detail }) {
  const idField = useField({ name: idName, label });
  const textField = useField({ name: textName, label });
  const field = { ...textField, error: textField.error ?? idField.error };
  const [isPicking, setIsPicking] = useState(false);
  const { data: bull } = useHerdQuery(getRecord, { id: idField.value });

  function selectSire({ sireId, sireName }) {
    setIsPicking(false);
    idField.setValue(sireId);
    textField.setValue(sireName);
  }

  return (
    <Field field={field}>
      <PickerBox
        field={field}
        title={bull ? getBullLabel(bull) : textField.value}
        detail={detail}
        placeholder="Choose or type a name"
        onPress={() => setIsPicking(true)}
        onClear={() => selectSire({ sireId: null, sireName: null })}
      />
      {isPicking ? (
        <SirePicker title={field.label} onSelect={selectSire} onClose={() => setIsPicking(false)} />
      ) : null}
    </Field>
  );
}
