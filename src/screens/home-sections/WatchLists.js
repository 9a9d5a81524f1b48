import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Heading } from '../../components/Text.js';
import { DueCard } from '../breeding-sections/DueCard.js';
import { HeatWatchCard } from '../breeding-sections/HeatWatchCard.js';

function ListHeading({ title, routeName }) {
  const navigation = useNavigation();
  return (
    <Row>
      <Heading style={layoutStyles.fill}>{title}</Heading>
      <Button
        label="See all"
        accessibilityLabel={`See all: ${title}`}
        variant="plain"
        onPress={() => navigation.navigate(routeName)}
      />
    </Row>
  );
}

function DueNext({ cows }) {
  const navigation = useNavigation();
  if (cows.length === 0) {
    return (
      <LinkRow
        icon="calendar-heart"
        label="No cows are due"
        detail="Record a breeding to see who calves next"
        onPress={() => navigation.navigate('BreedingForm')}
      />
    );
  }
  return (
    <>
      <ListHeading title="Due next" routeName="DueList" />
      {cows.map((cow) => (
        <DueCard key={cow.id} cow={cow} />
      ))}
    </>
  );
}

function WatchForHeat({ cows }) {
  if (cows.length === 0) return null;
  return (
    <>
      <ListHeading title="Watch for heat" routeName="HeatWatchList" />
      {cows.map((cow) => (
        <HeatWatchCard key={cow.id} cow={cow} />
      ))}
    </>
  );
}

/** Outside the calving season the heat watch is the more urgent list, so it comes first. */
export function WatchLists({ summary: { dueSoonCount, dueCows, heatWatchCows } }) {
  const isCalvingSeason = dueSoonCount > 0;
  return (
    <>
      {isCalvingSeason ? <DueNext cows={dueCows} /> : null}
      <WatchForHeat cows={heatWatchCows} />
      {isCalvingSeason ? null : <DueNext cows={dueCows} />}
    </>
  );
}
