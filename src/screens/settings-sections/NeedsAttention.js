import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { formatCount } from '../../herd/numbers.js';
import { usePagedQuery } from '../../state/usePagedQuery.js';
import { useAccount } from '../../state/useSession.js';
import { listConflicts } from '../../store/queries/conflicts.js';
import { ConflictPanel } from './ConflictPanel.js';
import { DuplicateCalf, DuplicateTag } from './DuplicateAnimals.js';

function OverdrawnLot({ conflict: { lot, shortfall } }) {
  const navigation = useNavigation();
  const unitName = lot.kind === 'embryo' ? 'more embryo' : 'more straw';
  return (
    <ConflictPanel
      title="A lot needs a recount"
      message={`The records use ${formatCount(shortfall, unitName)} than this lot had. Every breeding was kept.`}
    >
      <Card onPress={() => navigation.push('LotDetail', { id: lot.id })}>
        <CardTitle title={lot.label} />
        <Facts facts={{ Canister: lot.canister, Goblet: lot.goblet, 'On hand': lot.onHand }} />
      </Card>
      <Button
        label="Enter the count"
        onPress={() => navigation.navigate('LotAdjustForm', { lotId: lot.id })}
      />
    </ConflictPanel>
  );
}

const CONFLICT_COMPONENTS = {
  overdrawnLot: OverdrawnLot,
  duplicateTag: DuplicateTag,
  duplicateCalf: DuplicateCalf,
};

function renderConflict(conflict) {
  const Conflict = CONFLICT_COMPONENTS[conflict.type];
  return <Conflict conflict={conflict} />;
}

export function NeedsAttention() {
  const { userId } = useAccount().store;
  const query = usePagedQuery(listConflicts, { userId });
  return (
    <Screen title="Needs attention">
      <List
        query={query}
        renderItem={renderConflict}
        empty={
          <EmptyState
            icon="check-circle"
            title="Nothing needs attention"
            message="If two phones with no signal record the same calf, use the same tag or take the last straw, both records are kept and listed here."
          />
        }
      />
    </Screen>
  );
}
