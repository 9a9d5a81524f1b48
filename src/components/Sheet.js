import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button.js';
import { KeyboardSafeView } from './KeyboardSafeView.js';
import { layoutStyles } from './Layout.js';
import { TapBlocker } from './TapBlocker.js';
import { Heading } from './Text.js';
import { CONTENT_COLUMN, createStylesHook, SIZES } from './theme.js';
import { TabBarVisibleContext } from './useBottomClearance.js';

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: SIZES.tileRadius,
    borderTopRightRadius: SIZES.tileRadius,
  },
  header: { paddingLeft: SIZES.gutter, paddingRight: 6, paddingTop: 8 },
}));

/** A bottom sheet, shown for as long as it is mounted. `isTall` makes room for a list. */
export function Sheet({ title, onClose, onShow, isTall, children }) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SIZES.gutter;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <TabBarVisibleContext value={false}>
        <KeyboardSafeView style={[styles.scrim, { paddingTop }]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View onAccessibilityEscape={onClose} style={[styles.sheet, isTall && layoutStyles.fill]}>
            <View style={[layoutStyles.row, styles.header]}>
              <Heading style={layoutStyles.fill}>{title}</Heading>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </KeyboardSafeView>
        <TapBlocker />
      </TabBarVisibleContext>
    </Modal>
  );
}
