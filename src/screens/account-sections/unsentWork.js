import { sumBy } from 'es-toolkit';
import { formatCount } from '../../herd/numbers.js';
import { useSession } from '../../state/useSession.js';

/** Counts the actions that the server lacks, in one herd or, without `herdId`, in all of them. */
export function useUnsentCount(herdId) {
  return useSession(({ outboxes }) =>
    sumBy(
      Object.entries(outboxes).filter(([id]) => !herdId || id === herdId),
      ([, { pendingCount, refusedCount }]) => pendingCount + refusedCount,
    ),
  );
}

export function describeUnsentCount(unsentCount) {
  return `${formatCount(unsentCount, 'change has', 'changes have')} not been sent`;
}
