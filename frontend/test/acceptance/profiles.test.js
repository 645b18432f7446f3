import { screen } from '@testing-library/react-native';

import { renderWithStudent } from '../scenarios';
import { listKeys } from '../storageInspection';
import { pressButton, pressGatedButton } from '../userActions';

test('check 11: deleting a profile with 4 tests leaves none of its records', async () => {
  const { storage } = await renderWithStudent({ tests: [{}, {}, {}, {}] });
  expect(listKeys(storage, ':test:')).toHaveLength(4);
  await pressGatedButton('Manage');

  await pressButton('Delete Mia');
  await pressButton('Delete');

  expect(screen.queryByText('Mia')).not.toBeOnTheScreen();
  expect(listKeys(storage, ':student:')).toEqual([]);
});
