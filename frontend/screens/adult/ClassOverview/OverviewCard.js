import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import { formatDay } from '../../../domain/calendar';
import { TREND_LABELS } from '../../../domain/classOverview';
import { formatProblem, formatRate } from '../../../domain/formatting';
import { OPERATIONS } from '../../../domain/operations';
import { SPACING } from '../../../theme';

const TREND_STYLES = {
  up: { icon: 'trending-up', tone: 'correct' },
  flat: { icon: 'arrow-forward', tone: 'neutral' },
  down: { icon: 'trending-down', tone: 'warning' },
};

export default memo(function OverviewCard({ row }) {
  const { profile, operation, lastPracticeDay, scorePercent, problemsPerMinute, trend, weakFacts } =
    row;
  const dayText = lastPracticeDay ? formatDay(parseISO(lastPracticeDay)) : 'No practice yet';

  return (
    <Card accessible style={styles.card}>
      <ListRow
        leading={<Avatar profile={profile} size={44} />}
        title={profile.name}
        subtitle={operation ? `${dayText} · ${OPERATIONS[operation].title}` : dayText}
      />
      {operation && (
        <Row gap={6} isWrapping>
          <Chip tone="primary" label={`${scorePercent}% right`} />
          {problemsPerMinute !== null && (
            <Chip tone="secondary" label={`${formatRate(problemsPerMinute)} a minute`} />
          )}
          {trend && <Chip {...TREND_STYLES[trend]} label={TREND_LABELS[trend]} />}
        </Row>
      )}
      {weakFacts.length > 0 && (
        <AppText variant="caption" tone="neutral">
          Tricky: {weakFacts.map(formatProblem).join(', ')}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, paddingVertical: SPACING.md },
});
