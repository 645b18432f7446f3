import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CelebrationCard from '../../../components/CelebrationCard';
import Grid from '../../../components/Grid';
import NewAchievementsCard from '../../../components/NewAchievementsCard';
import ProblemGrid from '../../../components/ProblemGrid';
import Screen from '../../../components/Screen';
import StatCard from '../../../components/StatCard';
import TestEmailStatus from '../../../components/TestEmailStatus';
import { formatDuration, formatRate, formatSpokenDuration } from '../../../domain/formatting';
import {
  calculateCorrectPerMinute,
  calculateProblemsPerMinute,
  countUncorrected,
} from '../../../domain/scoring';
import useAdultNavigation from '../../../hooks/useAdultNavigation';
import useLayout from '../../../hooks/useLayout';
import useStudent from '../../../hooks/useStudent';
import useTest from '../../../hooks/useTest';
import { useTestRunStore } from '../../../stores';
import { GRID_MAX_WIDTH, SPACING } from '../../../theme';
import ScoreCard from './ScoreCard';

// The buttons appear where the keypad was, under the finger of a student who is still typing.
const INPUT_DELAY_MS = 700;

export default function ResultsScreen({ navigation, route }) {
  const { profileId } = route.params;
  const { profile } = useStudent(profileId);
  const endedTest = useTestRunStore((state) => state.test);
  const outcome = useTestRunStore((state) => state.outcome);
  const testParams = { profileId, testId: endedTest.id };
  // The stored test includes the corrections that the student makes in Review.
  const test = useTest(testParams) ?? endedTest;
  const openAdultScreen = useAdultNavigation();
  const { isNarrow, isTablet } = useLayout();
  const [isInputEnabled, setIsInputEnabled] = useState(endedTest.endedBy === 'user');

  useEffect(() => {
    const timer = setTimeout(() => setIsInputEnabled(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const actions = [
    { label: 'Review', icon: 'pencil', onPress: () => navigation.navigate('Review', testParams) },
    { label: 'Email', icon: 'mail', onPress: () => openAdultScreen('EmailResults', testParams) },
    { label: 'Print', icon: 'print', onPress: () => openAdultScreen('Print', testParams) },
  ];

  const footer = (
    <View pointerEvents={isInputEnabled ? 'auto' : 'none'} style={styles.footer}>
      <Grid columnCount={3} gap={SPACING.sm}>
        {actions.map(({ label, icon, onPress }) => (
          <Button
            key={label}
            label={label}
            icon={isNarrow ? null : icon}
            variant="secondary"
            isSmall
            onPress={onPress}
          />
        ))}
      </Grid>
      <Button label="Done" onPress={() => navigation.popTo('Home', { profileId })} />
    </View>
  );

  return (
    <Screen footer={footer} isWide>
      <ScoreCard test={test} profile={profile} />
      <Grid columnCount={3} gap={SPACING.sm}>
        <StatCard
          label="Time used"
          value={formatDuration(test.elapsedSeconds)}
          spokenValue={formatSpokenDuration(test.elapsedSeconds)}
        />
        <StatCard label="Per minute" value={formatRate(calculateProblemsPerMinute(test))} />
        <StatCard label="To correct" value={countUncorrected(test)} />
      </Grid>
      {outcome.isPersonalBest && (
        <CelebrationCard
          icon="rocket"
          title="New personal best"
          subtitle={`${formatRate(calculateCorrectPerMinute(test))} right answers a minute`}
        />
      )}
      <NewAchievementsCard unlocks={outcome.newUnlocks} />
      <TestEmailStatus testId={test.id} />
      <Card style={styles.answers}>
        <AppText role="heading" variant="label" tone="neutral" style={styles.answersTitle}>
          Your answers
        </AppText>
        <ProblemGrid problems={test.problems} isLarge={isTablet} screenMaxWidth={GRID_MAX_WIDTH} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  answers: { padding: SPACING.md },
  answersTitle: { marginTop: 2, marginLeft: SPACING.xs },
});
