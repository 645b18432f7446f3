import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { renderWithStudent } from '../scenarios';
import { listKeys } from '../storageInspection';
import { openHomeLink, pressButton, pressGatedButton, typeText } from '../userActions';

describe('check 1: on a fresh install', () => {
  test('Profiles offers only "Add a student"', async () => {
    await renderApp();

    expect(screen.getByRole('button')).toHaveAccessibleName('Add a student');
  });

  test("a new profile's History is empty", async () => {
    await renderApp();
    await pressGatedButton('Add a student');
    await typeText('Name', 'Mia');
    await pressButton('Save');

    await openHomeLink('History');

    expect(screen.getByText('No tests yet — take your first one')).toBeOnTheScreen();
  });
});

test('check 11: deleting a profile with 4 tests leaves none of its records', async () => {
  const { storage } = await renderWithStudent({ tests: [{}, {}, {}, {}] });
  expect(listKeys(storage, ':test:')).toHaveLength(4);
  await pressGatedButton('Manage');

  await pressButton('Delete Mia');
  await pressButton('Delete');

  expect(screen.queryByText('Mia')).not.toBeOnTheScreen();
  expect(listKeys(storage, ':student:')).toEqual([]);
});
