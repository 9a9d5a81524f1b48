import { useMemo, useReducer } from 'react';
import { View } from 'react-native';
import { SelectList } from 'react-native-dropdown-select-list';
import { Icon } from './Icon.js';
import { useInputStyles } from './inputStyles.js';
import { layoutStyles } from './Layout.js';
import { Text } from './Text.js';
import { createStylesHook, SIZES } from './theme.js';

const useStyles = createStylesHook((colors) => ({
  filter: { flexGrow: 1, flexBasis: 112 },
  box: { gap: 0, paddingRight: 6 },
  list: {
    marginTop: 4,
    borderRadius: SIZES.inputRadius,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  option: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: 12 },
}));

/**
 * A short list of `options` (`[{ value, label }]`). `isFilter` sizes it for a `FilterBar`.
 * `SelectList` takes no accessibility props, so the roles are set on the text that it renders.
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
  const [selectionCount, countSelection] = useReducer((count) => count + 1, 0);

  function selectOption(index) {
    countSelection();
    if (options[index]) onChange(options[index].value);
  }

  return (
    <View style={isFilter && styles.filter}>
      {/* Remounting resets its own selection, so that it always shows `value`. */}
      <SelectList
        key={selectionCount}
        data={data}
        search={false}
        maxHeight={290}
        setSelected={selectOption}
        placeholder={
          <Text role="button" aria-label={`${label}: ${selectedLabel}`}>
            {selectedLabel}
          </Text>
        }
        arrowicon={<Icon name="chevron-down" />}
        boxStyles={[inputStyles.box, styles.box, isInvalid && inputStyles.invalid]}
        inputStyles={layoutStyles.fill}
        dropdownStyles={styles.list}
        dropdownItemStyles={styles.option}
      />
    </View>
  );
}
