import { getVenueTime } from '@loadcall/shared/time/venueTime';
import type { Page } from '@playwright/test';
import { createDiscipline } from '../test/disciplineFactories';
import { buildTeamSlots, createManifestDesk } from '../test/manifestFactories';
import type { TestServer } from '../test/testServer';
import { pressButtons } from './support/actions';
import { advanceClocks, controlDevice, STALE_BANNER_PATTERN } from './support/controlledDevice';
import { seedCredentials } from './support/deviceState';
import { expect, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/viewports';

test.use({ viewport: WIDE_VIEWPORT });

async function createSignedInDesk(page: Page, server: TestServer) {
  const desk = await createManifestDesk(server);
  await seedCredentials(page, desk.organiser);
  return { ...desk, deskPath: `${desk.path}/organise/manifest` };
}

test('a clerk adds an aircraft and plans a round, and a cancelled load is still to jump', async ({
  page,
  server,
}) => {
  const desk = await createSignedInDesk(page, server);
  const entrantIds = [(await desk.addTeam('Spain', 2)).id, (await desk.addTeam('Italy', 2)).id];
  await desk.organiser.post(`${desk.path}/disciplines`, { name: '2-way', preset: 'formation', entrantIds });
  await page.goto(desk.deskPath);
  await pressButtons(page, 'Add aircraft');
  await page.getByRole('textbox', { name: 'Name' }).fill('Porter');
  await page.getByRole('textbox', { name: 'Capacity (jumpers)' }).fill('3');
  await pressButtons(page, 'Save');

  await pressButtons(page, 'Plan a round');
  await expect(page.getByText('Porter · 2 jumpers')).toHaveCount(2);
  await pressButtons(page, 'Create loads');
  await pressButtons(page, 'Cancel load, Load 2');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Refuelling');
  await pressButtons(page, 'Cancel load');
  await expect(page.getByRole('button', { name: /^Load 2, Porter, Cancelled, Refuelling/ })).toBeVisible();
  await expect(page.getByTestId('still-to-jump')).toContainText(/Round 1.*Italy/);
});

test('one tap advances a load, and Undo takes it back', async ({ page, server }) => {
  const desk = await createSignedInDesk(page, server);
  await desk.addLoad();
  await page.goto(desk.deskPath);
  await pressButtons(page, 'Start boarding, Load 1');
  await expect(page.getByRole('button', { name: 'Mark airborne, Load 1' })).toBeVisible();
  await pressButtons(page, 'Undo');
  await expect.poll(() => desk.getManifest()).toMatchObject({ loads: [{ status: 'planned', version: 3 }] });
});

test('only the latest status change offers Undo', async ({ page, server }) => {
  const desk = await createSignedInDesk(page, server);
  await desk.addLoad();
  await page.goto(desk.deskPath);
  await pressButtons(page, 'Start boarding, Load 1', 'Mark airborne, Load 1');
  await expect(page.getByText('Load 1 · Airborne')).toBeVisible();
  expect(await page.getByRole('button', { name: 'Undo' }).count()).toBe(1);
});

test('a tablet shows a jump-off above the loads, and the clerk plans it from there', async ({
  page,
  server,
}) => {
  const desk = await createSignedInDesk(page, server);
  await desk.organiser.post(`${desk.path}/aircraft`, { name: 'CASA 212', capacity: 15 });
  for (let loadIndex = 0; loadIndex < 6; loadIndex += 1) await desk.addLoad();
  await createDiscipline(desk, 'name,r1\nAna,1\nBen,1\nCy,4', { rounds: 1 });
  await page.setViewportSize({ width: 820, height: 1100 });
  await page.goto(desk.deskPath);
  const jumpOff = page.getByRole('link', { name: /Accuracy · Jump-off 1.*Ana.*Ben/ });
  await expect(jumpOff).toBeInViewport();

  await jumpOff.click();
  await pressButtons(page, 'Create loads');
  const slots = ['Ana', 'Ben'].map((jumperName) => ({ jumperName, round: 1, isJumpOff: true }));
  await expect.poll(async () => (await desk.getManifest()).loads.at(-1)).toMatchObject({ slots });
});

test('a clerk builds a load, moves a team to it and calls it earlier', async ({ page, server }) => {
  const desk = await createSignedInDesk(page, server);
  const firstLoad = await desk.addLoad({ slots: buildTeamSlots(await desk.addTeam('Spain', 1)) });
  await desk.addTeam('Italy', 1);
  await page.goto(desk.deskPath);
  await pressButtons(page, 'New load');
  await pressButtons(page, 'Add jumpers');
  await pressButtons(page, 'Add, Italy');
  await page.getByRole('dialog').getByRole('searchbox').fill('Jo Camera');
  await pressButtons(page, 'Add as a guest');
  await pressButtons(page, 'Done');
  await pressButtons(page, 'Save');

  await page.getByRole('button', { name: /^Load 1,/ }).click();
  await pressButtons(page, 'Move Spain to another load');
  await page.getByRole('radio', { name: /Load 2/ }).click();
  await expect(page.getByRole('button', { name: /^Load 2,.*3 jumpers/ })).toBeVisible();
  await pressButtons(page, 'Move earlier, Load 2');
  const slots = [{ teamName: 'Italy' }, { jumperName: 'Jo Camera' }, { teamName: 'Spain' }];
  await expect
    .poll(() => desk.getManifest())
    .toMatchObject({ loads: [{ slots: [] }, { slots, callTime: firstLoad.callTime }] });
});

test('edits made after a lost answer are saved to the same new load', async ({ page, server }) => {
  const desk = await createSignedInDesk(page, server);
  for (const name of ['Caravan', 'Porter']) await desk.organiser.post(`${desk.path}/aircraft`, { name });
  await page.goto(`${desk.deskPath}/load`);
  await page.route('**/api/**/loads', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await pressButtons(page, 'Save');
  await expect(page.getByText('No connection to the server')).toBeVisible();

  await page.getByRole('radio', { name: 'Porter' }).click();
  await pressButtons(page, 'Save');
  await expect.poll(() => desk.getManifest()).toMatchObject({ loads: [{ aircraft: 'Porter' }] });
});

test('two clerks who edit one load get a conflict, and neither change is lost', async ({ page, server }) => {
  const desk = await createSignedInDesk(page, server);
  const load = await desk.addLoad();
  await page.goto(`${desk.deskPath}/load?loadId=${load.id}`);
  await pressButtons(page, 'Remove, Jumper 2');
  const { callTime } = await desk.updateLoad(load, { callTime: desk.buildCallTime(50) });
  await expect(page.getByText('Another clerk changed this load')).toBeVisible();
  await pressButtons(page, 'Save');
  await pressButtons(page, 'Save my changes');
  await expect
    .poll(() => desk.getManifest())
    .toMatchObject({ loads: [{ callTime, slots: [{ jumperName: 'Jumper 1' }] }] });
});

test('a hold takes one tap, and resuming applies the previewed times', async ({ page, server }) => {
  const desk = await createSignedInDesk(page, server);
  await desk.addLoad({ callTime: desk.buildCallTime(10) });
  await page.goto(desk.deskPath);
  await pressButtons(page, 'Hold jumping, Wind');
  await pressButtons(page, 'Resume');
  await page.getByRole('textbox', { name: 'Delay waiting calls by (minutes)' }).fill('25');
  const callTime = desk.buildCallTime(35);
  await expect(page.getByRole('dialog')).toContainText(getVenueTime(callTime, desk.competition.zone));
  await pressButtons(page, 'Resume');
  await expect.poll(() => desk.getManifest()).toMatchObject({ hold: null, loads: [{ callTime }] });
});

test('an offline desk says so, and never sends the edit later', async ({ page, server, context }) => {
  const desk = await createSignedInDesk(page, server);
  await desk.addLoad();
  await Promise.all([page.waitForResponse(/check-in/), page.goto(desk.deskPath)]);
  await expect(page.getByRole('button', { name: 'Start boarding, Load 1' })).toBeVisible();
  await context.setOffline(true);
  await pressButtons(page, 'Start boarding, Load 1');
  await expect(page.getByText('No connection to the server')).toBeVisible();
  await expect(page.getByText('The desk is offline')).toBeVisible();

  await Promise.all([page.waitForResponse(/check-in/), context.setOffline(false)]);
  await expect(page.getByText('The desk is offline')).toBeHidden();
  expect(await desk.getManifest()).toMatchObject({ loads: [{ status: 'planned' }] });
});

test('a desk whose session has expired stops checking in and asks for sign-in', async ({ page, server }) => {
  const desk = await createSignedInDesk(page, server);
  const device = await controlDevice(page);
  await Promise.all([page.waitForResponse(/check-in/), page.goto(desk.deskPath)]);
  await desk.organiser.post('/auth/logout');
  await advanceClocks(server, [device], 30_000);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await advanceClocks(server, [device], 70_000);
  expect(requestUrls.join()).not.toContain('check-in');
});

test('a worker checks in when the timers of a hidden tab are stalled', async ({ page, server }) => {
  const desk = await createSignedInDesk(page, server);
  const [worker] = await Promise.all([
    page.waitForEvent('worker'),
    page.waitForResponse(/check-in/),
    page.goto(desk.deskPath),
  ]);
  await expect.poll(() => worker.evaluate('typeof self.onmessage')).toBe('function');
  const { updatedAt } = await desk.getManifest();
  await worker.evaluate('self.onmessage({ data: 0 })');
  await expect.poll(async () => (await desk.getManifest()).updatedAt).not.toBe(updatedAt);
});

test('the load sheet has a page for each waiting load, with names as text', async ({ page, server }) => {
  const desk = await createSignedInDesk(page, server);
  await desk.updateLoad(await desk.addLoad(), { status: 'landed' });
  await desk.addLoad({ slots: [{ jumperName: '<b>Ana</b>', position: 1 }] });
  await page.goto(desk.deskPath);
  await pressButtons(page, 'Print load sheet');
  const sheet = page.frameLocator('#print-frame');
  await expect(sheet.locator('h1')).toHaveText(['Load 2 · CASA 212']);
  await expect(sheet.locator('tbody')).toContainText('<b>Ana</b>');
});

test('the hangar board turns its pages, and shows the hold, stale and closed states', async ({
  page,
  server,
}) => {
  const desk = await createManifestDesk(server);
  for (let loadIndex = 0; loadIndex < 9; loadIndex += 1) await desk.addLoad();
  const device = await controlDevice(page);
  await page.goto(`${desk.path}/board`);
  await expect(page.getByText(/Page \d of 2/)).toBeVisible();
  for (const loadNumber of [2, 9]) {
    await expect(async () => {
      await advanceClocks(server, [device], 10_000);
      await expect(page.getByRole('group', { name: `Load ${loadNumber},` })).toBeInViewport({ timeout: 500 });
    }).toPass();
  }

  await desk.organiser.put(`${desk.path}/manifest/hold`, { reason: 'cloud' });
  await expect(page.getByText('Jumping is on hold: cloud')).toBeVisible();
  await advanceClocks(server, [device], 130_000);
  await expect(page.getByText(STALE_BANNER_PATTERN)).toBeVisible();
  await desk.organiser.post(`${desk.path}/close`);
  await expect(page.getByText('Manifest closed')).toBeVisible();
});
