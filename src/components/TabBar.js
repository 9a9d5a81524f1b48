import { BlurView } from 'expo-blur';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { createStylesHook, SHADOW, SIZES, useColors, useColorSchemeName } from './theme.js';
import { Touchable } from './Touchable.js';
import { useTabBarOffset } from './useBottomClearance.js';

const MAX_WIDTH = 520;

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: SIZES.tabBarHeight,
    borderRadius: SIZES.tileRadius,
    overflow: 'hidden',
    ...SHADOW,
  },
  hidden: { display: 'none' },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flexGrow: 1,
    height: 53,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 21,
  },
  selectedTab: { backgroundColor: colors.card },
  label: { fontSize: 12 },
  selectedLabel: { fontWeight: 'bold', color: colors.primary },
}));

function TabButton({ tab: { name, label, accessibilityLabel, icon }, isSelected, onSelect }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="tab"
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={icon} color={isSelected ? colors.primary : colors.text} />
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The floating tab bar. `tabs` is `[{ name, label, accessibilityLabel?, icon }]`. */
export function TabBar({ tabs, selectedName, isHidden, onSelect }) {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width - SIZES.gutter, MAX_WIDTH);
  const bottom = useTabBarOffset();
  return (
    <View role="navigation" style={[styles.bar, { width, bottom }, isHidden && styles.hidden]}>
      <BlurView intensity={40} tint={useColorSchemeName()} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}
