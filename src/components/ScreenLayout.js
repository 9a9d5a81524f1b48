import { View } from 'react-native';
import { BackButton } from './BackButton.js';
import { ErrorBoundary } from './ErrorBoundary.js';
import { layoutStyles } from './Layout.js';

/** What a stack keeps mounted around each of its screens. */
export function ScreenLayout({ navigation, children }) {
  return (
    <View style={layoutStyles.fill}>
      <BackButton />
      <ErrorBoundary navigation={navigation}>{children}</ErrorBoundary>
    </View>
  );
}
