import { parseISO } from 'date-fns/parseISO';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import ProblemGrid from '../../../components/ProblemGrid';
import { formatDate } from '../../../domain/calendar';
import { formatRange, formatResultTitle, formatTimeUsed } from '../../../domain/formatting';
import { OPERATIONS } from '../../../domain/operations';

/** Shows every field of `summary`, which is all that leaves the device about the student. */
export default function SummaryPreview({ summary, profile }) {
  const { settings } = summary;
  const details = [
    `${OPERATIONS[settings.operation].title} · ${formatRange(settings)} · ${formatTimeUsed(summary)}`,
    `${formatDate(parseISO(summary.testDate))} · Feedback ${settings.instantFeedback ? 'on' : 'off'}`,
  ];

  return (
    <Card>
      <AppText role="heading" variant="label" tone="neutral">
        Preview
      </AppText>
      <ListRow
        leading={<Avatar profile={profile} size={44} />}
        title={formatResultTitle(summary)}
        subtitle={details.join('\n')}
      />
      <ProblemGrid problems={summary.problems} />
      <AppText variant="footnote" tone="neutral">
        Only this summary, your note and the addresses leave the device.
      </AppText>
    </Card>
  );
}
