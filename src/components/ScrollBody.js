import { ScrollView } from 'react-native';
import { useScrollProps } from './useScrollProps.js';

/** The scrolling content of a screen. Use `List` where the number of rows has no bound. */
export function ScrollBody({ isRefreshable, ...props }) {
  return <ScrollView tabIndex={0} {...useScrollProps({ isRefreshable })} {...props} />;
}
