import { useNavigation } from '@react-navigation/native';
import { WithdrawalWarning } from '../../components/AnimalCard.js';
import { Badge } from '../../components/Badge.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';

/** A cow from `listDueCows`. Tapping her starts her calving. */
export function DueCard({ cow }) {
  const navigation = useNavigation();
  const { label, isOverdue, isVetEstimate, daysLabel, sireLabel } = cow.due;
  const daysTitle = isVetEstimate ? 'Vet’s estimate' : 'Due';
  return (
    <Card
      testID={`due-${cow.tag}`}
      accessibilityHint="Starts her calving"
      onPress={() => navigation.navigate('CalvingForm', { damId: cow.id })}
    >
      <CardTitle title={cow.tag} subtitle={cow.name}>
        <Badge label={label} tone={isOverdue ? 'warning' : 'info'} />
      </CardTitle>
      <Facts facts={{ Sire: sireLabel, [daysTitle]: daysLabel }} />
      <WithdrawalWarning withdrawalEnd={cow.withdrawalEnd} />
    </Card>
  );
}
