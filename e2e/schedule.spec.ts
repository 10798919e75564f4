import type { Page } from '@playwright/test';
import { createActivity } from '../test/activityFactories';
import { createCompetition, createEvent } from '../test/factories';
import type { TestServer } from '../test/testServer';
import { seedCredentials } from './support/deviceState';
import { expect, test } from './support/fixtures';

const MAY_DATES = { startsAt: '2027-05-12T00:00:00+02:00', endsAt: '2027-05-18T00:00:00+02:00' };

/** Sets the clock to 08:30 on 14 May in Madrid, the third day of the competition. */
async function createMayCompetition(server: TestServer) {
  server.clock.setTime('2027-05-14T08:30:00+02:00');
  return createCompetition(server, MAY_DATES);
}

function getActivityCard(page: Page, title: string) {
  return page.getByLabel(new RegExp(`^${title}, `));
}

test('acceptance check 2: a device on UTC shows 09:00 venue time with the zone label', async ({
  server,
  page,
}) => {
  const meet = await createMayCompetition(server);
  await createActivity(meet, { startsAt: '2027-05-14T07:00:00Z' });

  await page.goto(`${meet.path}/schedule`);

  await expect(page.getByRole('tab', { name: 'Friday 14 May, Today', selected: true })).toBeVisible();
  await expect(page.getByText('09:00', { exact: true })).toBeVisible();
  await expect(page.getByText('Times in CEST')).toBeVisible();
});

test('acceptance check 11: a provisional activity has a dashed outline and a label', async ({
  server,
  page,
}) => {
  const { organiser, path } = await createMayCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/schedule`);

  await page.getByRole('button', { name: 'New activity' }).click();
  await page.getByRole('radio', { name: 'Jump' }).click();
  await page.getByLabel('Title').fill('Round 6');
  await page.getByLabel('Start: date').fill('2027-05-15');
  await page.getByLabel('Start: time').fill('15:00');
  await page.getByLabel('Location').fill('North field');
  await page.getByRole('switch', { name: 'Provisional' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  const card = getActivityCard(page, 'Round 6');
  await expect(card).toHaveAccessibleName('Round 6, Jump, 15:00 CEST, until 16:00, North field, Provisional');
  await expect(card).toHaveCSS('border-top-style', 'dashed');
  await expect(card.getByText('Provisional')).toBeVisible();
});

test('the form refuses a time that the clock change skips', async ({ server, page }) => {
  server.clock.setTime('2026-03-28T12:00:00Z');
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/activity`);

  await page.getByLabel('Title').fill('Night jump');
  await page.getByLabel('Start: date').fill('2026-03-29');
  await page.getByLabel('Start: time').fill('02:30');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/no such time/)).toBeVisible();
  await page.getByLabel('Start: time').fill('03:30');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getActivityCard(page, 'Night jump')).toBeVisible();
  expect(await organiser.get(`${path}/activities`)).toMatchObject([
    { startsAt: '2026-03-29T01:30:00.000Z', version: 1 },
  ]);
});

test('a one-day meet in Los Angeles has one day tab on a device in Madrid', async ({
  server,
  openDevice,
}) => {
  server.clock.setTime('2027-05-14T17:00:00-07:00');
  const meet = await createCompetition(server, {
    timeZone: 'America/Los_Angeles',
    startsAt: '2027-05-14T09:00:00-07:00',
    endsAt: '2027-05-14T18:00:00-07:00',
  });
  await createActivity(meet, {
    title: 'Party',
    startsAt: '2027-05-14T23:00:00-07:00',
    endsAt: '2027-05-15T01:00:00-07:00',
  });
  const page = await openDevice({ timezoneId: 'Europe/Madrid' });

  await page.goto(`${meet.path}/schedule`);

  await expect(getActivityCard(page, 'Party')).toHaveAccessibleName(/23:00 PDT, until 01:00/);
  await expect(page.getByRole('tablist', { name: 'Days' }).getByRole('tab')).toHaveCount(1);
});

test("a delay of the rest of the day reaches a follower's open screen", async ({
  server,
  page,
  openDevice,
}) => {
  const meet = await createMayCompetition(server);
  await createActivity(meet, { title: 'Breakfast', startsAt: '2027-05-14T07:00:00+02:00' });
  await createActivity(meet, { title: 'Round 5', startsAt: '2027-05-14T09:00:00+02:00' });
  await createActivity(meet, { title: 'Round 6', startsAt: '2027-05-14T14:00:00+02:00' });
  const followerPage = await openDevice();
  await followerPage.goto(`${meet.path}/schedule`);
  await expect(getActivityCard(followerPage, 'Round 5')).toBeVisible();
  await seedCredentials(page, meet.organiser);
  await page.goto(`${meet.path}/schedule`);

  await page.getByRole('button', { name: 'Delay the rest of the day' }).click();
  await page.getByRole('radio', { name: '45' }).click();
  await page.getByRole('button', { name: 'Delay 2 activities' }).click();

  await expect(getActivityCard(followerPage, 'Round 5')).toHaveAccessibleName(/09:45 CEST.*was 09:00/);
  await expect(getActivityCard(followerPage, 'Round 6')).toHaveAccessibleName(/14:45 CEST.*was 14:00/);
  await expect(getActivityCard(followerPage, 'Breakfast')).toHaveAccessibleName(/07:00 CEST/);
});

test('an organiser confirms, edits, cancels and copies an event-wide activity', async ({ server, page }) => {
  server.clock.setTime('2027-05-14T08:30:00+02:00');
  const games = await createEvent(server, [{ name: 'Parachuting' }], MAY_DATES);
  await createActivity(games, { title: 'Parade', provisional: true, startsAt: '2027-05-14T09:00:00+02:00' });
  await seedCredentials(page, games.organiser);
  await page.goto(`${games.sports[0].path}/schedule`);
  const card = getActivityCard(page, 'Parade');
  async function chooseAction(name: string) {
    await card.click();
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  await chooseAction('Confirm activity');
  await expect(card).toHaveCSS('border-top-style', 'solid');

  await chooseAction('Edit');
  await page.getByLabel('Start: time').fill('10:15');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(card).toHaveAccessibleName(/10:15 CEST, until 11:15, Hangar 1, All sports, was 09:00$/);

  await chooseAction('Cancel activity');
  await page
    .getByRole('dialog', { name: 'Cancel activity' })
    .getByRole('button', { name: 'Cancel activity' })
    .click();
  await expect(card).toContainText('Cancelled');

  await chooseAction('Copy');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('tab', { name: 'Saturday 15 May', selected: true })).toBeVisible();
  await expect(card).toHaveAccessibleName(/10:15 CEST, until 11:15, Hangar 1, All sports$/);
});
