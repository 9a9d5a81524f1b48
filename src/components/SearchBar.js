import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Input } from './Input.js';
import { TAG_KEYBOARD } from './keyboards.js';
import { SIZES } from './theme.js';

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 8,
    paddingHorizontal: SIZES.gutter,
    paddingTop: SIZES.gap,
    paddingBottom: 2,
  },
  search: { flexGrow: 3, flexBasis: 140 },
});

/** The row above a list that holds its `SearchInput` and `Dropdown` filters. */
export function FilterBar({ children }) {
  return <View style={styles.bar}>{children}</View>;
}

export function SearchInput({ label = 'Search by tag', ...props }) {
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      enterKeyHint="search"
      accessory={<Icon name="magnify" />}
      style={styles.search}
      {...TAG_KEYBOARD}
      {...props}
    />
  );
}
