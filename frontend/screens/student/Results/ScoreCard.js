import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Numeral from '../../../components/Numeral';
import { AnimatedProgressRing } from '../../../components/ProgressRing';
import { formatScore } from '../../../domain/formatting';
import { getFirstName } from '../../../domain/profile';
import { calculateScorePercent, isPerfectScore } from '../../../domain/scoring';
import useLayout from '../../../hooks/useLayout';
import useMountAnimation from '../../../hooks/useMountAnimation';
import { SPACING, useColors } from '../../../theme';
import Confetti from './Confetti';

const END_LABELS = { completed: 'Completed', timeout: 'Timed out', user: 'Finished early' };

const MESSAGES = [
  { minPercent: 100, text: 'Perfect' },
  { minPercent: 80, text: 'Great work' },
  { minPercent: 50, text: 'Good effort' },
  { minPercent: 0, text: 'Keep going' },
];

export default function ScoreCard({ test, profile }) {
  const { surface } = useColors();
  const { isNarrow } = useLayout();
  const progress = useMountAnimation({ durationMs: 700, useNativeDriver: false });
  const percent = calculateScorePercent(test);
  const scoreText = formatScore(test);
  const message = MESSAGES.find(({ minPercent }) => percent >= minPercent).text;

  return (
    <Card tone="primary" style={styles.card}>
      <AnimatedProgressRing
        size={isNarrow ? 96 : 120}
        strokeWidth={isNarrow ? 10 : 12}
        progress={progress}
        fraction={percent / 100}
        trackColor={surface}
      >
        <Numeral fontSize={isNarrow ? 22 : 28}>{percent}%</Numeral>
      </AnimatedProgressRing>
      <View style={styles.text}>
        <AppText variant="label" tone="neutral">
          {END_LABELS[test.endedBy]}
        </AppText>
        <Numeral
          fontSize={isNarrow || scoreText.length > 5 ? 34 : 48}
          aria-label={`${test.correctCount} of ${test.settings.problemCount} right`}
        >
          {scoreText}
        </Numeral>
        <AppText role="heading" variant="rowTitle">
          {message}, {getFirstName(profile.name)}!
        </AppText>
      </View>
      {isPerfectScore(test) && <Confetti />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
    paddingRight: SPACING.sm,
    overflow: 'hidden',
  },
  text: { flex: 1 },
});
