import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { SIZES } from '../../components/theme.js';
import { DUE_SOON_DAYS } from '../../herd/due.js';
import { formatNumber } from '../../herd/numbers.js';
import { DEFAULT_SELECTION } from '../calf-sections/CalfFilters.js';
import { openTab } from '../tabRoutes.js';

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 8,
    borderRadius: SIZES.tileRadius,
  },
});

function CountTile({ icon, label, count, onPress }) {
  const isCounted = count !== undefined;
  return (
    <Card
      testID={`count-${label}`}
      aria-label={isCounted ? `${label}: ${formatNumber(count)}` : `${label}, still counting`}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={icon} size={36} />
      <Text variant="figure">{isCounted ? formatNumber(count) : '…'}</Text>
      <Text style={layoutStyles.centeredText}>{label}</Text>
    </Card>
  );
}

export function CountTiles({ summary }) {
  const navigation = useNavigation();
  // The season filter offers only seasons that have calves.
  const season = summary.calfCount > 0 ? summary.season : undefined;
  return (
    <Row wraps>
      <CountTile
        icon="cow"
        label="Cows"
        count={summary.cowCount}
        onPress={() => openTab(navigation, 'Cows', { filter: 'present' })}
      />
      <CountTile
        icon="cow-off"
        label="Open cows"
        count={summary.openCowCount}
        onPress={() => openTab(navigation, 'Cows', { filter: 'open' })}
      />
      <CountTile
        icon="tag-heart"
        label="Calves this season"
        count={summary.calfCount}
        onPress={() =>
          openTab(navigation, 'Calves', { selection: { ...DEFAULT_SELECTION, season } })
        }
      />
      <CountTile
        icon="calendar-clock"
        label={`Due in ${DUE_SOON_DAYS} days`}
        count={summary.dueSoonCount}
        onPress={() => navigation.navigate('DueList')}
      />
    </Row>
  );
}
