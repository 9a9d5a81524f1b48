import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 720;
const KEYPAD_HEIGHT_SHARE = 0.37;

/** A compact screen drops the field labels, and shows the last entry only between animals. */
export function useChuteLayout() {
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const safeHeight = height - top - bottom;
  return {
    isCompact: safeHeight < MIN_REGULAR_HEIGHT * fontScale,
    keypadHeight: safeHeight * KEYPAD_HEIGHT_SHARE,
  };
}
