import { Linking } from 'react-native';

import { createSignInLinks } from './signInLinks';

test.each([
  ['sumtick://sign-in?token=a-B_1', [['a-B_1']]],
  ['exp://localhost:8081/--/sign-in?token=a-B_1', [['a-B_1']]],
  ['sumtick://sign-in', []],
  ['sumtick://other?token=a-B_1', []],
  [null, []],
])('reports the tokens of the launch URL %s', async (url, expectedCalls) => {
  Linking.getInitialURL.mockResolvedValue(url);
  const listener = jest.fn();

  createSignInLinks().subscribe(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual(expectedCalls);
});
