import { Button } from '../../components/Button.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { usePagedQuery } from '../../state/usePagedQuery.js';
import { listBreedingGroups } from '../../store/queries/breedingGroups.js';
import { BreedingGroupCard } from './BreedingGroupCard.js';

export function BreedingGroups({ navigation }) {
  const query = usePagedQuery(listBreedingGroups);
  return (
    <Screen
      title="Breeding groups"
      floatingAction={
        <Button
          label="Add group"
          icon="plus"
          feature="breedingGroups"
          onPress={() => navigation.navigate('BreedingGroupForm')}
        />
      }
    >
      <List
        hasFloatingAction
        query={query}
        renderItem={(group) => (
          <BreedingGroupCard
            group={group}
            onPress={() => navigation.push('BreedingGroupDetail', { id: group.id })}
          />
        )}
        empty={
          <EmptyState
            icon="fence"
            title="No breeding groups yet"
            message="Put a bull in with a group of cows, and each gets her own breeding record."
          />
        }
      />
    </Screen>
  );
}
