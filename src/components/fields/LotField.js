import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { formatLotCount } from '../../herd/tank.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { getLot, listLots } from '../../store/queries/lots.js';
import { List } from '../List.js';
import { LotCard } from '../LotCard.js';
import { Sheet } from '../Sheet.js';
import { EmptyState } from '../States.js';
import { Field, useField } from './Field.js';
import { PickerBox } from './PickerBox.js';

const FIELD_LABELS = { semen: 'Semen lot', embryo: 'Embryo lot' };

function sortEmptyLotsLast(lots) {
  return sortBy(lots, [(lot) => lot.onHand === 0]);
}

function LotPicker({ title, kind, onSelect, onClose }) {
  const query = useHerdQuery(listLots, { kind });
  return (
    <Sheet isTall title={title} onClose={onClose}>
      <List
        query={query}
        isRefreshable={false}
        selectItems={sortEmptyLotsLast}
        renderItem={(lot) => <LotCard showsCanister lot={lot} onPress={() => onSelect(lot)} />}
        empty={
          <EmptyState
            icon="snowflake"
            title={`No ${kind} lots yet`}
            message="Add lots in the Tank tab. A breeding can be saved without one."
          />
        }
      />
    </Sheet>
  );
}

/** The optional id of a lot of one `kind`. `onSelect(lot)` runs after the user has chosen one. */
export function LotField({ kind = 'semen', onSelect }) {
  const field = useField({ name: 'lotId', label: FIELD_LABELS[kind] });
  const [isPicking, setIsPicking] = useState(false);
  const { data: lot } = useHerdQuery(getLot, { id: field.value });

  function selectLot(selectedLot) {
    setIsPicking(false);
    field.setValue(selectedLot.id);
    onSelect?.(selectedLot);
  }

  return (
    <Field field={field}>
      <PickerBox
        field={field}
        title={lot?.label}
        detail={lot && `${formatLotCount(lot, lot.onHand)} left`}
        placeholder="Choose from the tank"
        onPress={() => setIsPicking(true)}
        onClear={() => field.setValue(null)}
      />
      {isPicking ? (
        <LotPicker
          title={field.label}
          kind={kind}
          onSelect={selectLot}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </Field>
  );
}
