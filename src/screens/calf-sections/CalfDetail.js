import { getAnimalSubtitle, WithdrawalWarning } from '../../components/AnimalCard.js';
import { StatusBadge } from '../../components/Badge.js';
import { BelowTheFold } from '../../components/BelowTheFold.js';
import { IconButton } from '../../components/Button.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { QueryContent } from '../../components/States.js';
import { SyncChip } from '../../components/SyncChip.js';
import { Text } from '../../components/Text.js';
import { getTagLabel, hasDeparted } from '../../herd/animals.js';
import { formatDay } from '../../herd/dates.js';
import { formatWeight } from '../../herd/numbers.js';
import { ANIMAL_KINDS, EASE_LABELS } from '../../herd/records.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { deleteCalf } from '../../store/commands/calvings.js';
import { getCalfDetail } from '../../store/queries/animalDetails.js';
import { openAnimal } from '../animalRoutes.js';
import { HealthHistory } from '../health-sections/HealthHistory.js';
import { LastChange } from '../settings-sections/LastChange.js';
import { CalfActions } from './CalfActions.js';
import { WeighingSection } from './WeighingSection.js';

function CalfCard({ calf }) {
  const showsDateLeft = hasDeparted(calf) && calf.status !== 'stillborn';
  return (
    <Card testID="calf-card">
      <CardTitle title={getTagLabel(calf)} subtitle={getAnimalSubtitle(calf)}>
        {hasDeparted(calf) ? <StatusBadge status={calf.status} /> : null}
      </CardTitle>
      <Facts
        facts={{
          Born: formatDay(calf.birthDate),
          'Birth weight': formatWeight(calf.birthWeight),
          Ease: calf.easeScore && `${calf.easeScore}, ${EASE_LABELS[calf.easeScore]}`,
          Dam: calf.damTag,
          Sire: calf.sireLabel,
          Breed: calf.breed,
          Pasture: calf.isPresent ? calf.pasture : null,
          'Electronic ID': calf.electronicId,
          Left: showsDateLeft && calf.statusDate ? formatDay(calf.statusDate) : null,
        }}
      />
      {calf.notes ? <Text variant="muted">{calf.notes}</Text> : null}
      <WithdrawalWarning withdrawalEnd={calf.withdrawalEnd} />
    </Card>
  );
}

function RelativeLinks({
  relatives: { promotedCow, dam, recipient, fosterCow, twins },
  navigation,
}) {
  const links = [
    ['In the cows list as', promotedCow],
    [recipient ? 'Donor dam' : 'Dam', dam],
    ['Recipient cow', recipient],
    ['Foster cow', fosterCow],
    ...twins.map((twin) => ['Twin', twin]),
  ];
  return links
    .filter(([, animal]) => animal)
    .map(([relation, animal]) => (
      <LinkRow
        key={`${relation}:${animal.id}`}
        icon={animal.table === 'cows' ? 'cow' : 'tag-heart'}
        label={`${relation} ${animal.tag ?? 'with no tag'}`}
        onPress={() => openAnimal(navigation, { kind: ANIMAL_KINDS[animal.table], id: animal.id })}
      />
    ));
}

export function CalfDetail({ route, navigation }) {
  const { id } = route.params;
  const query = useHerdQuery(getCalfDetail, { id });
  const tag = query.data?.calf.tag;
  // Saving a calving leads here, where the user wants to see whether it has synced.
  const actions = (
    <>
      <SyncChip />
      <IconButton
        icon="pencil"
        label="Edit calf"
        onPress={() => navigation.navigate('CalvingForm', { id })}
      />
    </>
  );
  return (
    <Screen title={tag ? `Calf ${tag}` : 'Calf'} action={query.data ? actions : null}>
      <QueryContent query={query}>
        {({ calf, performance, relatives, needsCowTag }) => (
          <ScrollBody isRefreshable>
            <CalfCard calf={calf} />
            <RelativeLinks relatives={relatives} navigation={navigation} />
            {calf.status === 'stillborn' ? null : (
              <>
                <WeighingSection weighing="weaning" calf={calf} performance={performance} />
                <WeighingSection weighing="yearling" calf={calf} performance={performance} />
                <CalfActions calf={calf} needsCowTag={needsCowTag} />
              </>
            )}
            <BelowTheFold>
              {calf.status === 'stillborn' ? null : <HealthHistory animalId={id} />}
              <DeleteButton
                noun={tag ? `calf ${tag}` : 'this calf'}
                command={deleteCalf}
                id={id}
                onDeleted={navigation.goBack}
              />
              <LastChange recordId={id} />
            </BelowTheFold>
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
