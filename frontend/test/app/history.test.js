import { fireEvent, screen } from '@testing-library/react-native';

import { buildProblems } from '../builders';
import { advanceTime } from '../renderApp';
import { renderWithStudent } from '../scenarios';
import { deleteLatestTest, getTestRows, openHome, openHomeLink, pressButton } from '../userActions';

const buildTestOptions = (startedAt, wrongCount = 0) => ({
  startedAt,
  problems: buildProblems({ count: 5, wrongCount }),
});

test('groups tests by day, newest first', async () => {
  await renderWithStudent({
    tests: [
      buildTestOptions('2026-12-30T09:00', 4),
      buildTestOptions('2027-01-05T09:00', 3),
      buildTestOptions('2027-01-07T23:30', 2),
      buildTestOptions('2027-01-08T08:00', 1),
      buildTestOptions('2027-01-08T09:00', 0),
    ],
  });

  await openHomeLink('History');

  const texts = screen.getAllByText(/^\d\/5$|day|December/).map((text) => text.props.children);
  expect(texts).toEqual([
    'Today',
    '5/5',
    '4/5',
    'Yesterday',
    '3/5',
    'Tuesday, January 5',
    '2/5',
    'December 30, 2026',
    '1/5',
  ]);
});

test('loads older tests at the end of the list', async () => {
  await renderWithStudent({ tests: Array(45).fill({}) });
  await openHomeLink('History');

  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await advanceTime();

  expect(screen.getByTestId('history-list').props.data).toHaveLength(45);
});

test.each([200, 2000])('reads two pages and no test to open a history of %i', async (testCount) => {
  const { storage } = await renderWithStudent({ tests: Array(testCount).fill({}) });
  await openHome();
  storage.beforeRead = jest.fn();

  await pressButton(/^History/);

  expect(storage.beforeRead.mock.calls).toEqual(Array(2).fill([expect.stringContaining(':page:')]));
});

describe('deleting the latest test', () => {
  beforeEach(async () => {
    await renderWithStudent({
      tests: [buildTestOptions('2027-01-07T09:00', 2), { problems: buildProblems({ count: 20 }) }],
    });
    await openHomeLink('History');
    await deleteLatestTest();
  });

  test('removes its row', () => {
    expect(getTestRows()).toHaveLength(1);
  });

  test('keeps its achievement', async () => {
    await pressButton('Back');
    await pressButton(/^Achievements/);

    expect(screen.getByLabelText(/^Perfect Score, unlocked/)).toBeOnTheScreen();
  });

  test('restores the previous last score', async () => {
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('Last score 3/5')).toBeOnTheScreen();
  });
});

test("opens the adult gate from the swipe's Delete button", async () => {
  await renderWithStudent({ tests: [{}] });
  await openHomeLink('History');

  fireEvent.press(screen.getByLabelText('Delete', { includeHiddenElements: true }));
  await advanceTime();

  expect(screen.getByText('Ask a grown-up')).toBeOnTheScreen();
});
