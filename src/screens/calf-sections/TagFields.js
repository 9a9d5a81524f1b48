import { useWatch } from 'react-hook-form';
import { Badge } from '../../components/Badge.js';
import { CheckboxField } from '../../components/fields/CheckboxField.js';
import { useField } from '../../components/fields/Field.js';
import { TextField } from '../../components/fields/TextField.js';
import { Touchable } from '../../components/Touchable.js';
import { getBirthCowId } from '../../herd/animals.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { getAnimal } from '../../store/queries/animals.js';
import { accessoryStyles } from './accessoryStyles.js';

export function CalfTagField() {
  const { setValue } = useField({ name: 'tag' });
  const [damId, recipId, isStillborn] = useWatch({ name: ['damId', 'recipId', 'isStillborn'] });
  const { data: cow } = useHerdQuery(getAnimal, { id: getBirthCowId({ damId, recipId }) });
  const sameAsDamButton = cow ? (
    <Touchable onPress={() => setValue(cow.tag)} style={accessoryStyles.button}>
      <Badge label="Same as dam" />
    </Touchable>
  ) : null;
  return (
    <TextField
      name="tag"
      selectTextOnFocus
      placeholder={isStillborn ? 'None needed' : undefined}
      accessory={sameAsDamButton}
    />
  );
}

/** Shown for a living heifer that is not in the cows list yet. */
export function PromotionFields() {
  const [sex, tag, isStillborn, isPresent, addsToCows] = useWatch({
    name: ['sex', 'tag', 'isStillborn', 'isPresent', 'addsToCows'],
  });
  if (sex !== 'heifer' || isStillborn || !isPresent) return null;
  return (
    <>
      <CheckboxField name="addsToCows" label="Add calf to cows list" feature="promotion" />
      {addsToCows ? (
        <TextField
          name="cowTag"
          label="Her tag as a cow"
          type="tag"
          placeholder={tag ?? undefined}
          hint="Leave it blank to keep her calf tag."
        />
      ) : null}
    </>
  );
}
