import type { Page } from '@playwright/test';
import { createCompetition } from '../test/factories';
import { inviteAthlete, submitCode } from '../test/invitations';
import { decodeQrCode } from './support/decodeQrCode';
import { seedCredentials, seedStore } from './support/deviceState';
import { expect, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/viewports';

test.use({ viewport: WIDE_VIEWPORT });

async function openPrintedSheet(page: Page) {
  const markup = await page.locator('#print-frame').getAttribute('srcdoc');
  const sheet = await page.context().newPage();
  await sheet.setContent(markup);
  return sheet;
}

test('the poster of a new shared code holds its Unlock link', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/invitations`);
  await page.getByRole('button', { name: 'Create shared code' }).click();
  await page.getByRole('button', { name: 'Print poster' }).click();

  const { sharedCodes } = await organiser.get(`${path}/invitations`);
  expect(await decodeQrCode(await openPrintedSheet(page))).toBe(
    `${server.url}${path}/unlock#${sharedCodes[0].code}`,
  );
});

test('with the largest text on a tablet, the buttons of a shared code are below its QR code', async ({
  page,
  server,
}) => {
  const { organiser, path } = await createCompetition(server);
  await organiser.post(`${path}/codes`);
  await seedCredentials(page, organiser);
  await seedStore(page, 'settings', { textScale: 3.1 });
  await page.setViewportSize({ width: 820, height: 1100 });

  await page.goto(`${path}/organise/invitations`);

  const qrCodeBox = await page.getByRole('img', { name: 'QR code' }).boundingBox();
  const buttonBox = await page.getByRole('button', { name: 'Print poster' }).boundingBox();
  expect(buttonBox.x).toBeLessThanOrEqual(qrCodeBox.x);
});

test('slips are grouped by delegation, with names as plain text', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await organiser.post(`${path}/athletes`, { name: 'Ana <b>Ruiz</b>', delegation: 'Spain' });
  await organiser.post(`${path}/athletes`, { name: 'Bruno Conti', delegation: 'Italy' });
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/invitations?tab=personal`);
  await page.getByRole('button', { name: 'Issue 2 codes' }).click();
  await page.getByRole('button', { name: 'Print slips', exact: true }).click();

  const sheet = await openPrintedSheet(page);
  await expect(sheet.locator('section')).toHaveText([/Italy.*Bruno Conti/s, /Spain.*Ana <b>Ruiz<\/b>/s]);
});

test('a redeemed code is marked live and can be reissued', async ({ page, server }) => {
  const sport = await createCompetition(server);
  const { code } = await inviteAthlete([sport]);
  await seedCredentials(page, sport.organiser);
  await page.goto(`${sport.path}/organise/invitations?tab=personal`);
  await expect(page.getByText('0 of 1 redeemed')).toBeVisible();
  await submitCode(server, sport.path, code);
  await expect(page.getByText('1 of 1 redeemed')).toBeVisible();

  await page.getByText('Lucía Ortega').click();
  await page.getByRole('button', { name: 'Reissue' }).click();
  await page
    .getByRole('dialog', { name: 'Replace this code?' })
    .getByRole('button', { name: 'Reissue' })
    .click();
  await expect(page.getByRole('dialog').getByText('Not redeemed')).toBeVisible();
  expect((await submitCode(server, sport.path, code)).status).toBe(403);
});
