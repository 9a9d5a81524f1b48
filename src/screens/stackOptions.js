import { SIZES } from '../components/theme.js';

export const STACK_OPTIONS = {
  // Each screen draws its own header through `Screen`.
  headerShown: false,
  cardStyle: { flex: 1 },
  // The default of 50 pt lets iOS's back swipe cancel keypad presses and take over table scrolling.
  gestureResponseDistance: SIZES.gutter,
};
