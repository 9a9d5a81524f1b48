import { useState } from 'react';
import { Button } from '../components/Button.js';
import { Dropdown } from '../components/Dropdown.js';
import { FigureTile } from '../components/FigureTile.js';
import { Column, Row } from '../components/Layout.js';
import { List } from '../components/List.js';
import { LotCard } from '../components/LotCard.js';
import { TabScreen } from '../components/Screen.js';
import { FilterBar, SearchInput } from '../components/SearchBar.js';
import { EmptyState } from '../components/States.js';
import { Heading } from '../components/Text.js';
import { formatCount, formatNumber } from '../herd/numbers.js';
import { formatDollars } from '../herd/tank.js';
import { useHerdQuery } from '../state/useHerdQuery.js';
import { getTank } from '../store/queries/tank.js';

const STOCK_OPTIONS = [
  { value: false, label: 'All lots' },
  { value: true, label: 'In stock' },
];

function TankTotals({ tank }) {
  const { strawCount, embryoCount, value, unpricedLotCount } = tank;
  return (
    <Row wraps>
      <FigureTile
        label="Straws on hand"
        value={formatNumber(strawCount)}
        note={embryoCount > 0 && `and ${formatCount(embryoCount, 'embryo')}`}
      />
      <FigureTile
        label="Value on hand"
        value={formatDollars(value)}
        note={unpricedLotCount > 0 && `${formatCount(unpricedLotCount, 'lot')} without a cost`}
      />
    </Row>
  );
}

function NoLots({ isFiltered, addButton }) {
  return isFiltered ? (
    <EmptyState icon="magnify" title="No lots match" message="Try another bull or filter." />
  ) : (
    <EmptyState
      icon="snowflake"
      title="No lots yet"
      message="Add the semen and embryos in your tank. Each breeding then takes its straw."
    >
      {addButton}
    </EmptyState>
  );
}

export function Tank({ navigation }) {
  const [search, setSearch] = useState('');
  const [isInStock, setIsInStock] = useState(false);
  const query = useHerdQuery(getTank, { search, isInStock });
  const hasLots = query.data?.lotCount > 0;
  const hasNoLots = query.data?.lotCount === 0;
  const addButton = (
    <Button label="Add lot" icon="plus" onPress={() => navigation.navigate('LotForm')} />
  );
  return (
    <TabScreen title="Semen Tank" floatingAction={hasLots ? addButton : null}>
      {hasNoLots ? null : (
        <FilterBar>
          <SearchInput
            label="Search by bull"
            keyboardType="default"
            autoCapitalize="words"
            value={search}
            onChangeText={setSearch}
          />
          <Dropdown
            isFilter
            label="Show"
            options={STOCK_OPTIONS}
            value={isInStock}
            onChange={setIsInStock}
          />
        </FilterBar>
      )}
      <List
        hasFloatingAction
        query={query}
        selectItems={(tank) => tank.lots}
        header={hasLots ? <TankTotals tank={query.data} /> : null}
        renderItem={(lot) => (
          <Column>
            {lot.startsCanister ? <Heading>Canister {lot.canister}</Heading> : null}
            <LotCard lot={lot} onPress={() => navigation.push('LotDetail', { id: lot.id })} />
          </Column>
        )}
        empty={<NoLots isFiltered={hasLots} addButton={addButton} />}
        emptyAction={hasLots ? null : addButton}
      />
    </TabScreen>
  );
}
