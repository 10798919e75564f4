import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import writeExcelFile from 'write-excel-file/node';
import { createCompetition, createParticipant } from '../test/factories';
import { createPdf, uploadDocument } from '../test/mediaFactories';
import type { TestServer } from '../test/testServer';
import { chooseFiles, downloadFile, pressAndConfirm } from './support/actions';
import { seedCredentials } from './support/deviceState';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker } from './support/serviceWorker';

const PDF_TEXT = 'Land into the wind.';
const PDF_HEADER_PIXEL = [15, 23, 41, 255];

async function expectRenderedPdf(page: Page) {
  await expect(page.getByText(PDF_TEXT)).toBeVisible();
  const pixel = await page
    .locator('.pdf-page canvas')
    .evaluate((canvas) => [...canvas.getContext('2d').getImageData(9, 9, 1, 1).data]);
  expect(pixel).toEqual(PDF_HEADER_PIXEL);
}

async function openPdf(page: Page, server: TestServer) {
  const { organiser, path } = await createCompetition(server);
  await uploadDocument(organiser, path, {}, await createPdf(PDF_TEXT));
  await page.goto(`${path}/documents`);
  await page.getByRole('link', { name: 'Bulletin 1' }).click();
  await expectRenderedPdf(page);
}

function countStoredDocuments(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('loadcall-documents');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('files').objectStore('files').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a PDF that was opened once opens again after an offline reload', async ({
    page,
    context,
    server,
  }) => {
    await openPdf(page, server);
    await waitForServiceWorker(page);

    await context.setOffline(true);
    await page.reload();

    await expectRenderedPdf(page);
  });
});

test('a saved PDF opens offline without the Cache API, as on plain HTTP', async ({
  page,
  context,
  server,
}) => {
  await page.addInitScript(() =>
    Object.defineProperties(window, { caches: { value: undefined }, isSecureContext: { value: false } }),
  );
  await openPdf(page, server);
  await page.getByRole('button', { name: 'Back' }).click();

  await context.setOffline(true);
  await page.getByRole('link', { name: 'Saved offline' }).click();

  await expectRenderedPdf(page);
});

test("the page for a phone's WebView renders a PDF offline", async ({ page, context }) => {
  const command = JSON.stringify({ type: 'open', base64: (await createPdf(PDF_TEXT)).toString('base64') });
  await context.setOffline(true);
  await page.evaluate(() => {
    window.events = [];
    window.ReactNativeWebView = { postMessage: (message) => window.events.push(JSON.parse(message)) };
  });
  await page.setContent(
    await readFile(new URL('../expo-app/pdf-renderer/dist/page.html', import.meta.url), 'utf8'),
  );

  // This is how Android's WebView delivers a message.
  await page.evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), command);

  await expectRenderedPdf(page);
  expect(await page.evaluate(() => window.events)).toEqual([
    { type: 'ready' },
    { type: 'opened', pageCount: 1 },
  ]);
});

test('a saved document is deleted when its invitation code is revoked', async ({ page, server }) => {
  const { competition, organiser, path } = await createCompetition(server, {
    reservedSections: ['documents'],
  });
  const document = await uploadDocument(organiser, path, {}, await writeExcelFile([['Load']]).toBuffer());
  const { participant, codeId } = await createParticipant(server, competition.id, organiser);
  await seedCredentials(page, participant);
  await page.goto(`${path}/documents/${document.id}`);
  await expect(page.getByRole('button', { name: 'Open file' })).toBeVisible();
  expect(await countStoredDocuments(page)).toBe(1);

  await organiser.delete(`${path}/codes/${codeId}`);

  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await expect.poll(() => countStoredDocuments(page)).toBe(0);
});

test('an Office file is handed over under its title', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  const bytes = await writeExcelFile([['Load']]).toBuffer();
  const document = await uploadDocument(organiser, path, { title: 'Buses 12/13 May' }, bytes);
  await page.goto(`${path}/documents/${document.id}`);

  const download = await downloadFile(page, 'Open file');

  expect(download).toEqual({ fileName: 'Buses 12 13 May.xlsx', bytes });
});

test('an organiser publishes, replaces and removes a document', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  const file = { name: 'Rules.pdf', mimeType: 'application/pdf' };
  await seedCredentials(page, organiser);
  await page.goto(`${path}/documents`);

  await page.getByRole('button', { name: 'Add document' }).click();
  await chooseFiles(page, 'Choose file', [{ ...file, buffer: await createPdf('First edition') }]);
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('link', { name: 'Rules' }).click();
  await expect(page.getByText('First edition')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Edit Rules' }).click();
  await chooseFiles(page, 'Replace file', [{ ...file, buffer: await createPdf('Second edition') }]);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('link', { name: 'Saved offline' }).click();
  await expect(page.getByText('Second edition')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Edit Rules' }).click();
  await pressAndConfirm(page, 'Remove');
  await expect(page.getByText('No documents yet')).toBeVisible();
});
