import { useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HasBackButtonContext } from './BackButton.js';
import { HerdProgress } from './HerdProgress.js';
import { KeyboardSafeView } from './KeyboardSafeView.js';
import { layoutStyles } from './Layout.js';
import { Logo } from './Logo.js';
import { SyncChip } from './SyncChip.js';
import { SyncNotice } from './SyncNotice.js';
import { Text } from './Text.js';
import { CONTENT_COLUMN, createStylesHook, SHADOW, SIZES } from './theme.js';
import { useBottomClearance } from './useBottomClearance.js';

const NARROW_SCREEN_WIDTH = 375;
// The characters of the `title` text variant that fit beside the sync chip and an action.
const MAX_TITLE_LENGTHS = { narrow: 9, regular: 12 };

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, ...CONTENT_COLUMN },
  tabHeader: { paddingHorizontal: SIZES.gutter, paddingTop: 12, paddingBottom: 2, gap: 6 },
  // Cancels an icon button's inner space, which aligns its icon with the gutter.
  tabAction: { marginHorizontal: -SIZES.gap },
  innerHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 56,
    paddingLeft: SIZES.gutter,
    paddingRight: 4,
    borderBottomWidth: 0.5,
    borderColor: colors.primary,
  },
  backButtonInset: { paddingLeft: SIZES.touchTarget + 8 },
  progress: { paddingHorizontal: SIZES.gutter, paddingTop: 6 },
  footer: { paddingHorizontal: SIZES.gutter, paddingTop: 8, gap: 8 },
  floating: {
    position: 'absolute',
    right: SIZES.gutter,
    borderRadius: SIZES.touchTarget,
    ...SHADOW,
  },
}));

/** The safe, keyboard-avoiding frame of every screen. `footer` stays above the keyboard. */
export function Page({ footer, floatingAction, children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  return (
    <KeyboardSafeView
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View role="main" style={styles.column}>
        {children}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottomClearance }]}>{footer}</View>
        ) : null}
        {floatingAction ? (
          <View style={[styles.floating, { bottom: bottomClearance + SIZES.gap }]}>
            {floatingAction}
          </View>
        ) : null}
      </View>
    </KeyboardSafeView>
  );
}

function ScreenTitle({ variant, children }) {
  return (
    <Text
      role="heading"
      aria-level={1}
      variant={variant}
      numberOfLines={2}
      adjustsFontSizeToFit
      minimumFontScale={0.6}
      maxFontSizeMultiplier={1.4}
      style={layoutStyles.fill}
    >
      {children}
    </Text>
  );
}

/** An inner screen: room for `BackButton`, a title and an optional `action` at the end of the header. */
export function Screen({ title, action, children, ...pageProps }) {
  const styles = useStyles();
  const hasBackButton = useContext(HasBackButtonContext);
  if (!title) return <Page {...pageProps}>{children}</Page>;
  return (
    <Page {...pageProps}>
      <View style={[styles.innerHeader, hasBackButton && styles.backButtonInset]}>
        <ScreenTitle variant="heading">{title}</ScreenTitle>
        {action}
      </View>
      <HerdProgress style={styles.progress} />
      {children}
    </Page>
  );
}

/**
 * The first screen of a tab: logo, title and the sync chip. On a narrow screen, `action` leaves no
 * width for the logo.
 */
export function TabScreen({ title, action, children, ...pageProps }) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH && Boolean(action);
  const isLongTitle = title.length > MAX_TITLE_LENGTHS[isNarrow ? 'narrow' : 'regular'];
  return (
    <Page {...pageProps}>
      <View style={styles.tabHeader}>
        <View style={layoutStyles.row}>
          {isNarrow ? null : <Logo />}
          <ScreenTitle variant={isLongTitle ? 'heading' : 'title'}>{title}</ScreenTitle>
          <SyncChip />
          {action ? <View style={styles.tabAction}>{action}</View> : null}
        </View>
        <SyncNotice />
      </View>
      {children}
    </Page>
  );
}
