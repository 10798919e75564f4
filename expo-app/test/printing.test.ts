import { expect, jest, test } from '@jest/globals';
import { printAsync } from 'expo-print';
import '@/services/i18n/language';
import { printSheet } from '@/services/device/printing';
import { html } from '@/utils/printing/html';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));

const SHEET = { title: 'Load sheet', body: html`<h1>Load 15</h1>` };

test('a sheet is laid out on A4 with margins', async () => {
  await printSheet(SHEET);

  expect(jest.mocked(printAsync).mock.lastCall).toMatchObject([
    { html: expect.stringContaining('<h1>Load 15</h1>'), width: 595, height: 842, margins: { left: 34 } },
  ]);
});

test('cancelling the print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printSheet(SHEET)).resolves.toBeUndefined();
});
