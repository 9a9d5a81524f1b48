import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button.js';
import { Card, Facts } from '../../components/Card.js';
import { FigureTile } from '../../components/FigureTile.js';
import { Column, layoutStyles, Row } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Heading, Text } from '../../components/Text.js';
import { formatDay } from '../../herd/dates.js';
import { formatNumber } from '../../herd/numbers.js';
import { getChoiceLabel } from '../../herd/records.js';
import { formatDelta, formatDollars, formatLotCount } from '../../herd/tank.js';
import { usePagedQuery } from '../../state/usePagedQuery.js';
import { getLotDetail } from '../../store/queries/tank.js';
import { LastChange } from '../settings-sections/LastChange.js';

function LotSummary({ lot, navigation }) {
  const openAdjustForm = () => navigation.navigate('LotAdjustForm', { lotId: lot.id });
  return (
    <Column>
      {lot.isOverdrawn ? (
        <Notice onPress={openAdjustForm}>
          The records use {formatLotCount(lot, -lot.balance)} more than this lot had. Recount it.
        </Notice>
      ) : null}
      <Card>
        <Facts
          facts={{
            Kind: getChoiceLabel('semenLots', 'kind', lot.kind),
            Donor: lot.donorTag,
            Canister: lot.canister,
            Goblet: lot.goblet,
            'Cost per unit': formatDollars(lot.unitCost),
          }}
        />
      </Card>
      <Row wraps>
        <FigureTile label="On hand" value={formatNumber(lot.onHand)} />
        <FigureTile label="Value" value={formatDollars(lot.value)} />
      </Row>
      <Button label="Adjust" icon="plus-minus-variant" onPress={openAdjustForm} />
      <Heading>Movements</Heading>
    </Column>
  );
}

function MovementCard({ movement, navigation }) {
  const { id, lotId, breedingId, reason, cowTag, day, delta } = movement;

  function openSource() {
    if (breedingId) navigation.navigate('BreedingForm', { id: breedingId });
    else navigation.navigate('LotAdjustForm', { lotId, id });
  }

  return (
    <Card testID="movement" onPress={openSource} style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <Text variant="strong">
          {cowTag ? `Used on cow ${cowTag}` : getChoiceLabel('tankMovements', 'reason', reason)}
        </Text>
        <Text variant="muted">{formatDay(day)}</Text>
      </View>
      <Text variant="tag">{formatDelta(delta)}</Text>
    </Card>
  );
}

function selectMovements(lot) {
  return lot.movements;
}

export function LotDetail({ route, navigation }) {
  const { id } = route.params;
  const query = usePagedQuery(getLotDetail, { id }, selectMovements);
  const lot = query.data;
  return (
    <Screen
      title={lot?.label ?? 'Lot'}
      action={
        lot ? (
          <IconButton
            icon="pencil"
            label="Edit lot"
            onPress={() => navigation.navigate('LotForm', { id })}
          />
        ) : null
      }
    >
      <List
        query={query}
        selectItems={selectMovements}
        header={lot ? <LotSummary lot={lot} navigation={navigation} /> : null}
        renderItem={(movement) => <MovementCard movement={movement} navigation={navigation} />}
        ListFooterComponent={<LastChange recordId={id} />}
        empty={<Text variant="muted">Nothing has gone in or out yet.</Text>}
      />
    </Screen>
  );
}
