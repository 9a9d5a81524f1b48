import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Dropdown } from '../../components/Dropdown.js';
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

/** Narrows a list to one of `names`. While `value` is undefined it shows `label`. */
export function NameFilter({ label, allLabel, names = [], value, onChange }) {
  if (names.length === 0 && !value) return null;
  const options = [
    { value: null, label: allLabel },
    ...names.map((name) => ({ value: name, label: name })),
  ];
  return (
    <Dropdown
      isFilter
      label={label}
      placeholder={value ?? label}
      options={options}
      value={value}
      onChange={(name) => onChange(name ?? undefined)}
    />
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
