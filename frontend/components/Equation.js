import { useEffect } from 'react';
import { Animated } from 'react-native';

import { formatSpokenProblem } from '../domain/formatting';
import { OPERATIONS } from '../domain/operations';
import useAnimation from '../hooks/useAnimation';
import useElementSize from '../hooks/useElementSize';
import useLayout from '../hooks/useLayout';
import { DIGIT_WIDTH_RATIO, useColors } from '../theme';
import Numeral from './Numeral';
import Row from './Row';

// The two operators, the answer box and the gaps, relative to the font size.
const FIXED_WIDTH_RATIO = 5.2;
const SHAKE_INTERPOLATION = {
  inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1],
  outputRange: [0, -10, 10, -6, 6, 0],
};

/** A horizontal problem and its answer. It shakes whenever `wrongAnswerCount` increases. */
export default function Equation({ problem, wrongAnswerCount, renderAnswer }) {
  const { primary } = useColors();
  const [{ width }, handleLayout] = useElementSize({ width: 300 });
  const [shakeProgress, startShake] = useAnimation({ durationMs: 350 });
  const maxFontSize = useLayout().isShort ? 32 : 46;
  const digitCount = `${problem.a}${problem.b}`.length;
  const widthRatio = digitCount * DIGIT_WIDTH_RATIO + FIXED_WIDTH_RATIO;
  const fontSize = Math.min(maxFontSize, Math.floor(width / widthRatio));
  const gap = fontSize / 4;

  useEffect(() => {
    if (wrongAnswerCount > 0) {
      startShake();
    }
  }, [wrongAnswerCount, startShake]);

  return (
    <Animated.View
      onLayout={handleLayout}
      style={{ transform: [{ translateX: shakeProgress.interpolate(SHAKE_INTERPOLATION) }] }}
    >
      <Row gap={gap} justify="center">
        <Row accessible aria-label={formatSpokenProblem(problem)} gap={gap}>
          <Numeral fontSize={fontSize}>{problem.a}</Numeral>
          <Numeral fontSize={fontSize} color={primary}>
            {OPERATIONS[problem.op].symbol}
          </Numeral>
          <Numeral fontSize={fontSize}>{problem.b}</Numeral>
          <Numeral fontSize={fontSize}>=</Numeral>
        </Row>
        {renderAnswer(fontSize)}
      </Row>
    </Animated.View>
  );
}
