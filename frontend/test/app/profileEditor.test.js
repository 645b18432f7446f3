import { screen } from '@testing-library/react-native';

import { relaunchApp, renderApp } from '../renderApp';
import { renderWithStudent } from '../scenarios';
import { listKeys } from '../storageInspection';
import {
  getButton,
  pressButton,
  pressControl,
  pressGatedButton,
  pressTwiceInOneFrame,
  typeText,
} from '../userActions';

const listProfileLabels = () =>
  screen
    .getAllByRole('button', { name: /, No tests yet$/ })
    .map((card) => card.props.accessibilityLabel);

test('lists profiles alphabetically, ignoring case and accents', async () => {
  await renderApp({ students: [{ name: 'Zoe' }, { name: 'ben' }, { name: 'Émile' }] });

  expect(listProfileLabels()).toEqual([
    'ben, No tests yet',
    'Émile, No tests yet',
    'Zoe, No tests yet',
  ]);
});

test('keeps a trimmed new name after a relaunch', async () => {
  const services = await renderWithStudent();
  await pressGatedButton('Manage');
  await typeText('Name', '  Mia   Rose ');
  await pressButton('Save');

  await relaunchApp(services);

  expect(listProfileLabels()).toEqual(['Mia Rose, No tests yet']);
});

test('allows two students with the same name', async () => {
  await renderWithStudent();
  await pressGatedButton('Manage');
  await pressControl('radio', 'Add a student');
  await typeText('Name', 'Mia');

  await pressButton('Save');

  expect(listProfileLabels()).toHaveLength(2);
});

test('adds one student on a double tap of Save', async () => {
  await renderApp();
  await pressGatedButton('Add a student');
  await typeText('Name', 'Mia');

  await pressTwiceInOneFrame('Save');

  expect(listProfileLabels()).toHaveLength(1);
});

test('refuses a name of 21 characters', async () => {
  await renderApp();
  await pressGatedButton('Add a student');

  await typeText('Name', 'a'.repeat(21));

  expect(screen.getByText('Use 20 characters or fewer')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

test('keeps a typed name when the adult declines to discard it', async () => {
  await renderApp();
  await pressGatedButton('Add a student');
  await typeText('Name', 'Mia');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
});

test("keeps other students' tests when a profile is deleted", async () => {
  const { storage } = await renderApp({
    students: [
      { name: 'Mia', tests: [{}] },
      { name: 'Noah', tests: [{}, {}] },
    ],
  });
  await pressGatedButton('Manage');

  await pressButton('Delete Mia');
  await pressButton('Delete');

  expect(listKeys(storage, ':test:')).toHaveLength(2);
});
