import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import ListRow from '../../../components/ListRow';
import { PROBLEM_STATE_STYLES } from '../../../components/ProblemTile';
import Row from '../../../components/Row';
import { formatDayAndTime } from '../../../domain/calendar';
import { formatRange, formatScore } from '../../../domain/formatting';
import { OPERATIONS } from '../../../domain/operations';
import { getTestDate, isTargetedPractice } from '../../../domain/testLifecycle';

export default function ReviewSummaryCard({ test, correctableCount }) {
  const { settings } = test;
  const scopeText = isTargetedPractice(test) ? 'tricky facts' : formatRange(settings);
  return (
    <Card>
      <ListRow
        title={`${OPERATIONS[settings.operation].title}, ${scopeText}`}
        subtitle={formatDayAndTime(getTestDate(test))}
      >
        {test.status === 'finished' ? (
          <AppText variant="title" isCompact>
            {formatScore(test)}
          </AppText>
        ) : (
          <Chip label="Not finished" />
        )}
      </ListRow>
      <Row gap={6} isWrapping>
        <Chip {...PROBLEM_STATE_STYLES.correct} label={`${test.correctCount} right`} />
        <Chip {...PROBLEM_STATE_STYLES.wrong} label={`${correctableCount} to correct`} />
        <Chip {...PROBLEM_STATE_STYLES.corrected} label={`${test.correctedCount} corrected`} />
      </Row>
    </Card>
  );
}
