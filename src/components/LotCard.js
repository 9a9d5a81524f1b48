import { getChoiceLabel } from '../herd/records.js';
import { formatLotCount } from '../herd/tank.js';
import { Badge } from './Badge.js';
import { Card, CardTitle, Facts } from './Card.js';
import { Text } from './Text.js';

/** `lot` is a summary from `listLots`. */
export function LotCard({ lot, showsCanister, onPress }) {
  return (
    <Card testID={`lot-${lot.label}`} onPress={onPress}>
      <CardTitle title={lot.label}>
        <Badge label={formatLotCount(lot, lot.onHand)} tone={lot.onHand > 0 ? 'info' : 'neutral'} />
      </CardTitle>
      <Facts
        facts={{
          Kind: getChoiceLabel('semenLots', 'kind', lot.kind),
          Donor: lot.donorTag,
          Canister: showsCanister ? lot.canister : null,
          Goblet: lot.goblet,
        }}
      />
      {lot.isOverdrawn ? <Text variant="error">Needs a recount</Text> : null}
    </Card>
  );
}
