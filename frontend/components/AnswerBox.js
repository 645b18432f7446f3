import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_ANSWER_DIGITS } from '../domain/answerEntry';
import { DIGIT_WIDTH_RATIO, useColors } from '../theme';
import Numeral from './Numeral';

const BORDER_WIDTH = 3;
const PADDING_RATIO = 0.16;

/** The distance from the box's outer edge to its digits. */
export const getAnswerBoxInset = (fontSize) => BORDER_WIDTH + fontSize * PADDING_RATIO;

/**
 * Shows `entry` and receives a hardware keyboard's input, without opening the soft keyboard.
 *
 * @param {'correct' | 'wrong' | null} feedback The tone of the box.
 */
export default function AnswerBox({
  entry,
  feedback,
  fontSize,
  align = 'center',
  onChangeEntry,
  onSubmit,
}) {
  const colors = useColors();
  const inputRef = useRef(null);
  const tone = colors.tones[feedback] ?? { ...colors.tones.surface, border: colors.primary };
  const digitsWidth = Math.ceil(MAX_ANSWER_DIGITS * DIGIT_WIDTH_RATIO * fontSize) + 2;
  const boxStyle = {
    width: digitsWidth + 2 * getAnswerBoxInset(fontSize),
    paddingHorizontal: fontSize * PADDING_RATIO,
    borderRadius: fontSize * 0.3,
    borderColor: tone.border,
    backgroundColor: tone.fill,
  };

  return (
    <View
      accessible
      aria-label={`Your answer: ${entry || 'blank'}`}
      aria-live="polite"
      onTouchEnd={() => inputRef.current.focus()}
      style={[styles.box, boxStyle]}
    >
      <Numeral fontSize={fontSize} color={tone.text} align={align}>
        {entry}
      </Numeral>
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
        value={entry}
        onChangeText={onChangeEntry}
        onSubmitEditing={onSubmit}
        style={styles.hiddenInput}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: BORDER_WIDTH },
  hiddenInput: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
