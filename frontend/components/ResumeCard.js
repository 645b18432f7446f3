import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { formatDuration } from '../domain/formatting';
import { getFirstName } from '../domain/profile';
import { findCurrentProblem, getRemainingSeconds } from '../domain/testLifecycle';
import { useConfirmationStore, useHistoryStore, useTestRunStore } from '../stores';
import { SPACING } from '../theme';
import Avatar from './Avatar';
import Button from './Button';
import Card from './Card';
import Grid from './Grid';
import ListRow from './ListRow';

function formatProgress(test) {
  const position = `Problem ${findCurrentProblem(test).index + 1} of ${test.settings.problemCount}`;
  const remainingSeconds = getRemainingSeconds(test);
  return remainingSeconds === null
    ? position
    : `${position} · ${formatDuration(remainingSeconds)} left`;
}

/** Offers to resume or abandon the student's interrupted test, until its time runs out. */
export default function ResumeCard({ student }) {
  const { profile, interruptedTest } = student;
  const navigation = useNavigation();
  const resumeTest = useTestRunStore((state) => state.resumeTest);
  const advanceInterruptedTests = useHistoryStore((state) => state.advanceInterruptedTests);
  const abandonInterruptedTest = useHistoryStore((state) => state.abandonInterruptedTest);
  const requestConfirmation = useConfirmationStore((state) => state.requestConfirmation);

  useFocusEffect(
    useCallback(() => {
      advanceInterruptedTests();
      const interval = setInterval(advanceInterruptedTests, 1000);
      return () => clearInterval(interval);
    }, [advanceInterruptedTests]),
  );

  /** Opens the screen above the student's Home, also when this card is on Profiles. */
  function openAboveHome(routeName) {
    navigation.navigate('Home', { profileId: profile.id });
    navigation.navigate(routeName, { profileId: profile.id });
  }

  function handleResume() {
    resumeTest(interruptedTest);
    openAboveHome('TestRun');
  }

  async function handleStartOver() {
    const isConfirmed = await requestConfirmation({
      icon: 'refresh',
      title: 'Start over?',
      message: 'This test will show as "Not finished" and won\'t be scored.',
      confirmLabel: 'Start over',
    });
    if (isConfirmed) {
      await abandonInterruptedTest(profile.id);
      openAboveHome('TestSetup');
    }
  }

  return (
    <Card tone="primary">
      <ListRow
        leading={<Avatar profile={profile} />}
        title={`${getFirstName(profile.name)}'s test is waiting`}
        subtitle={formatProgress(interruptedTest)}
      />
      <Grid columnCount={2} gap={SPACING.sm}>
        <Button label="Start over" variant="secondary" onPress={handleStartOver} />
        <Button
          label="Resume"
          accessibleLabel={`Resume ${profile.name}'s test`}
          onPress={handleResume}
        />
      </Grid>
    </Card>
  );
}
