import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Field, useField } from '../../components/fields/Field.js';
import { PickerBox } from '../../components/fields/PickerBox.js';
import { TextField } from '../../components/fields/TextField.js';
import { NamePicker } from '../../components/NamePicker.js';
import { Text } from '../../components/Text.js';
import { normalizeTag } from '../../herd/tags.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { useHasFeature } from '../../state/useSession.js';
import { listHerdBreeds } from '../../store/queries/calves.js';
import { accessoryStyles } from './accessoryStyles.js';

const COMMON_BREEDS = [
  'Angus',
  'Beefmaster',
  'Black Baldy',
  'Brahman',
  'Brangus',
  'Braunvieh',
  'Charolais',
  'Crossbred',
  'Gelbvieh',
  'Hereford',
  'Limousin',
  'Longhorn',
  'Maine-Anjou',
  'Red Angus',
  'Salers',
  'Santa Gertrudis',
  'Shorthorn',
  'SimAngus',
  'Simmental',
  'Wagyu',
];

function BreedPicker({ onSelect, onClose }) {
  const query = useHerdQuery(listHerdBreeds);
  const breeds = uniqBy([...(query.data ?? []), ...COMMON_BREEDS], normalizeTag);
  return (
    <NamePicker
      title="Breed"
      searchLabel="Find or type a breed"
      query={{ ...query, data: breeds.map((label) => ({ id: label, label })) }}
      renderItem={({ label }) => (
        <Card onPress={() => onSelect(label)}>
          <Text variant="strong">{label}</Text>
        </Card>
      )}
      onSelectNewName={onSelect}
      onClose={onClose}
    />
  );
}

function PickedBreedField() {
  const field = useField({ name: 'breed' });
  const [isPicking, setIsPicking] = useState(false);

  function selectBreed(breed) {
    setIsPicking(false);
    field.setValue(breed);
  }

  return (
    <Field field={field}>
      <PickerBox
        field={field}
        title={field.value}
        placeholder="Choose a breed"
        onPress={() => setIsPicking(true)}
        onClear={() => selectBreed(null)}
      />
      {isPicking ? (
        <BreedPicker onSelect={selectBreed} onClose={() => setIsPicking(false)} />
      ) : null}
    </Field>
  );
}

/** A picker where the plan has one, and typed text otherwise. */
export function BreedField() {
  if (useHasFeature('calfBreed')) return <PickedBreedField />;
  const lockedPicker = (
    <Button
      label="Pick"
      accessibilityLabel="Pick a breed"
      variant="plain"
      feature="calfBreed"
      style={accessoryStyles.button}
    />
  );
  return <TextField name="breed" accessory={lockedPicker} />;
}
