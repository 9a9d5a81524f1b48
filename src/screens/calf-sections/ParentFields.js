import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { AnimalField } from '../../components/fields/AnimalField.js';
import { useField } from '../../components/fields/Field.js';
import { SireField } from '../../components/fields/SireField.js';
import { TextField } from '../../components/fields/TextField.js';
import { getSireKey } from '../../herd/animals.js';
import { formatMonthAndDay } from '../../herd/dates.js';
import { getChoiceLabel } from '../../herd/records.js';
import { useHasFeature } from '../../state/useSession.js';

/** True when `damId` holds the cow that carried a donor's embryo. */
function useIsDamRecipient() {
  const [damId, recipId, donorTag] = useWatch({ name: ['damId', 'recipId', 'donorTag'] });
  return Boolean(damId && donorTag && !recipId);
}

export function DamFields() {
  const damField = useField({ name: 'damId' });
  const donorField = useField({ name: 'donorTag' });
  const recipId = useWatch({ name: 'recipId' });
  const isDamRecipient = useIsDamRecipient();
  const hasRecipients = useHasFeature('recipients');
  const hasDonorInHerd = Boolean(damField.value && recipId);

  function renderOutsideDonorButton(search, closePicker) {
    if (!hasRecipients || !search) return null;
    function selectOutsideDonor() {
      closePicker();
      damField.setValue(null);
      donorField.setValue(search);
    }
    return (
      <Button
        label={`Use “${search}” as an outside donor`}
        variant="plain"
        onPress={selectOutsideDonor}
      />
    );
  }

  return (
    <>
      <AnimalField
        name="damId"
        kind="cow"
        label={isDamRecipient ? 'Recipient cow' : 'Dam'}
        placeholder={donorField.value ? 'A donor outside the herd' : undefined}
        opensWhenEmpty={!donorField.value}
        renderFooter={renderOutsideDonorButton}
      />
      {donorField.value == null || hasDonorInHerd ? null : (
        <TextField
          name="donorTag"
          selectTextOnFocus
          hint={isDamRecipient ? 'An embryo calf. Clear this if the calf is her own.' : null}
        />
      )}
    </>
  );
}

export function RecipientField() {
  if (useIsDamRecipient()) return null;
  return (
    <AnimalField
      name="recipId"
      kind="cow"
      placeholder="For embryo calves"
      feature="recipients"
      isOptional
    />
  );
}

/** The sire, with the `breeding` that he comes from for as long as he is that breeding's. */
export function CalfSireField({ breeding }) {
  const [sireId, sireName] = useWatch({ name: ['sireId', 'sireName'] });
  const isFromBreeding = breeding && getSireKey(breeding) === getSireKey({ sireId, sireName });
  const detail = isFromBreeding
    ? `${getChoiceLabel('breedings', 'method', breeding.method)}, ${formatMonthAndDay(breeding.date)}`
    : null;
  return <SireField detail={detail} />;
}
