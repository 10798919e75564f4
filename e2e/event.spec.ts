import type { Page } from '@playwright/test';
import { createActivity } from '../test/activityFactories';
import { createFinal } from '../test/eventFactories';
import { createEvent, redeemCode } from '../test/factories';
import { inviteAthlete } from '../test/invitations';
import { publishNotice } from '../test/messagingFactories';
import type { TestServer } from '../test/testServer';
import { downloadFile } from './support/actions';
import { seedCredentials } from './support/deviceState';
import { expect, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/viewports';

/** Sets the clock to 08:30 in Madrid on the third of six days. */
async function createGames(server: TestServer) {
  server.clock.setTime('2027-05-14T08:30:00+02:00');
  const games = await createEvent(
    server,
    [{ name: 'Parachuting' }, { name: 'Orienteering' }, { name: 'Shooting' }],
    {
      startsAt: '2027-05-12T00:00:00+02:00',
      endsAt: '2027-05-18T00:00:00+02:00',
    },
  );
  const [parachuting, orienteering, shooting] = games.sports;
  await createActivity(parachuting, { title: 'Round 6', startsAt: '2027-05-14T11:00:00+02:00' });
  await createActivity(orienteering, { title: 'Sprint', startsAt: '2027-05-14T09:00:00+02:00' });
  await createActivity(shooting, { title: 'Rifle', startsAt: '2027-05-14T11:15:00+02:00' });
  await createActivity(games, { title: 'Dinner', startsAt: '2027-05-14T19:30:00+02:00' });
  return { ...games, parachuting, orienteering, shooting };
}

async function joinAsAthlete(server: TestServer, page: Page, sports) {
  const { code } = await inviteAthlete(sports);
  await seedCredentials(page, (await redeemCode(server, sports[0].competition.id, code)).participant);
}

function getActivityCards(page: Page) {
  return page.getByLabel(/ CEST, until /);
}

test('acceptance check 10: My Event shows both sports, sorted and tagged', async ({ server, page }) => {
  const { parachuting, orienteering } = await createGames(server);
  await joinAsAthlete(server, page, [parachuting, orienteering]);

  await page.goto('/my-event');

  await expect(page.getByText(/^Day 3 of 6 · 08:3\d CEST$/)).toBeVisible();
  await expect(getActivityCards(page)).toHaveText([
    /Sprint.*Orienteering/,
    /Round 6.*Parachuting/,
    /Dinner.*All sports/,
  ]);
});

test('a clash and a priority notice arrive on Today while it is open', async ({ server, page }) => {
  const { organiser, path, parachuting, orienteering } = await createGames(server);
  await joinAsAthlete(server, page, [parachuting, orienteering]);
  await page.goto(`${path}/today`);
  await expect(getActivityCards(page)).toHaveCount(3);

  await createActivity(parachuting, { title: 'Rejump', startsAt: '2027-05-14T09:30:00+02:00' });
  await publishNotice(organiser, parachuting.path, { title: 'Landing area moved', priority: true });

  await expect(page.getByLabel(/^Sprint, /)).toContainText('Clash with Parachuting');
  await expect(page.getByRole('article')).toContainText(/Parachuting.*Landing area moved.*Confirm read/);
});

test('a follower chooses two sports and exports their merged schedule', async ({ server, page }) => {
  const { path } = await createGames(server);
  await page.goto(`${path}/today`);

  await page.getByRole('button', { name: 'Follow Orienteering' }).click();
  await page.getByRole('button', { name: 'Follow Shooting' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getActivityCards(page)).toHaveText([/Sprint/, /Rifle/, /Dinner/]);
  await page.getByRole('tab', { name: 'Schedule' }).click();
  const calendar = (await downloadFile(page, 'Add to calendar')).bytes.toString();
  expect(calendar.match(/(?<=^SUMMARY:).*/gm)).toEqual(['Orienteering: Sprint', 'Shooting: Rifle', 'Dinner']);
});

test('the sport filter of the programme survives a reload', async ({ server, page }) => {
  const { path } = await createGames(server);
  await page.goto(`${path}/schedule`);
  await expect(getActivityCards(page)).toHaveCount(4);

  await page.getByRole('radio', { name: 'Shooting' }).click();
  await page.waitForURL(/sport=/);
  await page.reload();

  await expect(getActivityCards(page)).toHaveText([/Rifle/, /Dinner/]);
});

test('a wide screen shows the sports side by side', async ({ server, page }) => {
  const { path } = await createGames(server);
  await page.setViewportSize(WIDE_VIEWPORT);

  await page.goto(`${path}/schedule`);

  await expect(async () => {
    const jumpBox = await page.getByLabel(/^Round 6, /).boundingBox();
    const rifleBox = await page.getByLabel(/^Rifle, /).boundingBox();
    expect(rifleBox.y).toBe(jumpBox.y);
    expect(rifleBox.x).toBeGreaterThan(jumpBox.x + 2 * jumpBox.width);
  }).toPass();
});

test('an official result enters the open medal table, which links to the delegation', async ({
  server,
  page,
}) => {
  const { organiser, path, shooting } = await createGames(server);
  const disciplinePath = await createFinal(
    shooting,
    ['Ana Kone,1,Côte d’Ivoire / B,50', 'Mia Rossi,2,Italy,40'],
    'provisional',
  );
  await page.goto(`${path}/medals`);
  const row = page.getByRole('link', { name: /^Côte d’Ivoire/ });
  await expect(row).toHaveAccessibleName(/Gold 0/);

  await organiser.put(`${disciplinePath}/state`, { state: 'official' });

  await expect(row).toHaveAccessibleName(/Rank 1, Gold 1, silver 0, bronze 0, total 1$/);
  await row.click();
  await expect(page.getByRole('link', { name: /Ana Kone.*Gold · Shooting · Final/ })).toBeVisible();
});
