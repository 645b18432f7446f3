import * as Print from 'expo-print';

import { createPrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('treats a cancelled print dialog as success', async () => {
  Print.printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(createPrinter().printHtml('')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  Print.printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(createPrinter().printHtml('')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
