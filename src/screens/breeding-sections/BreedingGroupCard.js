import { Badge } from '../../components/Badge.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';
import { formatDayRange } from '../../herd/dueLabels.js';
import { formatCount } from '../../herd/numbers.js';

export function BreedingGroupCard({ group, onPress }) {
  return (
    <Card testID={`group-${group.name}`} onPress={onPress}>
      <CardTitle title={group.name}>
        <Badge label={formatCount(group.cowCount, 'cow')} tone="info" />
      </CardTitle>
      <Facts facts={{ Bull: group.bullLabel, Exposed: formatDayRange(group.start, group.end) }} />
    </Card>
  );
}
