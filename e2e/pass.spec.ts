import type { Page } from '@playwright/test';
import { createEvent } from '../test/factories';
import { inviteAthlete } from '../test/invitations';
import type { TestServer } from '../test/testServer';
import { decodeQrCode } from './support/decodeQrCode';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker } from './support/serviceWorker';

/** Redeems a personal code through its link, and opens the pass. */
async function openPass(page: Page, server: TestServer) {
  const {
    sports: [sport],
  } = await createEvent(server, [{}]);
  const { code, codeId } = await inviteAthlete([sport]);
  const response = page.waitForResponse('**/access');
  await page.goto(`${sport.path}/unlock#${code}`);
  const { pass } = await (await response).json();
  await page.getByRole('button', { name: 'Event pass' }).click();
  await expect(getQrCode(page)).toBeVisible();
  return { ...sport, codeId, pass };
}

function getQrCode(page: Page) {
  return page.getByRole('img', { name: 'QR code of the pass' });
}

test('a screenshot of the pass in the dark theme decodes to qrPayload', async ({ page, server }) => {
  const { pass } = await openPass(page, server);

  await expect.poll(() => decodeQrCode(page)).toBe(pass.qrPayload);
});

test('revoking the code removes the pass from an open screen', async ({ page, server }) => {
  const { organiser, path, codeId } = await openPass(page, server);
  await organiser.delete(`${path}/codes/${codeId}`);

  await expect(page.getByText('No pass on this device')).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the pass is shown after an offline reload', async ({ page, context, server }) => {
    const { pass } = await openPass(page, server);
    await waitForServiceWorker(page);
    await context.setOffline(true);
    await page.reload();

    await expect(page.getByText('Lucía Ortega')).toBeVisible();
    await expect.poll(() => decodeQrCode(page)).toBe(pass.qrPayload);
  });
});
