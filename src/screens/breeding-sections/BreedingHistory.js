import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Column } from '../../components/Layout.js';
import { QueryContent } from '../../components/States.js';
import { Heading, Text } from '../../components/Text.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { listCowBreedings } from '../../store/queries/breedings.js';
import { BreedingCard } from './BreedingCard.js';

const COLLAPSED_COUNT = 3;

function BreedingCards({ breedings }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (breedings.length === 0) return <Text variant="muted">No breedings yet.</Text>;
  const visibleBreedings = isExpanded ? breedings : breedings.slice(0, COLLAPSED_COUNT);
  return (
    <>
      {visibleBreedings.map((breeding) => (
        <BreedingCard key={breeding.id} breeding={breeding} />
      ))}
      {visibleBreedings.length < breedings.length ? (
        <Button
          label={`Show all ${breedings.length} breedings`}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </>
  );
}

/** A cow's breedings under their heading, newest first. */
export function BreedingHistory({ cowId }) {
  const query = useHerdQuery(listCowBreedings, { cowId });
  return (
    <Column>
      <Heading>Breeding history</Heading>
      <QueryContent query={query}>
        {(breedings) => <BreedingCards breedings={breedings} />}
      </QueryContent>
    </Column>
  );
}
