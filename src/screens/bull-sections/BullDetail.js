import { AnimalCard, WithdrawalWarning } from '../../components/AnimalCard.js';
import { StatusBadge } from '../../components/Badge.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';
import { Column } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { QueryContent } from '../../components/States.js';
import { Heading, Text } from '../../components/Text.js';
import { formatDay } from '../../herd/dates.js';
import { formatNumber } from '../../herd/numbers.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { usePagedQuery } from '../../state/usePagedQuery.js';
import { getBullDetail, listBullCalves } from '../../store/queries/bulls.js';
import { openAnimal } from '../animalRoutes.js';
import { HealthHistory } from '../health-sections/HealthHistory.js';
import { LastChange } from '../settings-sections/LastChange.js';

function BullOverview({ bull, navigation }) {
  return (
    <Column>
      <Card testID="bull-facts">
        <CardTitle title={bull.tag} subtitle={bull.name}>
          <StatusBadge status={bull.status} />
        </CardTitle>
        <Facts
          facts={{
            Breed: bull.breed,
            Born: bull.birthDate && formatDay(bull.birthDate),
            Registration: bull.regNumber,
            'Electronic ID': bull.electronicId,
            Pasture: bull.pasture,
            Left: bull.statusDate && formatDay(bull.statusDate),
          }}
        />
        <WithdrawalWarning withdrawalEnd={bull.withdrawalEnd} />
        {bull.notes ? <Text variant="muted">{bull.notes}</Text> : null}
      </Card>
      <Button
        label="Add health event"
        icon="plus"
        variant="outline"
        feature="health"
        onPress={() => navigation.navigate('HealthEventForm', { animalId: bull.id })}
      />
      <HealthHistory animalId={bull.id} />
      <LastChange recordId={bull.id} />
      <Heading>Calves ({formatNumber(bull.calfCount)})</Heading>
    </Column>
  );
}

export function BullDetail({ route, navigation }) {
  const { id } = route.params;
  const bullQuery = useHerdQuery(getBullDetail, { id });
  const calvesQuery = usePagedQuery(listBullCalves, { id });
  const editButton = (
    <IconButton
      icon="pencil"
      label="Edit bull"
      feature="bulls"
      onPress={() => navigation.navigate('BullForm', { id })}
    />
  );
  return (
    <Screen
      title={bullQuery.data ? `Bull ${bullQuery.data.tag}` : 'Bull'}
      action={bullQuery.data ? editButton : null}
    >
      <QueryContent query={bullQuery}>
        {(bull) => (
          <List
            query={calvesQuery}
            header={<BullOverview bull={bull} navigation={navigation} />}
            renderItem={(calf) => (
              <AnimalCard animal={calf} onPress={() => openAnimal(navigation, calf)} />
            )}
            empty={<Text variant="muted">Calves that name him as their sire appear here.</Text>}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
