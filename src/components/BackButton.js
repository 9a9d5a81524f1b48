import { useNavigation } from '@react-navigation/native';
import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button.js';
import { CONTENT_COLUMN } from './theme.js';

const styles = StyleSheet.create({
  overlay: { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' },
  header: { ...CONTENT_COLUMN, alignItems: 'flex-start', padding: 4, pointerEvents: 'box-none' },
});

export const HasBackButtonContext = createContext(false);

/**
 * Overlays the start of `Screen`'s header. It is mounted outside the screen, because a loaded screen
 * replaces its loading one, which would cancel a press that is in progress.
 */
export function BackButton() {
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top, left, right }]}>
      <View style={styles.header}>
        <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
      </View>
    </View>
  );
}
