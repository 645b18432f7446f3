import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildProblems } from '../builders';
import { advanceTime } from '../renderApp';
import { renderRunningTest, renderWithStudent } from '../scenarios';
import { answerCorrectly, openLatestTest, pressButton, pressKeys } from '../userActions';

const listElements = () => screen.UNSAFE_root.findAll(() => true);

/** Returns the names of the outermost components that `action` renders. */
async function listRenderedComponents(action) {
  const previousProps = new Map(listElements().map((element) => [element, element.props]));
  await action();
  const hasNewProps = (element) => previousProps.get(element) !== element.props;
  const hasRenderedAncestor = ({ parent }) =>
    parent !== null && (hasNewProps(parent) || hasRenderedAncestor(parent));
  const outermostElements = listElements().filter(
    (element) => hasNewProps(element) && !hasRenderedAncestor(element),
  );
  return [
    ...new Set(outermostElements.map(({ parent }) => parent.type.displayName ?? parent.type.name)),
  ];
}

test('a digit renders only the answer box', async () => {
  await renderRunningTest();

  const componentNames = await listRenderedComponents(() =>
    act(() => fireGestureHandler(getByGestureTestId('key-7'))),
  );

  expect(componentNames).toEqual(['TestAnswerBox']);
});

test('a clock tick renders only the clock', async () => {
  await renderRunningTest();

  const componentNames = await listRenderedComponents(() => advanceTime(1000));

  expect(componentNames).toEqual(['CountdownClock']);
});

test.each([5, 5000])(
  'saving an answer is one small write and no read with %i stored tests',
  async (testCount) => {
    const { storage } = await renderRunningTest({ tests: Array(testCount).fill({}) });
    storage.beforeRead = jest.fn();
    storage.beforeWrite = jest.fn();

    await answerCorrectly(1);

    expect(storage.beforeRead).not.toHaveBeenCalled();
    expect(storage.beforeWrite).toHaveBeenCalledTimes(1);
    expect(storage.beforeWrite.mock.lastCall[1].length).toBeLessThan(2500);
  },
);

test('a digit in a correction renders only the answer box', async () => {
  await renderWithStudent({ tests: [{ problems: buildProblems({ count: 5, wrongCount: 1 }) }] });
  await openLatestTest();
  await pressButton(/, wrong$/);

  const componentNames = await listRenderedComponents(() => pressKeys('7'));

  expect(componentNames).toEqual(['QuestionAnswerBox']);
});
