import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Layout.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { hasBreedingGroups } from '../../store/queries/breedingGroups.js';

const styles = StyleSheet.create({
  row: { gap: 6 },
  shortcut: { flexGrow: 1, paddingHorizontal: 4 },
});

function Shortcut({ routeName, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      onPress={() => navigation.navigate(routeName)}
      style={styles.shortcut}
      {...buttonProps}
    />
  );
}

export function BreedingShortcuts() {
  // Groups made before a downgrade stay readable.
  const { data: hasGroups } = useHerdQuery(hasBreedingGroups);
  return (
    <Row wraps style={styles.row}>
      <Shortcut label="Calendar" routeName="CalvingCalendar" />
      <Shortcut label="Due" accessibilityLabel="Due list" routeName="DueList" />
      <Shortcut label="Heat" accessibilityLabel="Watch for heat" routeName="HeatWatchList" />
      <Shortcut
        label="Groups"
        accessibilityLabel="Breeding groups"
        routeName="BreedingGroups"
        feature={hasGroups ? undefined : 'breedingGroups'}
      />
    </Row>
  );
}
