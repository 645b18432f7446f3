import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import ProgressRing from '../../components/ProgressRing';
import { advanceTime, renderApp } from '../renderApp';
import { renderRunningTest } from '../scenarios';
import { answerCorrectly, finishEarly, getButton, pressButton } from '../userActions';

const getRingFraction = () => screen.UNSAFE_getByType(ProgressRing).props.fraction;

test("fills half of the gate's ring halfway through the hold", async () => {
  await renderApp();
  await pressButton('Add a student');

  fireEvent(getButton('Grown-up lock'), 'pressIn');
  await advanceTime(750);

  expect(getRingFraction()).toBeCloseTo(0.5, 1);
});

test.each([
  { isMotionReduced: false, delayMs: 1000 },
  { isMotionReduced: true, delayMs: 0 },
])(
  'fills the score ring in $delayMs ms with Reduce Motion $isMotionReduced',
  async ({ isMotionReduced, delayMs }) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
    await renderRunningTest({ settings: { problemCount: 5 } });
    await answerCorrectly(4);

    await finishEarly();
    await advanceTime(delayMs);

    expect(getRingFraction()).toBe(0.8);
  },
);
