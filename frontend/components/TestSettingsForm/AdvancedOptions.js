import { useState } from 'react';

import { OPERATIONS } from '../../domain/operations';
import { hasFixedOperand, OPERAND_LIMITS } from '../../domain/testSettings';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Section from '../Section';
import Stepper from '../Stepper';
import SwitchRow from '../SwitchRow';
import Touchable from '../Touchable';

const INITIAL_FIXED_OPERAND = 5;

export default function AdvancedOptions({ settings, hasClock, onUpdate }) {
  const isOperandFixed = hasFixedOperand(settings);
  const isClockHidden = Boolean(settings.hideClock);
  const [isToggledOpen, setIsToggledOpen] = useState(null);
  const isExpanded = isToggledOpen ?? (isOperandFixed || isClockHidden);

  function updateOption(fields) {
    setIsToggledOpen(true);
    onUpdate(fields);
  }

  return (
    <Section>
      <Touchable
        label="More options"
        aria-expanded={isExpanded}
        onPress={() => setIsToggledOpen(!isExpanded)}
      >
        <ListRow title="More options">
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="neutral" />
        </ListRow>
      </Touchable>
      {isExpanded && (
        <SwitchRow
          icon="locate"
          iconTone="secondary"
          title="Focus number"
          subtitle="Every problem uses it"
          value={isOperandFixed}
          onChange={(isOn) => updateOption({ fixedOperand: isOn ? INITIAL_FIXED_OPERAND : null })}
        />
      )}
      {isExpanded && isOperandFixed && (
        <ListRow title={`Always ${OPERATIONS[settings.operation].symbol} ${settings.fixedOperand}`}>
          <Stepper
            label="Focus number"
            value={settings.fixedOperand}
            {...OPERAND_LIMITS}
            onChange={(fixedOperand) => updateOption({ fixedOperand })}
          />
        </ListRow>
      )}
      {isExpanded && hasClock && (
        <SwitchRow
          icon="eye-off"
          iconTone="secondary"
          title="Hide the clock"
          subtitle="The test is still timed"
          value={isClockHidden}
          onChange={(hideClock) => updateOption({ hideClock })}
        />
      )}
    </Section>
  );
}
