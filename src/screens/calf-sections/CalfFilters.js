import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Dropdown } from '../../components/Dropdown.js';
import { Column } from '../../components/Layout.js';
import { NameFilter } from '../../components/NameFilter.js';
import { Notice } from '../../components/Notice.js';
import { formatCount } from '../../herd/numbers.js';
import { useHasFeature } from '../../state/useSession.js';
import { FilterRow } from '../cow-sections/ListControls.js';

const VIEWS = [
  { value: 'all', label: 'All calves', conditions: {} },
  { value: 'present', label: 'In herd', conditions: { isPresent: true } },
  { value: 'weaning', label: 'Ready to wean', conditions: { readyFor: 'weaning' } },
  { value: 'yearling', label: 'Yearlings to weigh', conditions: { readyFor: 'yearling' } },
  { value: 'departed', label: 'Gone', conditions: { isPresent: false } },
];

export const DEFAULT_SELECTION = { view: 'all' };

/** Converts `{ view, season, pasture, breed }` into the filters of `listCalves`. */
export function toCalfFilters({ view, ...filters }) {
  return { ...filters, ...VIEWS.find(({ value }) => value === view).conditions };
}

/** True when one of the controls of `CalfFilters` narrows the list. */
export function hasActiveFilter({ view, pasture, breed }) {
  return view !== DEFAULT_SELECTION.view || Boolean(pasture || breed);
}

/** `choices` is the result of `getCalfFilterChoices`. `onChange` receives the whole selection. */
export function CalfFilters({ choices, selection, onChange }) {
  const navigation = useNavigation();
  const hasBreedFilter = useHasFeature('calfBreed');
  const updateSelection = (changes) => onChange({ ...selection, ...changes });
  const readyLists = Object.entries(choices.readyCounts).filter(([, count]) => count > 0);
  return (
    <Column>
      <FilterRow>
        <Dropdown
          isFilter
          label="Show"
          options={VIEWS}
          value={selection.view}
          onChange={(view) => updateSelection({ view })}
        />
        <NameFilter
          label="Pasture"
          allLabel="All pastures"
          names={choices.pastures}
          value={selection.pasture}
          onChange={(pasture) => updateSelection({ pasture })}
        />
        {hasBreedFilter ? (
          <NameFilter
            label="Breed"
            allLabel="All breeds"
            names={choices.breeds}
            value={selection.breed}
            onChange={(breed) => updateSelection({ breed })}
          />
        ) : (
          <Button label="Breed" variant="outline" feature="calfBreed" />
        )}
      </FilterRow>
      {selection.view === 'all'
        ? readyLists.map(([weighing, count]) => (
            <Notice
              key={weighing}
              tone="info"
              icon="scale"
              onPress={() => onChange({ view: weighing })}
            >
              {`${formatCount(count, 'calf', 'calves')} ready for a ${weighing} weight`}
            </Notice>
          ))
        : null}
      {toCalfFilters(selection).readyFor ? (
        <Button
          label="Weigh them at the chute"
          icon="fence"
          variant="outline"
          onPress={() => navigation.navigate('WorkCattle')}
        />
      ) : null}
    </Column>
  );
}
