import { StyleSheet } from 'react-native';
import { AnimalCard, WithdrawalWarning } from '../../components/AnimalCard.js';
import { StatusBadge } from '../../components/Badge.js';
import { BelowTheFold } from '../../components/BelowTheFold.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';
import { Row } from '../../components/Layout.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { QueryContent } from '../../components/States.js';
import { Heading, Text } from '../../components/Text.js';
import { formatDay } from '../../herd/dates.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { getCowDetail } from '../../store/queries/animalDetails.js';
import { openAnimal } from '../animalRoutes.js';
import { BreedingHistory } from '../breeding-sections/BreedingHistory.js';
import { HealthHistory } from '../health-sections/HealthHistory.js';
import { LastChange } from '../settings-sections/LastChange.js';
import { Productivity } from './Productivity.js';

const styles = StyleSheet.create({
  actions: { gap: 6 },
  action: { flexGrow: 1, gap: 2, paddingHorizontal: 8 },
});

function DueFact({ due: { isVetEstimate, daysLabel, label } }) {
  const factLabel = isVetEstimate ? 'Due, by the vet' : 'Due';
  return <Facts facts={{ [factLabel]: `${daysLabel} (${label.toLowerCase()})` }} />;
}

function CowCard({ cow }) {
  return (
    <Card testID="cow-card">
      <CardTitle title={cow.tag} subtitle={cow.name}>
        <StatusBadge status={cow.status} />
      </CardTitle>
      {cow.due ? <DueFact due={cow.due} /> : null}
      <Facts
        facts={{
          Breed: cow.breed,
          Born: cow.birthDate && formatDay(cow.birthDate),
          Sire: cow.sireLabel,
          Dam: cow.damTag,
          Pasture: cow.isPresent ? cow.pasture : null,
          'Electronic ID': cow.electronicId,
        }}
      />
      {cow.isPresent ? null : (
        <Facts
          facts={{ Left: cow.statusDate && formatDay(cow.statusDate), Reason: cow.statusReason }}
        />
      )}
      {cow.notes ? <Text variant="muted">{cow.notes}</Text> : null}
      <WithdrawalWarning withdrawalEnd={cow.withdrawalEnd} />
    </Card>
  );
}

function AddButton(props) {
  return <Button icon="plus" variant="outline" style={styles.action} {...props} />;
}

function CowActions({ cowId, navigation }) {
  return (
    <Row wraps style={styles.actions}>
      <AddButton
        label="Breeding"
        accessibilityLabel="Add breeding"
        onPress={() => navigation.navigate('BreedingForm', { cowId })}
      />
      <AddButton
        label="Calving"
        accessibilityLabel="Add calving"
        onPress={() => navigation.navigate('CalvingForm', { damId: cowId })}
      />
      <AddButton
        label="Health"
        accessibilityLabel="Add health event"
        feature="health"
        onPress={() =>
          navigation.navigate('HealthEventForm', { animalId: cowId, animalKind: 'cow' })
        }
      />
    </Row>
  );
}

function CalfSection({ title, calves, navigation }) {
  if (calves.length === 0) return null;
  return (
    <>
      <Heading>{title}</Heading>
      {calves.map((calf) => (
        <AnimalCard key={calf.id} animal={calf} onPress={() => openAnimal(navigation, calf)} />
      ))}
    </>
  );
}

export function CowDetail({ route, navigation }) {
  const { id } = route.params;
  const query = useHerdQuery(getCowDetail, { id });
  const editButton = (
    <IconButton
      icon="pencil"
      label="Edit cow"
      onPress={() => navigation.navigate('CowForm', { id })}
    />
  );
  return (
    <Screen
      title={query.data ? `Cow ${query.data.cow.tag}` : 'Cow'}
      action={query.data ? editButton : null}
    >
      <QueryContent query={query}>
        {({ cow, productivity, calfRows, donatedCalves, fosteredCalves, sourceCalf }) => (
          <ScrollBody isRefreshable>
            <CowCard cow={cow} />
            <CowActions cowId={id} navigation={navigation} />
            <Productivity cow={cow} productivity={productivity} calfRows={calfRows} />
            <BelowTheFold>
              {cow.isPresent ? (
                <Button
                  label="Sold, culled or died"
                  variant="outline"
                  onPress={() => navigation.navigate('CowDepartureForm', { id, tag: cow.tag })}
                />
              ) : null}
              <CalfSection
                title="Her embryo calves"
                calves={donatedCalves}
                navigation={navigation}
              />
              <CalfSection
                title="Calves she fostered"
                calves={fosteredCalves}
                navigation={navigation}
              />
              <BreedingHistory cowId={id} />
              <HealthHistory animalId={id} />
              {sourceCalf ? (
                <LinkRow
                  icon="tag-heart"
                  label="Her calf record"
                  detail="Birth, weaning and yearling weights"
                  onPress={() => openAnimal(navigation, { kind: 'calf', id: sourceCalf.id })}
                />
              ) : null}
              <LastChange recordId={id} />
            </BelowTheFold>
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
