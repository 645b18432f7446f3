import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { formatDuration, formatSpokenDuration } from '../../../domain/formatting';
import { getRemainingSeconds } from '../../../domain/testLifecycle';
import { useTestRunStore } from '../../../stores';
import { RADIUS, SPACING, useColors } from '../../../theme';

const WARNING_SECONDS = 10;

export default function CountdownClock() {
  const remainingSeconds = useTestRunStore((state) => getRemainingSeconds(state.test));
  const tone = remainingSeconds <= WARNING_SECONDS ? 'warning' : 'primary';
  const backgroundColor = useColors().tones[tone].fill;

  return (
    <Row
      accessible
      role="timer"
      aria-label={`${formatSpokenDuration(remainingSeconds)} left`}
      gap={SPACING.xs}
      style={[styles.clock, { backgroundColor }]}
    >
      <Icon name="timer" size={22} tone={tone} />
      <AppText variant="heading" tone={tone} isCompact>
        {formatDuration(remainingSeconds)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: { minHeight: 46, paddingHorizontal: 14, borderRadius: RADIUS.round },
});
