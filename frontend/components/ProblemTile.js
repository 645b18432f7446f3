import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatProblem, formatSpokenResult } from '../domain/formatting';
import { calculateAnswer } from '../domain/operations';
import { RADIUS, SPACING, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

export const PROBLEM_STATE_STYLES = {
  correct: { tone: 'correct', icon: 'checkmark-sharp' },
  wrong: { tone: 'wrong', icon: 'close-sharp' },
  unanswered: { tone: 'wrong', icon: 'close-sharp' },
  corrected: { tone: 'corrected', icon: 'pencil' },
};

/** A problem and the student's answer. The right answer shows only once it is corrected. */
export default memo(function ProblemTile({ problem, isLarge, onPress }) {
  const { tone, icon } = PROBLEM_STATE_STYLES[problem.state];
  const backgroundColor = useColors().tones[tone].fill;
  const isCorrected = problem.state === 'corrected';
  const shownAnswer = isCorrected ? calculateAnswer(problem) : problem.given;
  const label = formatSpokenResult(problem);
  const tileStyle = [styles.tile, isLarge && styles.largeTile, { backgroundColor }];

  const content = (
    <>
      <AppText variant={isLarge ? 'body' : 'footnote'} tone={tone} isCompact>
        {formatProblem(problem)}
      </AppText>
      <Row gap={2} justify="center" isWrapping>
        {isCorrected && problem.given !== null && (
          <AppText variant="footnote" tone={tone} isCompact style={styles.firstAnswer}>
            {problem.given}
          </AppText>
        )}
        <AppText
          variant={isLarge ? 'number' : 'rowTitle'}
          tone={tone}
          isCompact
          style={shownAnswer === null && styles.blank}
        >
          {shownAnswer ?? 'blank'}
        </AppText>
        <Icon name={icon} size={isLarge ? 16 : 14} tone={tone} />
      </Row>
    </>
  );

  if (onPress) {
    return (
      <Touchable label={label} onPress={() => onPress(problem)} style={tileStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible aria-label={label} style={tileStyle}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.small },
  largeTile: { paddingVertical: 10, borderRadius: RADIUS.control },
  blank: { fontSize: 12 },
  firstAnswer: { marginRight: SPACING.xs / 2, textDecorationLine: 'line-through' },
});
