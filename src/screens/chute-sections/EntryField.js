import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Input } from '../../components/Input.js';
import { useInputStyles } from '../../components/inputStyles.js';
import { Text } from '../../components/Text.js';
import { setFieldText } from '../../herd/chute/entryInput.js';
import { useDialogStore } from '../../state/dialogs.js';

const MAX_LARGE_TEXT_LENGTH = 6;
// Half of a 320 pt screen would hide the last digits of an electronic id.
const MAX_HALF_WIDTH_LENGTH = 11;

const styles = StyleSheet.create({
  field: { flex: 1, gap: 2 },
  wideField: { flex: 1.5 },
  largeText: { fontSize: 30, fontWeight: 'bold', paddingVertical: 0 },
});

/**
 * The tag or the value. The active one holds the focus with no soft keyboard, so that a tag reader
 * can type into it while the keypad stays visible.
 */
export function EntryField({
  name,
  label,
  placeholder,
  inputStore,
  lastEntry,
  isCompact,
  onSubmit,
}) {
  const inputStyles = useInputStyles();
  const inputRef = useRef(null);
  const isFocusRequested = useRef(false);
  const input = useStore(inputStore);
  const isScreenFocused = useIsFocused();
  const hasDialog = useDialogStore((state) => Boolean(state.dialog));
  const isActive = input.activeField === name;
  const text = input[name];

  // A control that changes `input` or `lastEntry`, such as Undo, may have taken the focus.
  useLayoutEffect(() => {
    if (!isActive || !isScreenFocused || hasDialog || inputRef.current.isFocused()) return;
    isFocusRequested.current = true;
    inputRef.current.focus();
  }, [isActive, isScreenFocused, hasDialog, input, lastEntry]);

  /** A requested focus is reported asynchronously, when the other field may already be active. */
  function handleFocus() {
    if (!isFocusRequested.current) inputStore.setState({ activeField: name });
    isFocusRequested.current = false;
  }

  return (
    <View style={[styles.field, text.length > MAX_HALF_WIDTH_LENGTH && styles.wideField]}>
      {isCompact ? null : (
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      )}
      <Input
        ref={inputRef}
        label={label}
        placeholder={isCompact ? label : placeholder}
        value={text}
        onChangeText={(newText) =>
          inputStore.setState((current) => setFieldText(current, name, newText))
        }
        onFocus={handleFocus}
        onSubmitEditing={onSubmit}
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.2}
        style={isActive && inputStyles.focused}
        textStyle={text !== '' && text.length <= MAX_LARGE_TEXT_LENGTH && styles.largeText}
      />
    </View>
  );
}
