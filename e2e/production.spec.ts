import { createCompetition } from '../test/factories';
import { signInFirstAdministrator } from '../test/serverProcess';
import { STALE_BANNER_PATTERN } from './support/controlledDevice';
import { expect } from './support/fixtures';
import { test } from './support/productionFixtures';

async function createCompetitionWithLoad(site) {
  const organiser = await signInFirstAdministrator(site.url, site.databaseUrl);
  const { path } = await createCompetition(
    { clock: { now: () => new Date() } },
    { name: 'Prostějov Open' },
    organiser,
  );
  const slots = [{ jumperName: 'Ana Ruiz', position: 1 }];
  const load = await organiser.post(`${path}/loads`, {
    aircraft: 'Twin Otter',
    callTime: new Date().toISOString(),
    slots,
  });
  const startBoarding = () =>
    organiser.patch(`${path}/loads/${load.id}`, { version: load.version, status: 'boarding' });
  return { organiser, path, startBoarding };
}

test('a follower finds a competition, watches a load change and reads the standings', async ({
  page,
  site,
}) => {
  const { organiser, path, startBoarding } = await createCompetitionWithLoad(site);
  const discipline = await organiser.post(`${path}/disciplines`, {
    name: '4-way',
    preset: 'formation',
    rounds: 2,
  });
  const sheet = new Blob(['entrant,r1,r2\nBora Four,21,19\nMistral,25,20'], { type: 'text/csv' });
  await organiser.post(`${path}/disciplines/${discipline.id}/scores/import`, sheet);

  await page.goto('/');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('prostejov');
  await page.getByRole('button', { name: 'Follow Prostějov Open' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('link', { name: 'Prostějov Open' }).click();
  await expect(page.getByText('Planned', { exact: true })).toBeVisible();
  await startBoarding();
  await expect(page.getByText('Boarding', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Results' }).click();
  await expect(page.getByRole('link', { name: /Rank: 1, Mistral.*Total: 45/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /Rank: 2, Bora Four.*Total: 40/ })).toBeVisible();
});

test('a follower catches up after the server was killed', async ({ page, site }) => {
  const { path, startBoarding } = await createCompetitionWithLoad(site);
  await page.goto(`${path}/manifest`);
  await expect(page.getByText('Planned', { exact: true })).toBeVisible();
  await site.killServer();
  await expect(page.getByText(STALE_BANNER_PATTERN)).toBeVisible();

  await site.restartServer();
  await startBoarding();
  await expect(page.getByText('Boarding', { exact: true })).toBeVisible();
  await expect(page.getByText(STALE_BANNER_PATTERN)).toBeHidden();
});

test('a follower sees the stale banner during a database outage, and recovers', async ({ page, site }) => {
  const { path, startBoarding } = await createCompetitionWithLoad(site);
  await page.goto(`${path}/manifest`);
  await expect(page.getByText('Planned', { exact: true })).toBeVisible();
  site.databaseProxy.cutConnections();
  await expect(page.getByText(STALE_BANNER_PATTERN)).toBeVisible();

  site.databaseProxy.restoreConnections();
  await expect(page.getByText(STALE_BANNER_PATTERN)).toBeHidden();
  await startBoarding();
  await expect(page.getByText('Boarding', { exact: true })).toBeVisible();
});
