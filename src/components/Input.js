import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useInputStyles } from './inputStyles.js';
import { MAX_TEXT_SCALE, useColors } from './theme.js';

/** A white text box. `accessory` is shown inside it, after the text. */
export function Input({
  label,
  isInvalid,
  accessory,
  onFocus,
  onBlur,
  style,
  textStyle,
  ...props
}) {
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={useColors().mutedText}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.text, props.multiline && styles.multiline, textStyle]}
        {...props}
      />
      {accessory}
    </View>
  );
}
