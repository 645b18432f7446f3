import { screen } from '@testing-library/react-native';

import { INITIAL_TEST_SETTINGS } from '../../domain/testSettings';
import { relaunchApp, renderApp } from '../renderApp';
import { renderWithStudent } from '../scenarios';
import {
  getButton,
  openHome,
  openSettings,
  openTestSetup,
  pressButton,
  pressControl,
  startTest,
  submitAnswer,
  typeText,
} from '../userActions';

const TEACHER = { label: 'Teacher', email: 'teacher@example.com' };
const LAST_USED_FIELDS = { lastUsedSettings: { ...INITIAL_TEST_SETTINGS, problemCount: 50 } };

describe('default test', () => {
  beforeEach(() =>
    renderApp({ students: [{ name: 'Mia', profileFields: LAST_USED_FIELDS }, { name: 'Noah' }] }),
  );

  async function editDefaultTest() {
    await openSettings();
    await pressButton(/^Mia's default test/);
    await pressButton('Increase problems');
  }

  test('replaces older last-used settings on Home', async () => {
    await editDefaultTest();

    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('25 problems')).toBeOnTheScreen();
  });

  test('applies to all students on request', async () => {
    await editDefaultTest();
    await pressControl('switch', 'Apply to all students');

    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Back');
    await openHome('Noah');

    expect(screen.getByText('25 problems')).toBeOnTheScreen();
  });

  test('is restored by one tap in Setup', async () => {
    await openTestSetup();
    expect(screen.getByLabelText('Problems: 50')).toBeOnTheScreen();

    await pressButton(/^Use default test/);

    expect(screen.getByLabelText('Problems: 20')).toBeOnTheScreen();
  });
});

test('plays no sound after Sound is switched off', async () => {
  const services = await renderWithStudent();
  await openSettings();
  await pressControl('switch', 'Sound');
  await relaunchApp(services);
  await startTest();

  await submitAnswer(99);

  expect(services.audio.playSound).not.toHaveBeenCalled();
});

describe('saved recipients', () => {
  beforeEach(async () => {
    await renderWithStudent({ recipients: [TEACHER] });
    await openSettings();
    await pressButton(/^Saved recipients/);
  });

  test('adds a normalized address', async () => {
    await pressButton('Add a recipient');
    await typeText('Email address', ' Grandma@Example.COM ');

    await pressButton('Save');

    expect(getButton('grandma@example.com')).toBeOnTheScreen();
  });

  test('refuses an address that is already saved', async () => {
    await pressButton('Add a recipient');
    await typeText('Email address', 'TEACHER@example.com');

    await pressButton('Save');

    expect(screen.getByText('This address is already saved')).toBeOnTheScreen();
  });

  test('renames a recipient', async () => {
    await pressButton(/^Teacher/);
    await typeText('Name (optional)', 'Ms. Rivera');

    await pressButton('Save');

    expect(getButton('Ms. Rivera, teacher@example.com')).toBeOnTheScreen();
  });

  test('removes a recipient', async () => {
    await pressButton(/^Teacher/);

    await pressButton('Remove recipient');
    await pressButton('Remove');

    expect(screen.getByText('No saved recipients')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  let services;

  beforeEach(async () => {
    services = await renderWithStudent({ tests: [{}], recipients: [TEACHER], isSignedIn: true });
    await openSettings();
    await pressButton('Delete all data');
    await pressButton('Delete everything');
  });

  test('returns to the empty Profiles screen', () => {
    expect(getButton('Add a student')).toBeOnTheScreen();
  });

  test('removes every record', () => {
    expect([...services.storage.entries.keys()]).toEqual(['sumtick:schemaVersion']);
  });

  test('removes the token', async () => {
    expect(await services.tokenStore.readSession()).toBeNull();
  });
});
