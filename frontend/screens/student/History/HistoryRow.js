import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Icon from '../../../components/Icon';
import Numeral from '../../../components/Numeral';
import ProgressRing from '../../../components/ProgressRing';
import Row from '../../../components/Row';
import SwipeToDelete from '../../../components/SwipeToDelete';
import { formatTime } from '../../../domain/calendar';
import { formatScore, formatSettings } from '../../../domain/formatting';
import { OPERATIONS } from '../../../domain/operations';
import { calculateScorePercent } from '../../../domain/scoring';
import { getTestDate, isTargetedPractice } from '../../../domain/testLifecycle';
import { SPACING, useColors } from '../../../theme';
import { getTestBadge } from './getTestBadge';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete test' }];

export default memo(function HistoryRow({ summary, onOpen, onDelete }) {
  const { primary, secondary } = useColors();
  const isFinished = summary.status === 'finished';
  const percent = isFinished ? calculateScorePercent(summary) : 0;
  const title = isFinished ? formatScore(summary) : 'Not finished';
  const badge = getTestBadge(summary);
  const description = isTargetedPractice(summary)
    ? `Tricky facts · ${OPERATIONS[summary.settings.operation].title}`
    : formatSettings(summary.settings);
  const time = formatTime(getTestDate(summary));

  return (
    <SwipeToDelete onDelete={() => onDelete(summary)}>
      <Card
        label={[title, badge?.label, description, time].filter(Boolean).join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(summary)}
        onPress={() => onOpen(summary)}
        style={styles.card}
      >
        <ProgressRing
          size={56}
          strokeWidth={6}
          fraction={percent / 100}
          color={isTargetedPractice(summary) ? secondary : primary}
        >
          {isFinished ? (
            <Numeral fontSize={14}>{percent}%</Numeral>
          ) : (
            <Icon name="pause" tone="neutral" />
          )}
        </ProgressRing>
        <View style={styles.text}>
          <Row gap={0} isWrapping>
            <AppText variant="heading" style={styles.title}>
              {title}
            </AppText>
            {badge && <Chip {...badge} />}
          </Row>
          <AppText variant="caption" tone="neutral">
            {description}
          </AppText>
          <AppText variant="footnote" tone="neutral">
            {time}
          </AppText>
        </View>
        <Icon name="chevron-forward" tone="neutral" />
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  text: { flex: 1 },
  title: { marginRight: SPACING.sm },
});
