import { DateField } from '../../components/fields/DateField.js';
import { TextField } from '../../components/fields/TextField.js';
import { Notice } from '../../components/Notice.js';
import { QueryContent } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { formatCount } from '../../herd/numbers.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { previewPromotions } from '../../store/commands/bulkPromotion.js';
import { PastureField } from '../cow-sections/PastureField.js';
import { TreatmentFields } from '../health-sections/TreatmentFields.js';

// A form is not virtualized. Heifers past this limit stay calves, and can be added in another pass.
const MAX_TAG_FIELDS = 60;

export function TreatFields() {
  return (
    <>
      <DateField name="date" />
      <TreatmentFields />
    </>
  );
}

export function DepartureFields({ kind }) {
  return (
    <>
      <DateField name="statusDate" />
      {kind === 'cow' ? (
        <TextField name="statusReason" label="Reason" autoCapitalize="sentences" />
      ) : null}
    </>
  );
}

export function MoveFields() {
  return (
    <>
      <PastureField />
      <Text variant="caption">
        Unweaned calves go with their dams. Leave it blank for no pasture.
      </Text>
    </>
  );
}

export function PromotionFields({ ids }) {
  return (
    <QueryContent query={useHerdQuery(previewPromotions, { ids })}>
      {({ readyCount, maleCount, conflicts }) => (
        <>
          {readyCount > 0 ? (
            <Text>{formatCount(readyCount, 'heifer')} will join the cows under the same tag.</Text>
          ) : null}
          {maleCount > 0 ? (
            <Notice>
              {formatCount(maleCount, 'bull or steer is', 'bulls or steers are')} left out.
            </Notice>
          ) : null}
          {conflicts.length > 0 ? (
            <Notice tone="info" icon="tag">
              {formatCount(conflicts.length, 'heifer needs', 'heifers need')} a new tag. One left
              blank stays a calf.
            </Notice>
          ) : null}
          {conflicts.slice(0, MAX_TAG_FIELDS).map(({ id, label, reason }) => (
            <TextField key={id} name={id} type="tag" label={`New tag for ${label}`} hint={reason} />
          ))}
          {conflicts.length > MAX_TAG_FIELDS ? (
            <Text variant="muted">
              These are the first {MAX_TAG_FIELDS}. Save them, then select the rest.
            </Text>
          ) : null}
        </>
      )}
    </QueryContent>
  );
}
