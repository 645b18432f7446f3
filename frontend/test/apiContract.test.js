import { act } from '@testing-library/react-native';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';

import openApi from '../../backend/openapi.json';
import testLogin from '../../dev/server/test-login.json';
import { MAGIC_TOKEN } from '../../dev/stand-ins/api/routes';
import { advanceTime } from './renderApp';
import { renderEmailResults, renderSentEmail, renderWithStudent } from './scenarios';
import { openSettings, pressButton, pressControl, signInWithCode, typeText } from './userActions';

const ajv = addFormats(new Ajv({ strict: false }));

function findOperation({ method, path }) {
  return (openApi.paths[path] ?? openApi.paths[path.replace(/[^/]+$/, '{emailId}')])[method];
}

function expectBodyToMatch(definition, body) {
  const { content } = definition?.$ref
    ? openApi.components.responses[definition.$ref.split('/').at(-1)]
    : (definition ?? {});
  if (!content) {
    expect(body).toBeUndefined();
  } else if (content['multipart/form-data']) {
    expect([...body.keys()]).toEqual(openApi.components.schemas.UploadRequest.required);
  } else {
    ajv.validate({ ...content['application/json'].schema, components: openApi.components }, body);
    expect(ajv.errors).toBeNull();
  }
}

/** Checks every request of the app and response of the fake, and returns their operation ids. */
function validateExchanges({ exchanges }) {
  return exchanges.map(({ request, response }) => {
    const {
      operationId,
      requestBody,
      responses,
      security = openApi.security,
    } = findOperation(request);
    const errorDefinition = response.status >= 500 ? responses.default : undefined;
    const responseDefinition = responses[response.status] ?? errorDefinition;
    expect(responseDefinition).toBeDefined();
    expect(request.token !== undefined).toBe(security.length > 0);
    expectBodyToMatch(requestBody, request.body);
    expectBodyToMatch(responseDefinition, response.data);
    return operationId;
  });
}

async function openSettingsRow(name, options) {
  const services = await renderWithStudent(options);
  await openSettings();
  await pressButton(name);
  return services;
}

test.each([testLogin.password, 'incorrect'])(
  'password sign-in %# follows the contract',
  async (password) => {
    const { fakeApi } = await openSettingsRow(/^Sign in/);
    await pressControl('radio', 'Use a password');
    await typeText('Email address', testLogin.email);
    await typeText('Password', password);

    await pressButton('Sign in');

    expect(validateExchanges(fakeApi)).toEqual(['logIn']);
  },
);

test('magic sign-in by code and by link follows the contract', async () => {
  const { fakeApi, signInLinks } = await openSettingsRow(/^Sign in/);

  await signInWithCode('new@example.com', '00000000');
  await act(async () => signInLinks.openLink(MAGIC_TOKEN));

  expect(validateExchanges(fakeApi)).toEqual([
    'requestMagicLink',
    'verifyMagicLink',
    'verifyMagicLink',
  ]);
});

test.each([
  ['setPassword', ['Save password']],
  ['logOut', ['Sign out']],
  ['deleteAccount', ['Delete account', 'Delete']],
])('%s follows the contract', async (operationId, buttonNames) => {
  const { fakeApi } = await openSettingsRow(/^Account/, { isSignedIn: true });
  await typeText('New password', 'a much longer password');

  for (const name of buttonNames) {
    await pressButton(name);
  }

  expect(validateExchanges(fakeApi)).toEqual([operationId]);
});

test('sending with an attachment follows the contract', async () => {
  const { fakeApi } = await renderEmailResults();
  await typeText('To', 'teacher@example.com');
  await pressControl('switch', 'Attach printable page');

  await pressButton('Send');
  await advanceTime(10);

  expect(validateExchanges(fakeApi)).toEqual(['uploadAttachment', 'sendEmail', 'getEmailStatus']);
});

test.each(['400', '401', '429', '503'])('a %s refusal follows the contract', async (apiMode) => {
  const { fakeApi } = await renderSentEmail({ apiMode });

  expect(validateExchanges(fakeApi)).toEqual(['sendEmail']);
});
