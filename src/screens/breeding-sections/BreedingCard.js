import { useNavigation } from '@react-navigation/native';
import { WithdrawalWarning } from '../../components/AnimalCard.js';
import { StatusBadge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { createStylesHook, SIZES } from '../../components/theme.js';
import { Touchable } from '../../components/Touchable.js';
import { getTagLabel, STATUS_LABELS } from '../../herd/animals.js';
import { formatDay } from '../../herd/dates.js';
import { formatDayRange } from '../../herd/dueLabels.js';
import { getChoiceLabel } from '../../herd/records.js';
import { ProjectionFacts } from './ProjectionFacts.js';

const useStyles = createStylesHook((colors) => ({
  card: { padding: 0, gap: 0 },
  body: { padding: SIZES.cardPadding, gap: 4 },
  action: { borderRadius: 0, borderTopWidth: 1, borderColor: colors.panel },
}));

function describeService({ method, date, exposureEnd }) {
  const methodLabel = getChoiceLabel('breedings', 'method', method);
  return `${methodLabel}, ${formatDayRange(date, exposureEnd ?? date)}`;
}

/** Why no calf is expected from a breeding that is neither open nor calved, or null. */
function describeClosure({ status, isDueFromOtherBreeding }) {
  if (status === 'superseded') return 'She has calved since.';
  return status === 'pending' && isDueFromOtherBreeding
    ? 'She is due from another breeding.'
    : null;
}

function BreedingTitle({ breeding, showsCow }) {
  const { cow, status } = breeding;
  if (!showsCow) {
    return (
      <Row>
        <Text variant="strong" style={layoutStyles.fill}>
          {describeService(breeding)}
        </Text>
        <StatusBadge status={status} />
      </Row>
    );
  }
  return (
    <>
      <CardTitle title={cow.tag} subtitle={cow.isPresent ? cow.name : STATUS_LABELS[cow.status]}>
        <StatusBadge status={status} />
      </CardTitle>
      <Text>{describeService(breeding)}</Text>
    </>
  );
}

/** `breeding` is from `listBreedingsById`. `showsCow` is for lists of more than one cow. */
export function BreedingCard({ breeding, showsCow }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { id, cow, calf, status, checkDate } = breeding;
  const note = describeClosure(breeding);
  const isAwaitingCalf = !note && (status === 'pending' || status === 'confirmed');
  return (
    <Card testID={`breeding-${cow.tag}`} style={styles.card}>
      <Touchable onPress={() => navigation.navigate('BreedingForm', { id })} style={styles.body}>
        <BreedingTitle breeding={breeding} showsCow={showsCow} />
        <Facts
          facts={{
            Sire: breeding.sireLabel,
            Donor: breeding.donorTag,
            Checked: status === 'open' && checkDate ? formatDay(checkDate) : null,
            Calf: calf && `${getTagLabel(calf)}, ${formatDay(calf.birthDate)}`,
          }}
        />
        {isAwaitingCalf ? <ProjectionFacts projection={breeding} /> : null}
        {note ? <Text variant="muted">{note}</Text> : null}
        {showsCow ? <WithdrawalWarning withdrawalEnd={cow.withdrawalEnd} /> : null}
      </Touchable>
      {isAwaitingCalf && cow.isPresent ? (
        <Button
          label="Create calving"
          icon="plus"
          variant="plain"
          feature="calvingFromBreeding"
          onPress={() => navigation.navigate('CalvingForm', { breedingId: id })}
          style={styles.action}
        />
      ) : null}
    </Card>
  );
}
