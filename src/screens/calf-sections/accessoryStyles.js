import { StyleSheet } from 'react-native';

/** For a button inside a text box, which has padding of its own. */
export const accessoryStyles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: 0 },
});
