import { useState } from 'react';

import AppText from '../../../components/AppText';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import NewAchievementsCard from '../../../components/NewAchievementsCard';
import ProblemGrid from '../../../components/ProblemGrid';
import Screen from '../../../components/Screen';
import TestEmailStatus from '../../../components/TestEmailStatus';
import TestLoader from '../../../components/TestLoader';
import { isCorrectable } from '../../../domain/corrections';
import { isReached } from '../../../domain/testLifecycle';
import useAdultNavigation from '../../../hooks/useAdultNavigation';
import { useHistoryStore } from '../../../stores';
import { GRID_MAX_WIDTH } from '../../../theme';
import CorrectionSheet from './CorrectionSheet';
import ReviewSummaryCard from './ReviewSummaryCard';

const TITLE = 'Review';

function Review({ test }) {
  const submitCorrection = useHistoryStore((state) => state.submitCorrection);
  const openAdultScreen = useAdultNavigation();
  const [selectedProblem, setSelectedProblem] = useState(null);
  const [newUnlocks, setNewUnlocks] = useState([]);
  const testParams = { profileId: test.profileId, testId: test.id };
  const isFinished = test.status === 'finished';
  const problems = isFinished ? test.problems : test.problems.filter(isReached);
  const correctableCount = problems.filter(isCorrectable).length;

  async function handleCorrect(answer) {
    setSelectedProblem(null);
    const outcome = await submitCorrection({
      ...testParams,
      problemIndex: selectedProblem.index,
      answer,
    });
    setNewUnlocks(outcome.newUnlocks);
  }

  const header = (
    <>
      <Header title={TITLE}>
        {isFinished && (
          <>
            <IconButton
              icon="mail"
              label="Email"
              onPress={() => openAdultScreen('EmailResults', testParams)}
            />
            <IconButton
              icon="print"
              label="Print"
              onPress={() => openAdultScreen('Print', testParams)}
            />
          </>
        )}
      </Header>
      <NewAchievementsCard unlocks={newUnlocks} />
    </>
  );

  const overlay = selectedProblem && (
    <CorrectionSheet
      problem={selectedProblem}
      onCorrect={handleCorrect}
      onClose={() => setSelectedProblem(null)}
    />
  );

  return (
    <Screen header={header} overlay={overlay} isWide>
      <ReviewSummaryCard test={test} correctableCount={correctableCount} />
      <TestEmailStatus testId={test.id} />
      <AppText tone="neutral">
        {correctableCount > 0 ? 'Tap a red problem to try it again.' : 'Nothing left to correct.'}
      </AppText>
      <ProblemGrid
        problems={problems}
        isLarge
        screenMaxWidth={GRID_MAX_WIDTH}
        onCorrect={setSelectedProblem}
      />
    </Screen>
  );
}

export default function ReviewScreen() {
  return <TestLoader title={TITLE} component={Review} />;
}
