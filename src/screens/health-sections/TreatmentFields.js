import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { ChoiceField } from '../../components/fields/ChoiceField.js';
import { useField } from '../../components/fields/Field.js';
import { TextField } from '../../components/fields/TextField.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { describeWithdrawal, getWithdrawalEnd } from '../../herd/health.js';
import { getField } from '../../herd/records.js';
import { normalizeTag } from '../../herd/tags.js';
import { findValueError, parseFieldInput } from '../../herd/validation.js';
import { useToday } from '../../state/today.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { listRecentTreatments } from '../../store/queries/healthEvents.js';

const MAX_SUGGESTION_COUNT = 4;
const COMMON_ROUTES = [
  'Under the skin',
  'In the muscle',
  'By mouth',
  'Pour-on',
  'In the nose',
  'In the vein',
];
const PRODUCT_DETAIL_NAMES = ['type', 'dose', 'route', 'withdrawalDays'];

/** Buttons for the `labels` that contain `typedText`, until it equals one of them. */
function Suggestions({ labels, typedText, onSelect }) {
  const search = normalizeTag(typedText);
  const matches = labels.filter((label) => normalizeTag(label).includes(search));
  if (matches.length === 0 || matches.includes(typedText)) return null;
  return (
    <Row wraps>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map((label) => (
        <Button
          key={label}
          label={label}
          variant="outline"
          onPress={() => onSelect(label)}
          style={layoutStyles.shrink}
        />
      ))}
    </Row>
  );
}

function getWithdrawalHint(typedDays, date) {
  const field = getField('healthEvents', 'withdrawalDays');
  const withdrawalDays = parseFieldInput(field, typedDays);
  if (withdrawalDays === 0) return 'No withdrawal';
  if (withdrawalDays == null || findValueError(field, withdrawalDays)) {
    return 'From the label or your vet. Blank means not known.';
  }
  return describeWithdrawal(getWithdrawalEnd({ date, withdrawalDays }));
}

/** What was given, for a form whose table is `healthEvents`. A product used before fills the rest. */
export function TreatmentFields() {
  const { setValue } = useFormContext();
  const [date, withdrawalDays] = useWatch({ name: ['date', 'withdrawalDays'] });
  const today = useToday();
  const productField = useField({ name: 'product' });
  const routeField = useField({ name: 'route' });
  const { data: treatments = [] } = useHerdQuery(listRecentTreatments);

  function selectProduct(product) {
    const treatment = treatments.find((candidate) => candidate.product === product);
    for (const name of PRODUCT_DETAIL_NAMES) setValue(name, treatment[name] ?? null);
    productField.setValue(product);
  }

  return (
    <>
      <ChoiceField name="type" />
      <TextField name="product" />
      <Suggestions
        labels={treatments.map(({ product }) => product)}
        typedText={productField.value}
        onSelect={selectProduct}
      />
      <TextField name="dose" autoCapitalize="none" />
      <TextField name="route" autoCapitalize="sentences" />
      <Suggestions
        labels={COMMON_ROUTES}
        typedText={routeField.value}
        onSelect={routeField.setValue}
      />
      <TextField name="withdrawalDays" hint={getWithdrawalHint(withdrawalDays, date ?? today)} />
    </>
  );
}
