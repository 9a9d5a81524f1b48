import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';

const styles = StyleSheet.create({ filters: { alignItems: 'flex-start', gap: 8 } });

/** Filters that scroll away with their list. */
export function FilterRow({ children }) {
  return (
    <Row wraps style={styles.filters}>
      {children}
    </Row>
  );
}

/** The size of a list. Select is offered where `filters` (of `listAnimals`) can match animals here. */
export function ListSummary({ summary, kind, filters }) {
  const navigation = useNavigation();
  return (
    <Row>
      <Text variant="muted" style={layoutStyles.fill}>
        {summary}
      </Text>
      {filters && filters.isPresent !== false ? (
        <Button
          label="Select"
          icon="checkbox-multiple-marked-outline"
          variant="plain"
          onPress={() => navigation.navigate('SelectAnimals', { kind, filters })}
        />
      ) : null}
    </Row>
  );
}
