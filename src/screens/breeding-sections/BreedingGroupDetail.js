import { IconButton } from '../../components/Button.js';
import { Column } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Heading, Text } from '../../components/Text.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { getBreedingGroup } from '../../store/queries/breedingGroups.js';
import { LastChange } from '../settings-sections/LastChange.js';
import { BreedingCard } from './BreedingCard.js';
import { BreedingGroupCard } from './BreedingGroupCard.js';

function GroupSummary({ group }) {
  return (
    <Column>
      <BreedingGroupCard group={group} />
      <LastChange recordId={group.id} />
      <Heading>Cows</Heading>
    </Column>
  );
}

export function BreedingGroupDetail({ route, navigation }) {
  const { id } = route.params;
  const query = useHerdQuery(getBreedingGroup, { id });
  const group = query.data;
  return (
    <Screen
      title="Breeding group"
      action={
        group ? (
          <IconButton
            icon="pencil"
            label="Edit group"
            feature="breedingGroups"
            onPress={() => navigation.navigate('BreedingGroupForm', { id })}
          />
        ) : null
      }
    >
      <List
        query={query}
        selectItems={({ breedings }) => breedings}
        header={group ? <GroupSummary group={group} /> : null}
        renderItem={(breeding) => <BreedingCard showsCow breeding={breeding} />}
        empty={<Text variant="muted">No cows are in this group. Edit it to add some.</Text>}
      />
    </Screen>
  );
}
