import { getTagLabel } from '../herd/animals.js';
import { CALF_MARK_LABELS } from '../herd/calvings.js';
import { formatDay, getYear } from '../herd/dates.js';
import { describeWithdrawal, isUnderWithdrawal } from '../herd/health.js';
import { getChoiceLabel } from '../herd/records.js';
import { useToday } from '../state/today.js';
import { Badge, StatusBadge } from './Badge.js';
import { Card, CardTitle, Facts } from './Card.js';
import { CheckMark } from './Checkbox.js';
import { Icon } from './Icon.js';
import { layoutStyles, Row } from './Layout.js';
import { Text } from './Text.js';
import { useColors } from './theme.js';

/** Renders nothing once the withdrawal is over. */
export function WithdrawalWarning({ withdrawalEnd }) {
  const color = useColors().danger;
  const today = useToday();
  if (!withdrawalEnd || !isUnderWithdrawal(withdrawalEnd, today)) return null;
  return (
    <Row>
      <Icon name="alert" size={18} color={color} />
      <Text variant="strong" style={[layoutStyles.fill, { color }]}>
        {describeWithdrawal(withdrawalEnd)}
      </Text>
    </Row>
  );
}

export function getAnimalSubtitle(animal, showsKind) {
  if (animal.kind !== 'calf') {
    const kindLabel = showsKind && getChoiceLabel('healthEvents', 'animalKind', animal.kind);
    return [kindLabel, animal.name].filter(Boolean).join(', ');
  }
  const sexLabel = getChoiceLabel('calves', 'sex', animal.sex);
  const markLabels = animal.marks.map((mark) => CALF_MARK_LABELS[mark]);
  return [showsKind ? `${sexLabel} calf` : sexLabel, ...markLabels].join(', ');
}

function AnimalFacts({ animal }) {
  const { kind, birthDate, lastCalvingDate } = animal;
  if (kind === 'calf') return <Facts facts={{ Dam: animal.damTag, Born: formatDay(birthDate) }} />;
  // The birth year tells apart two animals that have had the same tag.
  const birthYear = birthDate && getYear(birthDate);
  if (kind === 'bull') return <Facts facts={{ Breed: animal.breed, Born: birthYear }} />;
  const noCalvingLabel = animal.calvingCount === 0 ? 'None yet' : '…';
  const lastCalving = lastCalvingDate ? formatDay(lastCalvingDate) : noCalvingLabel;
  return <Facts facts={{ 'Last calving': lastCalving, Born: birthYear }} />;
}

function AnimalSummary({ animal, isSelected, showsKind }) {
  return (
    <>
      <CardTitle title={getTagLabel(animal)} subtitle={getAnimalSubtitle(animal, showsKind)}>
        {animal.isPromoted ? <Badge label="In cows list" tone="info" /> : null}
        {animal.status === 'alive' ? null : <StatusBadge status={animal.status} />}
        {isSelected === undefined ? null : <CheckMark isChecked={isSelected} />}
      </CardTitle>
      <AnimalFacts animal={animal} />
      <WithdrawalWarning withdrawalEnd={animal.withdrawalEnd} />
    </>
  );
}

/**
 * A cow, bull or calf in any list. `animal` is a summary from `listAnimals`. A boolean `isSelected`
 * makes it a checkbox, and `showsKind` is for lists that mix cows, bulls and calves.
 */
export function AnimalCard({ animal, onPress, isSelected, showsKind, children, ...props }) {
  const selectionProps =
    isSelected === undefined ? {} : { role: 'checkbox', 'aria-checked': isSelected };
  return (
    <Card testID={`${animal.kind}-${animal.tag}`} onPress={onPress} {...selectionProps} {...props}>
      <AnimalSummary animal={animal} isSelected={isSelected} showsKind={showsKind} />
      {children}
    </Card>
  );
}
