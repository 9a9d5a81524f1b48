import { Platform } from 'react-native';

/** Tags are mostly digits but may hold letters: these layouts show digits without a mode switch. */
export const TAG_KEYBOARD = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
  autoCapitalize: 'characters',
  autoCorrect: false,
};

/** `TextInput` props for each field type of `src/herd/fields.js`. */
export const FIELD_KEYBOARDS = {
  tag: TAG_KEYBOARD,
  text: { autoCapitalize: 'words', autoCorrect: false },
  notes: { multiline: true },
  // An iOS number pad has no return key. `enterKeyHint` adds a toolbar button that closes it.
  integer: { inputMode: 'numeric', enterKeyHint: 'done' },
  weight: { inputMode: 'decimal', enterKeyHint: 'done' },
  money: { inputMode: 'decimal', enterKeyHint: 'done' },
};
