import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { createStylesHook, SHADOW, SIZES } from '../../components/theme.js';
import { Touchable } from '../../components/Touchable.js';

const MODE_KEY = 'mode';
const DELETE_KEY = 'delete';
const TAG_ROWS = chunk([...'123456789', MODE_KEY, '0', DELETE_KEY], 3);
const NUMBER_ROWS = chunk([...'123456789.0', DELETE_KEY], 3);
const LETTER_ROWS = chunk([...'ABCDEFGHIJKLMNOPQRSTUVWX', MODE_KEY, ...'YZ-/', DELETE_KEY], 6);
const SYMBOL_LABELS = { '.': 'Decimal point', '-': 'Dash', '/': 'Slash' };
const MAX_FONT_SCALE = 1.2;

const useStyles = createStylesHook((colors) => ({
  // Six 48 pt keys fit a 320 pt screen only by reaching into the gutters.
  letterPad: { marginHorizontal: -SIZES.gutter / 2 },
  row: { flexGrow: 1, flexDirection: 'row' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.cardRadius,
    backgroundColor: colors.card,
    ...SHADOW,
  },
  character: { fontSize: 28, fontWeight: 'bold' },
}));

/** With `hasLetters`, ABC shows the letters for one key, since most tags have only one. */
export function Keypad({ minHeight, hasLetters, onCharacter, onDelete, onClear }) {
  const styles = useStyles();
  const [isLetterMode, setIsLetterMode] = useState(false);
  const showsLetters = hasLetters && isLetterMode;
  const digitRows = hasLetters ? TAG_ROWS : NUMBER_ROWS;
  const gap = showsLetters ? 3 : 6;

  function typeCharacter(character) {
    setIsLetterMode(false);
    onCharacter(character);
  }

  function getKeyProps(key) {
    if (key === DELETE_KEY) {
      const children = <Icon name="backspace-outline" size={28} />;
      return { 'aria-label': 'Delete', onPress: onDelete, onLongPress: onClear, children };
    }
    if (key === MODE_KEY) {
      return {
        'aria-label': showsLetters ? 'Digits' : 'Letters',
        onPress: () => setIsLetterMode(!showsLetters),
        children: (
          <Text variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {showsLetters ? '123' : 'ABC'}
          </Text>
        ),
      };
    }
    return {
      'aria-label': SYMBOL_LABELS[key] ?? key,
      onPress: () => typeCharacter(key),
      children: (
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.character}>
          {key}
        </Text>
      ),
    };
  }

  return (
    <View testID="keypad" style={[{ minHeight, gap }, showsLetters && styles.letterPad]}>
      {(showsLetters ? LETTER_ROWS : digitRows).map((keys) => (
        <View key={keys.join()} style={[styles.row, { gap }]}>
          {keys.map((key) => (
            <Touchable key={key} style={styles.key} {...getKeyProps(key)} />
          ))}
        </View>
      ))}
    </View>
  );
}
