import { screen } from '@testing-library/react-native';

import { createRange } from '../../domain/range';
import { buildProblems } from '../builders';
import { renderApp } from '../renderApp';
import { getButton, pressButton, pressControl, pressGatedButton, typeText } from '../userActions';

const STUDENTS = [
  { name: 'Ana', tests: [{}] },
  { name: 'Ben', tests: [{ problems: buildProblems({ count: 5, wrongCount: 2 }) }] },
];

async function openClassTool(name, students = STUDENTS) {
  const services = await renderApp({ students });
  await pressGatedButton('Manage');
  await pressButton(name);
  return services;
}

const countMatches = ({ printer }, pattern) =>
  printer.printHtml.mock.lastCall[0].match(pattern).length;

describe('Class overview', () => {
  test("shows a student's recent score and weak facts", async () => {
    await openClassTool('Class overview');

    expect(screen.getByText('60% right')).toBeOnTheScreen();
    expect(screen.getByText('Tricky: 0 + 1, 1 + 1')).toBeOnTheScreen();
  });

  test('sorts the lowest score first', async () => {
    await openClassTool('Class overview');

    await pressControl('radio', 'Score');

    expect(screen.getAllByText(/^(Ana|Ben)$/).map((text) => text.props.children)).toEqual([
      'Ben',
      'Ana',
    ]);
  });

  test('prints 30 students on one page', async () => {
    const services = await openClassTool(
      'Class overview',
      createRange(1, 30).map((number) => ({ name: `Student ${number}` })),
    );

    await pressButton('Print');

    expect(countMatches(services, /<svg/g)).toBe(1);
    expect(countMatches(services, />Student \d+</g)).toBe(30);
  });
});

describe('Add several students', () => {
  test('adds the pasted names', async () => {
    await openClassTool('Add several students');
    await typeText('Names', 'Rivera, Carla\nDev');

    await pressButton('Add 2 students');

    expect(getButton('Carla Rivera, No tests yet')).toBeOnTheScreen();
    expect(getButton('Dev, No tests yet')).toBeOnTheScreen();
  });

  test('adds nobody while one name is too long', async () => {
    await openClassTool('Add several students');

    await typeText('Names', `Dev\n${'a'.repeat(21)}`);

    expect(screen.getByText('Use 20 characters or fewer')).toBeOnTheScreen();
    expect(getButton('Add 2 students')).toBeDisabled();
  });
});

describe('Worksheets', () => {
  test('prints a page and an answer key for each version', async () => {
    const services = await openClassTool('Worksheets');
    await pressButton('Increase different versions', { pressCount: 2 });
    await pressControl('switch', 'Answer keys');

    await pressButton('Print 6 pages');

    expect(countMatches(services, /<svg/g)).toBe(6);
    expect(countMatches(services, />Answer key</g)).toBe(3);
  });

  test('opens Unlock for a locked operation', async () => {
    await openClassTool('Worksheets');

    await pressControl('radio', 'Multiplication, locked');

    expect(screen.getByText('Get the full version')).toBeOnTheScreen();
  });
});
