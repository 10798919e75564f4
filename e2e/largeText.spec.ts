import type { Locator } from '@playwright/test';
import { createCompetition } from '../test/factories';
import { createManifestDesk } from '../test/manifestFactories';
import { publishNotice } from '../test/messagingFactories';
import { readCatalogue } from './support/catalogue';
import { seedCredentials, seedStore } from './support/deviceState';
import { expect, test } from './support/fixtures';
import { findLayoutProblems } from './support/layoutProblems';

const GERMAN = readCatalogue('de');

test.use({ viewport: { width: 320, height: 568 } });
test.beforeEach(({ page }) => seedStore(page, 'settings', { language: 'de', textScale: 3.1 }));

function countLines(text: Locator) {
  return text.evaluate((element) =>
    Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight)),
  );
}

test('Unlock and Confirm read can be reached with the largest text in German', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server, { reservedSections: ['notices'] });
  await publishNotice(organiser, path, { priority: true });
  const { code } = await organiser.post(`${path}/codes`);
  await page.goto(`${path}/notices`);
  const unlockButton = page.getByRole('button', { name: GERMAN.common.unlock });

  await unlockButton.click();
  await page.getByLabel(GERMAN.unlock.codeLabel).fill(code);
  await unlockButton.click();
  await page.getByRole('button', { name: GERMAN.notices.confirm }).click();

  await expect.poll(() => server.database.query('SELECT FROM notice_reads')).toHaveLength(1);
});

test('chips wrap with the largest text', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);

  await page.goto(`${path}/organise/activity`);

  const firstChip = (await page.getByRole('radio').nth(0).boundingBox())!;
  const thirdChip = (await page.getByRole('radio').nth(2).boundingBox())!;
  expect(thirdChip.y).toBeGreaterThanOrEqual(firstChip.y + firstChip.height);
});

test("a button's long word stays whole, while running text grows to 310%", async ({ page, server }) => {
  const { path } = await createCompetition(server, { reservedSections: ['results'] });

  await page.goto(`${path}/results`);

  await expect(page.getByText(GERMAN.hub.lockedMessage)).toHaveCSS('font-size', '46.5px');
  await page.evaluate(() => document.fonts.ready);
  expect(await countLines(page.getByText('Freischalten', { exact: true }))).toBe(1);
});

test('rows stack at 130% on a narrow phone', async ({ openDevice, server }) => {
  const desk = await createManifestDesk(server, { name: 'Parachuting' });
  await desk.organiser.post(`${desk.path}/aircraft`, { name: 'CASA 212', capacity: 15 });
  await desk.addLoad();
  const page = await openDevice({ locale: 'el', viewport: { width: 360, height: 800 } });
  await seedStore(page, 'settings', { textScale: 1.3 });

  await page.goto(`${desk.path}/manifest`);

  await expect(page.getByText('CASA 212')).toBeVisible();
  await expect.poll(() => page.evaluate(findLayoutProblems)).toEqual([]);
});
