import { screen } from '@testing-library/react-native';

import { buildProblems } from '../builders';
import { renderApp } from '../renderApp';
import { renderRunningTest } from '../scenarios';
import { finishEarly, pressButton, pressControl, pressGatedButton } from '../userActions';

async function openPrint(name = 'Mia') {
  const problems = [{ a: 7, b: 8, given: 14 }, ...buildProblems({ count: 4 })];
  const services = await renderApp({ students: [{ name, tests: [{ problems }] }] });
  await pressButton(/Last score/);
  await pressButton(/^History/);
  await pressButton(/^4\/5/);
  await pressGatedButton('Print');
  return services;
}

test("prints the student's answers on the graded page", async () => {
  const { printer } = await openPrint();

  await pressButton('Print');

  expect(printer.printHtml).toHaveBeenCalledWith(expect.stringContaining('>14</text>'));
});

test('prints no answers on the blank page', async () => {
  const { printer } = await openPrint();
  await pressControl('radio', 'Blank page');

  await pressButton('Print');

  expect(printer.printHtml).toHaveBeenCalledWith(expect.not.stringMatching(/>1[45]<\/text>/));
});

test('prints markup in a name as text', async () => {
  const { printer } = await openPrint('<b>&"');

  await pressButton('Print');

  expect(printer.printHtml).toHaveBeenCalledWith(
    expect.stringContaining('>&#60;b&#62;&#38;&#34;</text>'),
  );
});

test('returns to Results after the print dialog', async () => {
  await renderRunningTest();
  await finishEarly();
  await pressGatedButton('Print');

  await pressButton('Print');

  expect(screen.getByText('Your answers')).toBeOnTheScreen();
});

test('reports a failed print job', async () => {
  const { printer } = await openPrint();
  printer.printHtml.mockRejectedValue(new Error('Printing job failed'));

  await pressButton('Print');

  expect(screen.getByText(/^Couldn't print/)).toBeOnTheScreen();
});
