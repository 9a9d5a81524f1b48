import { WithdrawalWarning } from '../../components/AnimalCard.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';
import { SireField } from '../../components/fields/SireField.js';
import { Notice } from '../../components/Notice.js';
import { getProjection } from '../../herd/breedings.js';
import { formatDayRange } from '../../herd/dueLabels.js';
import { describeLockedFeature } from '../../herd/plans.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { useHerd } from '../../state/useSession.js';
import { getAnimal } from '../../store/queries/animals.js';
import { ProjectionFacts } from './ProjectionFacts.js';
import { ServiceDateFields } from './ServiceDateFields.js';

/** The group fixes the cow and the method. With `isLocked` the dates and sire are read-only too. */
export function GroupServiceFields({ breeding, group, isLocked }) {
  const herd = useHerd();
  const { data: cow } = useHerdQuery(getAnimal, { id: breeding.cowId });
  const exposure = formatDayRange(breeding.date, breeding.exposureEnd ?? breeding.date);
  return (
    <>
      <Card>
        <CardTitle title={cow?.tag} subtitle={cow?.name} />
        <Facts facts={{ Group: group.name, Exposed: isLocked ? exposure : null }} />
        {isLocked ? <ProjectionFacts projection={getProjection(breeding, herd)} /> : null}
        <WithdrawalWarning withdrawalEnd={cow?.withdrawalEnd} />
      </Card>
      {isLocked ? (
        <Notice tone="neutral" icon="lock">
          {describeLockedFeature('breedingGroups')}. You can still record her pregnancy check.
        </Notice>
      ) : (
        <>
          <ServiceDateFields />
          <SireField />
        </>
      )}
    </>
  );
}
