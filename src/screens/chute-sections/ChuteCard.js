import { StyleSheet } from 'react-native';
import { WithdrawalWarning } from '../../components/AnimalCard.js';
import { Badge, StatusBadge } from '../../components/Badge.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { useColors } from '../../components/theme.js';
import { getTagLabel } from '../../herd/animals.js';
import { getWeighingAge, JOB_TYPES } from '../../herd/chute/jobs.js';
import { formatDay, getYear } from '../../herd/dates.js';
import { formatCount, formatWeight } from '../../herd/numbers.js';
import { getChoiceLabel } from '../../herd/records.js';

const styles = StyleSheet.create({ card: { paddingVertical: 8, gap: 2 } });

function getSubtitle({ kind, sex, name }) {
  if (kind === 'calf') return `${getChoiceLabel('calves', 'sex', sex)} calf`;
  return [getChoiceLabel('healthEvents', 'animalKind', kind), name].filter(Boolean).join(', ');
}

function getFacts(job, { kind, birthDate, damTag, lastCalvingDate, breedings }) {
  if (kind === 'calf') return { Dam: damTag, Born: formatDay(birthDate) };
  if (job.type === 'pregnancyCheck') {
    if (breedings.length === 0) return { Bred: 'Not recorded' };
    return Object.fromEntries(breedings.map(({ label, detail }) => [label, detail]));
  }
  return {
    Born: birthDate && getYear(birthDate),
    Calved: lastCalvingDate && formatDay(lastCalvingDate),
  };
}

function getCaution(job, animal) {
  if (animal.entry) return `Already through: ${animal.entry.description}`;
  const weight = animal[JOB_TYPES[job.type].weighing?.weightField];
  if (weight) return `Already weighed: ${formatWeight(weight)}`;
  if (animal.isOnRoster) return null;
  if (job.type === 'ai' && animal.status === 'pregnant') return 'She is recorded as pregnant';
  if (job.pasture && animal.pasture !== job.pasture) return `Not from ${job.pasture}`;
  return null;
}

function AgeBadge({ job, calf }) {
  const { ageDays, isInRange } = getWeighingAge(job, calf);
  const age = formatCount(ageDays, 'day');
  return isInRange ? (
    <Badge tone="info" label={`${age} old`} />
  ) : (
    <Badge tone="warning" icon="alert" label={age} />
  );
}

/** An animal from `findChuteMatches`, with only what matters for this job. */
export function ChuteCard({ job, animal, onPress }) {
  const color = useColors().tones.warning.text;
  const caution = getCaution(job, animal);
  return (
    <Card testID={`${animal.kind}-${animal.tag}`} onPress={onPress} style={styles.card}>
      <CardTitle title={getTagLabel(animal)} subtitle={getSubtitle(animal)}>
        {JOB_TYPES[job.type].weighing ? <AgeBadge job={job} calf={animal} /> : null}
        {animal.kind === 'cow' ? <StatusBadge status={animal.status} /> : null}
      </CardTitle>
      <WithdrawalWarning withdrawalEnd={animal.withdrawalEnd} />
      {caution ? (
        <Text variant="strong" style={{ color }}>
          {caution}
        </Text>
      ) : null}
      <Facts facts={getFacts(job, animal)} />
    </Card>
  );
}
