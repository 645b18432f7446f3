import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useConfirmationStore } from '../stores';

function findInsertedText(previousText, text) {
  const startIndex = text
    .split('')
    .findIndex((character, index) => character !== previousText[index]);
  return text.slice(startIndex, startIndex + text.length - previousText.length);
}

/**
 * Reports a hardware keyboard's digits, Backspace and Enter, without opening the soft keyboard.
 * It compares texts because Android sends no key events for a hardware keyboard, and it is
 * uncontrolled so that a key on screen never updates it.
 */
export default function HardwareKeyboardInput({ onDigit, onDelete, onSubmit }) {
  const isDialogOpen = useConfirmationStore((state) => state.request !== null);
  const inputRef = useRef(null);
  const textRef = useRef('');

  useEffect(() => {
    if (isDialogOpen) {
      inputRef.current.blur();
    } else {
      inputRef.current.focus();
    }
  }, [isDialogOpen]);

  function handleChangeText(text) {
    const previousText = textRef.current;
    textRef.current = text;
    if (text.length < previousText.length) {
      onDelete();
    } else {
      onDigit(findInsertedText(previousText, text));
    }
  }

  function handleKeyPress({ nativeEvent }) {
    if (nativeEvent.key === 'Backspace' && textRef.current === '') {
      onDelete();
    }
  }

  return (
    <TextInput
      ref={inputRef}
      aria-hidden
      testID="hardware-keyboard-input"
      autoFocus
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      autoCorrect={false}
      autoComplete="off"
      blurOnSubmit={false}
      caretHidden
      onChangeText={handleChangeText}
      onKeyPress={handleKeyPress}
      onSubmitEditing={onSubmit}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
