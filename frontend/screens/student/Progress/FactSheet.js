import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import { PROBLEM_STATE_STYLES } from '../../../components/ProblemTile';
import Section from '../../../components/Section';
import Sheet from '../../../components/Sheet';
import { formatDate } from '../../../domain/calendar';
import { formatProblem } from '../../../domain/formatting';
import { FACT_LEVELS } from './factLevels';

export default function FactSheet({ fact, onClose }) {
  return (
    <Sheet title={formatProblem(fact)} subtitle={FACT_LEVELS[fact.level].label} onClose={onClose}>
      <Section title="Your last tries">
        {fact.attempts.length === 0 && (
          <ListRow
            icon="sparkles"
            title="No tries yet"
            subtitle="Look out for it on your next test."
          />
        )}
        {fact.attempts.map(({ finishedAt, given, isCorrect, responseTimeMs }, index) => {
          const { icon, tone } = PROBLEM_STATE_STYLES[isCorrect ? 'correct' : 'wrong'];
          const answerText = `${isCorrect ? 'Right' : 'Not quite'}: ${given}`;
          return (
            <ListRow
              key={index}
              icon={icon}
              iconTone={tone}
              title={given === null ? 'Skipped' : answerText}
              subtitle={formatDate(finishedAt)}
            >
              <AppText tone="neutral">{(responseTimeMs / 1000).toFixed(1)} sec</AppText>
            </ListRow>
          );
        })}
      </Section>
    </Sheet>
  );
}
