import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { hideUndoToast } from '../state/dialogs.js';
import { BackButton, HasBackButtonContext } from './BackButton.js';
import { ErrorBoundary } from './ErrorBoundary.js';
import { layoutStyles } from './Layout.js';

/** What a navigator keeps mounted around each of its screens. */
export function ScreenLayout({ route, navigation, children }) {
  const hasBackButton = useNavigationState(
    ({ type, routes }) => type === 'stack' && routes[0].key !== route.key,
  );
  // An earlier screen's Undo would lie over this screen's first control, where a tap could hit it.
  useEffect(() => hideUndoToast(), []);
  return (
    <View style={layoutStyles.fill}>
      {hasBackButton ? <BackButton /> : null}
      <HasBackButtonContext value={hasBackButton}>
        <ErrorBoundary navigation={navigation}>{children}</ErrorBoundary>
      </HasBackButtonContext>
    </View>
  );
}
