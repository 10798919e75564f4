import { HOUR_MS } from '@loadcall/shared/constants/durations';
import { createCompetition, createEvent } from '../test/factories';
import { buildTeamSlots, createManifestDesk } from '../test/manifestFactories';
import { seedCredentials, seedFollows } from './support/deviceState';
import { expect, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/viewports';

test('acceptance check 1: a fresh install shows "Follow a competition" with Search and Scan code', async ({
  page,
}) => {
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Follow a competition' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Search' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scan code' })).toBeVisible();
});

test('a competition that is found without its accents and followed appears on Home', async ({
  page,
  server,
}) => {
  await createCompetition(server, { name: 'Łódź Accuracy Cup' });
  await createCompetition(server, { name: 'Sierra Open' });
  await page.goto('/search');
  await expect(page.getByRole('link', { name: 'Sierra Open' })).toBeVisible();

  await page.getByRole('searchbox').fill('LODZ');
  await expect(page.getByRole('link', { name: 'Sierra Open' })).toBeHidden();
  await page.getByRole('button', { name: 'Follow Łódź Accuracy Cup' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page).toHaveURL('/');
  await expect(page.getByRole('link', { name: 'Łódź Accuracy Cup' })).toContainText('Murcia');
});

test('following an event leads to its sports until one is chosen', async ({ page, server }) => {
  await createEvent(server, [{ name: 'Parachuting' }]);
  const chooseButton = page.getByRole('button', { name: 'Choose your sports' });
  await page.goto('/search');
  await page.getByRole('button', { name: 'Follow Sierra Games' }).click();
  await expect(chooseButton).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await chooseButton.click();
  await page.getByRole('button', { name: 'Follow Parachuting' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('link', { name: 'Parachuting' })).toBeVisible();
  await expect(chooseButton).toBeHidden();
});

test('Search says that it needs a connection, and searches once it has one', async ({
  page,
  context,
  server,
}) => {
  await createCompetition(server);
  await page.goto('/search');
  await expect(page.getByRole('link', { name: 'Sierra Open' })).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('searchbox').fill('sierra');
  await expect(page.getByText('Search needs a connection')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByRole('link', { name: 'Sierra Open' })).toBeVisible();
});

test('list rows keep their reading order when rows are inserted above them', async ({ page, server }) => {
  const names = ['Alpine Cup', 'Baltic Cup', 'Coastal Cup'];
  for (const name of names) await createCompetition(server, { name });
  await page.goto('/search');
  const results = page.getByRole('link').getByText(/Cup$/);
  await page.getByRole('searchbox').fill('coastal');
  await expect(results).toHaveText(['Coastal Cup']);

  await page.getByRole('button', { name: 'Clear' }).click();

  await expect(results).toHaveText(names);
});

test('an upcoming competition turns live and enters the rail without a reload', async ({ page, server }) => {
  const startsAt = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
  const { competition } = await createCompetition(server, { startsAt, timeZone: 'Pacific/Auckland' });
  await seedFollows(page, { competitionIds: [competition.id] });
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.clock.install();
  await page.goto('/');
  const card = page.getByRole('main').getByRole('link', { name: 'Sierra Open' });
  await expect(card).toContainText('Upcoming');

  server.clock.advanceTime(HOUR_MS);
  await page.clock.fastForward(HOUR_MS);

  await expect(card).toContainText('Live');
  await expect(page.getByRole('navigation').getByRole('link', { name: 'Sierra Open' })).toBeVisible();
});

test('the rail leads from one competition to another, and Back returns', async ({ page, server }) => {
  const first = await createCompetition(server, { name: 'Alpine Cup' });
  const second = await createCompetition(server, { name: 'Baltic Cup' });
  await seedFollows(page, { competitionIds: [first.competition.id, second.competition.id] });
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.goto(`${first.path}/teams`);

  await page.getByRole('navigation').getByRole('link', { name: 'Baltic Cup' }).click();
  await expect(page.getByRole('heading', { name: 'Baltic Cup' })).toBeVisible();
  await page.getByRole('tab', { name: 'Notices' }).click();
  await expect(page).toHaveURL(`${second.path}/notices`);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Alpine Cup' })).toBeVisible();
  await expect(page).toHaveURL(`${first.path}/teams`);
});

test('an alert opens its own competition while another one is on screen', async ({ page, server }) => {
  const desk = await createManifestDesk(server, { name: 'Alpine Cup' });
  const team = await desk.addTeam('Spain', 1);
  await desk.addLoad({ slots: buildTeamSlots(team), callTime: desk.buildCallTime(5) });
  const { path: otherPath } = await createCompetition(server, { name: 'Baltic Cup' });
  await seedFollows(page, { competitionIds: [desk.competition.id], starredIds: [team.id] });
  await page.goto(`${otherPath}/teams`);

  await page.getByRole('alert').getByRole('button', { name: 'Open' }).click();

  await expect(page.getByTestId('next-call')).toContainText('Load 1');
  await expect(page).toHaveURL(`${desk.path}/manifest`);
});

test('the My Event tab puts the event in the address', async ({ page, server }) => {
  const { event, path } = await createEvent(server, [{ name: 'Parachuting' }]);
  await seedFollows(page, { eventIds: [event.id] });
  await page.goto('/');

  await page.getByRole('tab', { name: 'My Event' }).click();

  await expect(page).toHaveURL(`${path}/today`);
});

test("the browser's Back skips the hub tabs and restores the hidden Home", async ({ page, server }) => {
  const { competition, path } = await createCompetition(server);
  await seedFollows(page, { competitionIds: [competition.id] });
  await page.goto('/');
  const card = page.getByRole('link', { name: 'Sierra Open' });

  await card.click();
  await page.getByRole('tab', { name: 'Teams' }).click();
  await expect(page).toHaveURL(`${path}/teams`);
  await expect(card).toHaveCount(0);
  await page.goBack();

  await expect(card).toBeVisible();
});

test("the browser's Back asks before it discards typed text", async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise`);
  await page.getByText('New notice').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Landing area moved');

  await page.evaluate(() => history.back());
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page).toHaveURL(`${path}/organise`);
});

for (const locale of ['en-GB', 'ar-QA']) {
  test(`a deep link scrolls its hub tab into view in ${locale}`, async ({ openDevice, server }) => {
    const { path } = await createCompetition(server);
    const page = await openDevice({ locale });

    await page.goto(`${path}/weather`);

    await expect(page.getByRole('main').getByRole('tab', { selected: true })).toBeInViewport({ ratio: 0.9 });
  });
}

test('an unknown address leads to Search', async ({ page }) => {
  await page.goto('/no/such/page');

  await page.getByRole('button', { name: 'Search' }).click();

  await expect(page).toHaveURL('/search');
});

test('an untouched New activity form claims no unsaved changes', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);

  await page.goto(`${path}/organise/activity`);

  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
  await expect(page.getByText('Unsaved changes')).toBeHidden();
});
