import { useCallback, useState } from 'react';

import AppText from '../../../components/AppText';
import Grid from '../../../components/Grid';
import Header from '../../../components/Header';
import LoadingState from '../../../components/LoadingState';
import NoTestsState from '../../../components/NoTestsState';
import Screen from '../../../components/Screen';
import { isScoredTest } from '../../../domain/scoring';
import useHistoryQuery from '../../../hooks/useHistoryQuery';
import useLayout from '../../../hooks/useLayout';
import useRatedFacts from '../../../hooks/useRatedFacts';
import ChartsCard from './ChartsCard';
import FactMapCard from './FactMapCard';
import FactSheet from './FactSheet';

const CHART_QUERY = { limit: 30, filter: isScoredTest };

export default function ProgressScreen({ route }) {
  const { profileId } = route.params;
  const result = useHistoryQuery(
    useCallback((history) => history.loadSummaries(profileId, CHART_QUERY), [profileId]),
  );
  const factsByOperation = useRatedFacts(profileId);
  const [selectedFact, setSelectedFact] = useState(null);
  const { isTablet, isLandscape } = useLayout();
  const isSideBySide = isTablet && isLandscape;
  const testCount = result?.summaries.length;

  const header = (
    <Header title="Progress">
      {testCount > 1 && (
        <AppText variant="caption" tone="neutral" isCompact>
          Last {testCount} tests
        </AppText>
      )}
    </Header>
  );

  return (
    <Screen
      header={header}
      isWide={isSideBySide}
      overlay={
        selectedFact && <FactSheet fact={selectedFact} onClose={() => setSelectedFact(null)} />
      }
    >
      {!result && <LoadingState />}
      {testCount === 0 && (
        <NoTestsState
          title="Your chart starts here"
          message="Finish a test to see your score and speed grow."
          isUnreadable={result.hasUnreadablePage}
        />
      )}
      <Grid columnCount={isSideBySide ? 2 : 1}>
        {testCount > 0 && <ChartsCard summaries={result.summaries.toReversed()} />}
        {result && factsByOperation && (
          <FactMapCard
            factsByOperation={factsByOperation}
            initialOperation={result.summaries[0]?.settings.operation}
            onSelectFact={setSelectedFact}
          />
        )}
      </Grid>
    </Screen>
  );
}
