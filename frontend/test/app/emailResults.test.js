import { screen } from '@testing-library/react-native';

import { DELIVERY_DELAY_MS } from '../../../dev/stand-ins/api';
import { createRange } from '../../domain/range';
import { advanceTime, relaunchApp, renderApp, setApiMode } from '../renderApp';
import { renderEmailResults, renderSentEmail } from '../scenarios';
import {
  getButton,
  openHome,
  openSettings,
  pressButton,
  pressControl,
  pressGatedButton,
  pressTwiceInOneFrame,
  typeText,
} from '../userActions';

const TEACHER = { label: 'Teacher', email: 'teacher@example.com' };

test('sends exactly the addresses, the note and the summary', async () => {
  const problems = [
    { a: 7, b: 8, given: 15 },
    { a: 2, b: 3, given: 6 },
    { a: 4, b: 4, given: 9, isCorrected: true },
    { a: 1, b: 0, given: null },
    { a: 5, b: 5 },
  ];
  const { fakeApi } = await renderApp({
    students: [{ name: 'Mia Rodriguez', tests: [{ problems }] }],
    isSignedIn: true,
  });
  await openHome('Mia Rodriguez');
  await pressButton(/^History/);
  await pressButton(/^1\/5/);
  await pressGatedButton('Email');
  await typeText('To', 'teacher@example.com');
  await typeText('Note (optional)', ' Well done! ');

  await pressButton('Send');

  expect(fakeApi.listAcceptedEmails()).toStrictEqual([
    {
      to: ['teacher@example.com'],
      note: 'Well done!',
      summary: {
        firstName: 'Mia',
        testDate: '2027-01-08',
        settings: {
          operation: 'add',
          problemCount: 5,
          minOperand: 0,
          maxOperand: 10,
          timerSeconds: 120,
          instantFeedback: true,
        },
        correctCount: 1,
        elapsedSeconds: 12,
        problems: [
          { a: 7, b: 8, op: 'add', given: 15, state: 'correct' },
          { a: 2, b: 3, op: 'add', given: 6, state: 'wrong' },
          { a: 4, b: 4, op: 'add', given: 9, state: 'corrected' },
          { a: 1, b: 0, op: 'add', given: null, state: 'unanswered' },
          { a: 5, b: 5, op: 'add', given: null, state: 'unanswered' },
        ],
      },
    },
  ]);
});

test('combines saved recipients with a pasted list', async () => {
  const { fakeApi } = await renderEmailResults({ recipients: [TEACHER] });
  await pressControl('checkbox', 'Teacher');
  await typeText('To', ' Dad@Example.com; TEACHER@example.com,\nmom@example.com ');

  await pressButton('Send');

  expect(fakeApi.listAcceptedEmails()[0].to).toEqual([
    'teacher@example.com',
    'dad@example.com',
    'mom@example.com',
  ]);
});

test.each([
  ['To', 'a@x.co b@x.co c@x.co d@x.co e@x.co f@x.co', 'You can send to 5 addresses at most'],
  ['Note (optional)', 'x'.repeat(501), 'Use 500 characters or fewer'],
])('disables Send when "%s" is past its limit', async (fieldLabel, text, expectedMessage) => {
  await renderEmailResults();
  await typeText('To', 'teacher@example.com');

  await typeText(fieldLabel, text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();
});

test('sends one email on a double tap of Send', async () => {
  const { fakeApi } = await renderEmailResults();
  await typeText('To', 'teacher@example.com');

  await pressTwiceInOneFrame('Send');

  expect(fakeApi.listAcceptedEmails()).toHaveLength(1);
});

test('searches a long list of saved recipients', async () => {
  const recipients = createRange(1, 30).map((number) => ({
    label: `Family ${number}`,
    email: `f${number}@example.com`,
  }));
  await renderEmailResults({ recipients });

  await typeText('Saved recipients', ' FAMILY 27');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Family 27');
});

test("preselects the student's last recipients", async () => {
  await renderSentEmail({ to: 'dad@example.com' });
  await pressButton('Done');

  await pressGatedButton('Email');

  expect(screen.getByRole('checkbox', { name: 'dad@example.com' })).toBeChecked();
});

test('saves a new address on request', async () => {
  const services = await renderSentEmail({ to: 'dad@example.com' });

  await pressButton('Save dad@example.com');

  await relaunchApp(services);
  await openSettings();
  expect(getButton('Saved recipients, dad@example.com')).toBeOnTheScreen();
});

test("shows the email's status on its test", async () => {
  await renderSentEmail({ apiMode: 'offline' });

  await pressButton('Done');

  expect(getButton('Results email, Queued')).toBeOnTheScreen();
});

describe('with "Attach printable page"', () => {
  let services;

  beforeEach(async () => {
    services = await renderEmailResults();
    await typeText('To', 'teacher@example.com');
    await pressControl('switch', 'Attach printable page');
  });

  test("sends the uploaded attachment's id", async () => {
    await pressButton('Send');

    const [upload, send] = services.fakeApi.exchanges;
    expect(upload.request.path).toBe('/email/attachments');
    expect(send.request.body.attachmentId).toBe(upload.response.data.attachmentId);
  });

  test.each(['normal', 'offline'])(
    'removes the PDF after an attempt in %s mode',
    async (apiMode) => {
      await setApiMode(services, apiMode);

      await pressButton('Send');

      expect(services.printer.createPdfFile).toHaveBeenCalledTimes(1);
      expect(services.printer.pdfFiles.size).toBe(0);
    },
  );

  test('fails with a reason when the PDF cannot be created', async () => {
    services.printer.createPdfFile.mockRejectedValue(new Error('Disk full'));

    await pressButton('Send');

    expect(screen.getByText(/^Couldn't make the printable page/)).toBeOnTheScreen();
  });
});

test("sends to a preselected recipient's edited address", async () => {
  const { fakeApi } = await relaunchApp(await renderSentEmail({ recipients: [TEACHER] }));
  await openSettings();
  await pressButton(/^Saved recipients/);
  await pressButton(/^Teacher/);
  await typeText('Email address', 'new@example.com');
  for (const name of ['Save', 'Back', 'Back', /^History/, /^5\/5/]) {
    await pressButton(name);
  }
  await pressGatedButton('Email');

  await pressButton('Send');

  expect(fakeApi.listAcceptedEmails()[1].to).toEqual(['new@example.com']);
});

test('does not preselect an address that was refused', async () => {
  await renderSentEmail({ to: 'refused@example.com' });
  await advanceTime(DELIVERY_DELAY_MS);
  await pressButton('Done');

  await pressGatedButton('Email');

  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});
