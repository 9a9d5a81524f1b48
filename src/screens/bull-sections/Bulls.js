import { useState } from 'react';
import { AnimalCard } from '../../components/AnimalCard.js';
import { Button } from '../../components/Button.js';
import { Dropdown } from '../../components/Dropdown.js';
import { List } from '../../components/List.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { FilterBar, SearchInput } from '../../components/SearchBar.js';
import { EmptyState, QueryContent } from '../../components/States.js';
import { formatCount } from '../../herd/numbers.js';
import { describeLockedFeature, getRequiredPlanLabel } from '../../herd/plans.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { usePagedQuery } from '../../state/usePagedQuery.js';
import { useHasFeature } from '../../state/useSession.js';
import { countAnimals, listAnimals } from '../../store/queries/animals.js';
import { listTypedSires } from '../../store/queries/bulls.js';
import { openAnimal } from '../animalRoutes.js';
import { ListSummary } from '../cow-sections/ListControls.js';

const PRESENCE_OPTIONS = [
  { value: true, label: 'In herd' },
  { value: false, label: 'Gone' },
  { value: null, label: 'All' },
];

function TypedSiresNotice({ navigation }) {
  const { data: sires } = useHerdQuery(listTypedSires);
  if (!sires?.length) return null;
  return (
    <Notice tone="info" icon="link-variant" onPress={() => navigation.navigate('TypedSires')}>
      Link {formatCount(sires.length, 'typed sire name')} to bulls
    </Notice>
  );
}

function ReadOnlyNotice({ navigation }) {
  return (
    <Notice tone="neutral" icon="lock" onPress={() => navigation.navigate('Plans')}>
      Locked: you can read your bulls, but adding or editing needs {getRequiredPlanLabel('bulls')}.
    </Notice>
  );
}

function BullList({ navigation, isLocked }) {
  const [search, setSearch] = useState('');
  const [isPresent, setIsPresent] = useState(true);
  const { data: matchCount } = useHerdQuery(countAnimals, { kind: 'bull', search, isPresent });
  const query = usePagedQuery(listAnimals, { kind: 'bull', search, isPresent });
  const ListNotice = isLocked ? ReadOnlyNotice : TypedSiresNotice;
  const header = (
    <>
      <ListNotice navigation={navigation} />
      {matchCount > 0 ? (
        <ListSummary
          summary={formatCount(matchCount, 'bull')}
          kind="bull"
          filters={isLocked ? null : { isPresent }}
        />
      ) : null}
    </>
  );
  return (
    <>
      <FilterBar>
        <SearchInput value={search} onChangeText={setSearch} />
        <Dropdown
          isFilter
          label="Show"
          options={PRESENCE_OPTIONS}
          value={isPresent}
          onChange={setIsPresent}
        />
      </FilterBar>
      <List
        hasFloatingAction
        query={query}
        header={header}
        renderItem={(bull) => (
          <AnimalCard animal={bull} onPress={() => openAnimal(navigation, bull)} />
        )}
        empty={
          <EmptyState icon="magnify" title="No bulls match" message="Try another tag or filter." />
        }
      />
    </>
  );
}

function LockedBulls({ navigation }) {
  return (
    <ScrollBody>
      <EmptyState
        icon="lock"
        title="Locked on this plan"
        message={`${describeLockedFeature('bulls')}. Until then, you can type a sire’s name on any record.`}
      >
        <Button label="See plans" onPress={() => navigation.navigate('Plans')} />
      </EmptyState>
    </ScrollBody>
  );
}

function NoBulls({ navigation, addButton }) {
  return (
    <ScrollBody isRefreshable>
      <TypedSiresNotice navigation={navigation} />
      <EmptyState
        icon="gender-male"
        title="No bulls yet"
        message="Add your herd bulls and AI sires, then choose them on breedings and calvings."
      >
        {addButton}
      </EmptyState>
    </ScrollBody>
  );
}

export function Bulls({ navigation }) {
  const isLocked = !useHasFeature('bulls');
  const countQuery = useHerdQuery(countAnimals, { kind: 'bull' });
  const EmptyContent = isLocked ? LockedBulls : NoBulls;
  const addButton = (
    <Button label="Add bull" icon="plus" onPress={() => navigation.navigate('BullForm')} />
  );
  return (
    <Screen title="Bulls" floatingAction={!isLocked && countQuery.data > 0 ? addButton : null}>
      <QueryContent query={countQuery}>
        {(bullCount) =>
          bullCount > 0 ? (
            <BullList navigation={navigation} isLocked={isLocked} />
          ) : (
            <EmptyContent navigation={navigation} addButton={addButton} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
