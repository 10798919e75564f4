import type { Locator, Page } from '@playwright/test';
import { createDiscipline } from '../test/disciplineFactories';
import { createCompetition } from '../test/factories';
import { createChannelFixture, publishNotice } from '../test/messagingFactories';
import { selectLanguage } from './support/actions';
import { readCatalogue } from './support/catalogue';
import { seedCredentials, seedStore } from './support/deviceState';
import { expect, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/viewports';

const ARABIC = readCatalogue('ar');

async function getCenterX(locator: Locator) {
  const { x, width } = (await locator.boundingBox())!;
  return x + width / 2;
}

/** Returns the left edge of `substring` in the text of `locator`. */
function getSubstringX(locator: Locator, substring: string) {
  return locator.evaluate((element, text) => {
    const index = element.textContent.indexOf(text);
    const range = new Range();
    range.setStart(element.firstChild!, index);
    range.setEnd(element.firstChild!, index + text.length);
    return range.getBoundingClientRect().x;
  }, substring);
}

/** Measures parts of Results whose size is the same in every language. */
async function measureResults(page: Page) {
  const firstRow = page.getByRole('main').getByRole('link', { name: /Ana/ });
  return {
    rank: await getCenterX(firstRow.getByText('1', { exact: true })),
    rail: await getCenterX(page.getByRole('navigation')),
    backButton: await getCenterX(page.getByRole('main').getByRole('button').first()),
  };
}

test('acceptance check 12: Arabic mirrors the layout and translates all tabs', async ({ page, server }) => {
  const meet = await createCompetition(server);
  await meet.organiser.post(`${meet.path}/aircraft`, { name: 'CASA 212', capacity: 15 });
  await createDiscipline(meet, 'name,r1\nAna,3\nBen,7');
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.goto(`${meet.path}/results`);
  const english = await measureResults(page);

  await selectLanguage(page, 'العربية');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await page.goto(`${meet.path}/results`);

  const mirror = (x: number) => expect.closeTo(WIDE_VIEWPORT.width - x, 0);
  await expect
    .poll(() => measureResults(page))
    .toEqual({
      rank: mirror(english.rank),
      rail: mirror(english.rail),
      backButton: mirror(english.backButton),
    });
  const hubTabs = page.getByRole('main').getByRole('tab');
  expect(await getCenterX(hubTabs.first())).toBeGreaterThan(await getCenterX(hubTabs.last()));
  await expect(hubTabs).toContainText(Object.values<string>(ARABIC.sections));
  await expect(page.getByRole('navigation').getByRole('tab')).toContainText([
    ARABIC.navigation.home,
    ARABIC.common.search,
    ARABIC.navigation.myEvent,
    ARABIC.navigation.settings,
  ]);
});

test('switching to Arabic and back keeps the outbox and does not reload', async ({ page, server }) => {
  const { organiser, participant, path } = await createChannelFixture(server);
  await publishNotice(organiser, path, { priority: true });
  const listReads = () => server.database.query('SELECT FROM notice_reads');
  await seedCredentials(page, participant);
  await page.route('**/read', (route) => route.fulfill({ status: 503 }));
  await page.goto(`${path}/notices`);
  await page.getByRole('button', { name: 'Confirm read' }).click();
  const timeOrigin = await page.evaluate(() => performance.timeOrigin);

  await selectLanguage(page, 'العربية');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await selectLanguage(page, 'English');
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(timeOrigin);
  expect(await listReads()).toEqual([]);

  await page.unroute('**/read');
  await page.reload();
  await expect.poll(listReads).toHaveLength(1);
});

test('an Arabic notice runs right to left in an English screen', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await publishNotice(organiser, path, { body: 'الطائرة CASA جاهزة!' });

  await page.goto(`${path}/notices`);

  const body = page.getByText('CASA');
  expect(await getSubstringX(body, 'الطائرة')).toBeGreaterThan(await getCenterX(body));
  expect(await getSubstringX(body, '!')).toBeLessThan(await getSubstringX(body, 'CASA'));
});

test('in Arabic a number is to the right of its unit', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await organiser.post(`${path}/weather/readings`, { windMs: 3.8, gustMs: 5.4, windFromDeg: 70 });
  await seedStore(page, 'settings', { language: 'ar' });

  await page.goto(`${path}/weather`);

  const gusts = page.getByText('5.4').first();
  expect(await getSubstringX(gusts, '5.4')).toBeGreaterThan(await getSubstringX(gusts, 'م/ث'));
});

test('in Arabic a time stays to the left of its zone', async ({ page, server }) => {
  const { path } = await createCompetition(server, { timeZone: 'Asia/Qatar' });
  await seedStore(page, 'settings', { language: 'ar' });

  await page.goto(`${path}/notices`);

  const subtitle = page.getByText('UTC+3');
  expect(await getSubstringX(subtitle, ':')).toBeLessThan(await getSubstringX(subtitle, 'UTC'));
  expect(await getSubstringX(subtitle, 'UTC')).toBeLessThan(await getSubstringX(subtitle, '+3'));
});
