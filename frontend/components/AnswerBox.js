import { View } from 'react-native';

import { MAX_ANSWER_DIGITS } from '../domain/answerEntry';
import { DIGIT_WIDTH_RATIO, useColors } from '../theme';
import Numeral from './Numeral';

const BORDER_WIDTH = 3;
const PADDING_RATIO = 0.16;

/** The distance from the box's outer edge to its digits. */
export const getAnswerBoxInset = (fontSize) => BORDER_WIDTH + fontSize * PADDING_RATIO;

/** @param {'correct' | 'wrong' | null} feedback The tone of the box. */
export default function AnswerBox({ entry, feedback, fontSize, align = 'center' }) {
  const colors = useColors();
  const tone = colors.tones[feedback] ?? { ...colors.tones.surface, border: colors.primary };
  const digitsWidth = Math.ceil(MAX_ANSWER_DIGITS * DIGIT_WIDTH_RATIO * fontSize) + 2;
  const boxStyle = {
    width: digitsWidth + 2 * getAnswerBoxInset(fontSize),
    paddingHorizontal: fontSize * PADDING_RATIO,
    borderRadius: fontSize * 0.3,
    borderWidth: BORDER_WIDTH,
    borderColor: tone.border,
    backgroundColor: tone.fill,
  };

  return (
    <View
      accessible
      aria-label={`Your answer: ${entry || 'blank'}`}
      aria-live="polite"
      style={boxStyle}
    >
      <Numeral fontSize={fontSize} color={tone.text} align={align}>
        {entry}
      </Numeral>
    </View>
  );
}
