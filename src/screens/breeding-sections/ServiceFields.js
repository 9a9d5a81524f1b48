import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { ChoiceField } from '../../components/fields/ChoiceField.js';
import { LotField } from '../../components/fields/LotField.js';
import { SireField } from '../../components/fields/SireField.js';
import { TextField } from '../../components/fields/TextField.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { getLotSire, LOT_KINDS_BY_METHOD } from '../../herd/tank.js';
import { NO_STRAWS_MESSAGE } from '../../store/commands/breedings.js';
import { ServiceDateFields } from './ServiceDateFields.js';

function EmptyLotActions({ onSubmit }) {
  const navigation = useNavigation();
  const { getValues, setValue, clearErrors } = useFormContext();
  const { errors } = useFormState({ name: 'lotId' });
  if (errors.lotId?.message !== NO_STRAWS_MESSAGE) return null;

  function correctCount() {
    clearErrors('lotId');
    navigation.push('LotAdjustForm', { lotId: getValues('lotId') });
  }

  function saveWithoutLot() {
    setValue('lotId', null);
    onSubmit();
  }

  return (
    <Row wraps>
      <Button
        label="Correct the count"
        variant="outline"
        onPress={correctCount}
        style={layoutStyles.grow}
      />
      <Button
        label="Save without a lot"
        variant="outline"
        onPress={saveWithoutLot}
        style={layoutStyles.grow}
      />
    </Row>
  );
}

/** Each method takes its own kind of lot, so changing `method` clears the lot. */
function useLotReset(method) {
  const { setValue, clearErrors } = useFormContext();
  const previousMethod = useRef(method);
  useEffect(() => {
    if (method === previousMethod.current) return;
    previousMethod.current = method;
    setValue('lotId', null);
    clearErrors('lotId');
  }, [method, setValue, clearErrors]);
}

/** How and when a cow was bred, for a breeding outside any group. */
export function ServiceFields({ onSubmit }) {
  const { setValue } = useFormContext();
  const method = useWatch({ name: 'method' });
  const lotKind = LOT_KINDS_BY_METHOD[method];
  useLotReset(method);

  function fillFromLot(lot) {
    const { sireId, sireName } = getLotSire(lot);
    setValue('sireId', sireId);
    setValue('sireName', sireName);
    setValue('donorTag', lot.donorTag ?? null);
  }

  return (
    <>
      <ChoiceField name="method" />
      <ServiceDateFields />
      {lotKind ? <LotField kind={lotKind} onSelect={fillFromLot} /> : null}
      <EmptyLotActions onSubmit={onSubmit} />
      <SireField />
      {method === 'embryo' ? <TextField name="donorTag" /> : null}
      {method === 'natural' ? null : <TextField name="technician" />}
    </>
  );
}
