import { useNavigation } from '@react-navigation/native';
import { WithdrawalWarning } from '../../components/AnimalCard.js';
import { Badge } from '../../components/Badge.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';
import { formatDay } from '../../herd/dates.js';
import { openAnimal } from '../animalRoutes.js';

/** A cow from `listHeatWatchCows`. */
export function HeatWatchCard({ cow }) {
  const navigation = useNavigation();
  return (
    <Card testID={`heat-${cow.tag}`} onPress={() => openAnimal(navigation, cow)}>
      <CardTitle title={cow.tag} subtitle={cow.name}>
        <Badge label={`Day ${cow.daysSinceAi}`} tone="info" />
      </CardTitle>
      <Facts facts={{ 'Bred by AI': formatDay(cow.pendingAiDay), Pasture: cow.pasture }} />
      <WithdrawalWarning withdrawalEnd={cow.withdrawalEnd} />
    </Card>
  );
}
