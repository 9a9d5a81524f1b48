import { useEffect } from 'react';
import { View } from 'react-native';
import { hideUndoToast } from '../state/dialogs.js';
import { BackButton } from './BackButton.js';
import { ErrorBoundary } from './ErrorBoundary.js';
import { layoutStyles } from './Layout.js';

/** What a stack keeps mounted around each of its screens. */
export function ScreenLayout({ navigation, children }) {
  // An earlier screen's Undo would lie over this screen's first control, where a tap could hit it.
  useEffect(() => hideUndoToast(), []);
  return (
    <View style={layoutStyles.fill}>
      <BackButton />
      <ErrorBoundary navigation={navigation}>{children}</ErrorBoundary>
    </View>
  );
}
