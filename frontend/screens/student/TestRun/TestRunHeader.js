import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { useTestRunStore } from '../../../stores';
import { createStylesHook, RADIUS, SPACING } from '../../../theme';
import CountdownClock from './CountdownClock';

const selectProblemNumber = (state) => state.problem.index + 1;

function ProblemCounter({ problemCount }) {
  const problemNumber = useTestRunStore(selectProblemNumber);
  return (
    <AppText variant="heading" isCompact aria-label={`Problem ${problemNumber} of ${problemCount}`}>
      {problemNumber}
      <AppText variant="heading" tone="neutral" isCompact>
        /{problemCount}
      </AppText>
    </AppText>
  );
}

function ProgressBar({ problemCount }) {
  const styles = useStyles();
  const problemNumber = useTestRunStore(selectProblemNumber);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${(100 * problemNumber) / problemCount}%` }]} />
    </View>
  );
}

export default function TestRunHeader({ onFinish }) {
  const styles = useStyles();
  const { problemCount, timerSeconds, hideClock } = useTestRunStore((state) => state.test.settings);

  return (
    <>
      <Row gap={SPACING.xs}>
        <View style={styles.side}>
          <ProblemCounter problemCount={problemCount} />
        </View>
        {timerSeconds !== null && !hideClock && <CountdownClock />}
        <View style={[styles.side, styles.endSide]}>
          <Button label="Finish" variant="secondary" isSmall onPress={onFinish} />
        </View>
      </Row>
      <ProgressBar problemCount={problemCount} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  side: { flex: 1 },
  endSide: { alignItems: 'flex-end' },
  track: { height: 8, marginTop: 2, borderRadius: RADIUS.round, backgroundColor: colors.border },
  fill: { flex: 1, minWidth: 8, borderRadius: RADIUS.round, backgroundColor: colors.primary },
}));
