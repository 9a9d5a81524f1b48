import { Facts } from '../../components/Card.js';
import { formatDay } from '../../herd/dates.js';

/** `projection` is a result of `getProjection`. */
export function ProjectionFacts({ projection: { projectedCalving, watchFrom, vetEstimate } }) {
  return (
    <Facts
      facts={{
        'Projected calving': formatDay(projectedCalving),
        'Watch from': watchFrom && formatDay(watchFrom),
        'Vet’s estimate': vetEstimate && formatDay(vetEstimate),
      }}
    />
  );
}
