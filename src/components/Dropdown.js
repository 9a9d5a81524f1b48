import { useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { SelectList } from 'react-native-dropdown-select-list';
import { Icon } from './Icon.js';
import { useInputStyles } from './inputStyles.js';
import { layoutStyles } from './Layout.js';
import { Text } from './Text.js';
import { createStylesHook, SIZES } from './theme.js';
import { Touchable } from './Touchable.js';

const useStyles = createStylesHook((colors) => ({
  filter: { flexGrow: 1, flexBasis: 112 },
  box: { gap: 0, paddingRight: 6 },
  hidden: { display: 'none' },
  list: {
    maxHeight: 290,
    marginTop: 4,
    borderRadius: SIZES.inputRadius,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  option: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: 12 },
}));

/**
 * A short list of `options` (`[{ value, label }]`). `isFilter` sizes it for a `FilterBar`.
 * `SelectList` takes no accessibility props, so its own box is hidden and it renders only the list.
 */
export function Dropdown({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  isFilter,
  isInvalid,
}) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? placeholder;
  const data = useMemo(
    () =>
      options.map((option, index) => ({
        key: index,
        value: <Text role="button">{option.label}</Text>,
      })),
    [options],
  );
  const [isOpen, setIsOpen] = useState(false);

  function toggleList() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function selectOption(index) {
    setIsOpen(false);
    if (options[index]) onChange(options[index].value);
  }

  return (
    <View style={isFilter && styles.filter}>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        aria-expanded={isOpen}
        onPress={toggleList}
        style={[inputStyles.box, styles.box, isInvalid && inputStyles.invalid]}
      >
        <Text style={layoutStyles.fill}>{selectedLabel}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isOpen ? (
        <SelectList
          dropdownShown
          data={data}
          search={false}
          setSelected={selectOption}
          boxStyles={styles.hidden}
          dropdownStyles={styles.list}
          dropdownItemStyles={styles.option}
        />
      ) : null}
    </View>
  );
}
