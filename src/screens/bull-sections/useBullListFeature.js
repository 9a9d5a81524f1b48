import { useHerdQuery } from '../../state/useHerdQuery.js';
import { countAnimals } from '../../store/queries/animals.js';

/** The plan feature that gates a link to Bulls. Bulls added before a downgrade stay readable. */
export function useBullListFeature() {
  const { data: bullCount } = useHerdQuery(countAnimals, { kind: 'bull' });
  return bullCount === 0 ? 'bulls' : undefined;
}
