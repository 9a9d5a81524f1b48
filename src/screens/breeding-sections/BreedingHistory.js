import { HistorySection } from '../../components/HistorySection.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { listCowBreedings } from '../../store/queries/breedings.js';
import { BreedingCard } from './BreedingCard.js';

const COLLAPSED_COUNT = 3;

/** A cow's breedings under their heading, newest first. */
export function BreedingHistory({ cowId }) {
  const query = useHerdQuery(listCowBreedings, { cowId });
  return (
    <HistorySection
      title="Breeding history"
      pluralNoun="breedings"
      query={query}
      collapsedCount={COLLAPSED_COUNT}
      renderItem={(breeding) => <BreedingCard key={breeding.id} breeding={breeding} />}
    />
  );
}
