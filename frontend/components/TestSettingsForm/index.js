import { formatCount } from '../../domain/formatting';
import {
  INITIAL_TEST_SETTINGS,
  OPERAND_LIMITS,
  PROBLEM_COUNT_LIMITS,
  TIMER_MINUTES_LIMITS,
} from '../../domain/testSettings';
import ListRow from '../ListRow';
import Section from '../Section';
import SliderCard from '../SliderCard';
import Stepper from '../Stepper';
import SwitchRow from '../SwitchRow';
import AdvancedOptions from './AdvancedOptions';
import OperationPicker from './OperationPicker';

function formatSecondsPerProblem({ timerSeconds, problemCount }) {
  const seconds = Math.round((10 * timerSeconds) / problemCount) / 10;
  return `${formatCount(seconds, 'second')} a problem`;
}

/** Edits TestSettings. It renders sibling cards, for a Screen to space. */
export default function TestSettingsForm({ settings, isForPaper = false, onChange }) {
  const isTimed = settings.timerSeconds !== null;
  const updateSettings = (fields) => onChange({ ...settings, ...fields });

  return (
    <>
      <OperationPicker
        value={settings.operation}
        onChange={(operation) => updateSettings({ operation })}
      />
      <SliderCard
        label="Problems"
        value={settings.problemCount}
        {...PROBLEM_COUNT_LIMITS}
        onChange={(problemCount) => updateSettings({ problemCount })}
      />
      <Section>
        <ListRow title="Minimum number">
          <Stepper
            label="Minimum number"
            value={settings.minOperand}
            {...OPERAND_LIMITS}
            onChange={(minOperand) => updateSettings({ minOperand })}
          />
        </ListRow>
        <ListRow title="Maximum number">
          <Stepper
            label="Maximum number"
            value={settings.maxOperand}
            {...OPERAND_LIMITS}
            onChange={(maxOperand) => updateSettings({ maxOperand })}
          />
        </ListRow>
      </Section>
      <Section>
        <SwitchRow
          icon="timer"
          title="Timer"
          value={isTimed}
          onChange={(isOn) =>
            updateSettings({ timerSeconds: isOn ? INITIAL_TEST_SETTINGS.timerSeconds : null })
          }
        />
        {isTimed && (
          <ListRow title="Minutes" subtitle={formatSecondsPerProblem(settings)}>
            <Stepper
              label="Minutes"
              value={settings.timerSeconds / 60}
              {...TIMER_MINUTES_LIMITS}
              onChange={(minutes) => updateSettings({ timerSeconds: minutes * 60 })}
            />
          </ListRow>
        )}
        {!isForPaper && (
          <SwitchRow
            icon="checkmark-circle"
            iconTone="correct"
            title="Instant feedback"
            subtitle="Color and sound as you go"
            value={settings.instantFeedback}
            onChange={(instantFeedback) => updateSettings({ instantFeedback })}
          />
        )}
      </Section>
      <AdvancedOptions
        settings={settings}
        hasClock={isTimed && !isForPaper}
        onUpdate={updateSettings}
      />
    </>
  );
}
