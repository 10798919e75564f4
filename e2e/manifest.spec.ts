import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Topic } from '@loadcall/shared/protocol/topics';
import type { Page } from '@playwright/test';
import { getRoomName } from '../server/src/realtime/socketServer';
import { buildTeamSlots, createManifestDesk } from '../test/manifestFactories';
import type { TestServer } from '../test/testServer';
import {
  advanceClocks,
  controlDevice,
  STALE_BANNER_PATTERN,
  watchStaleBanner,
} from './support/controlledDevice';
import { seedCredentials, seedFollows } from './support/deviceState';
import { expect, test } from './support/fixtures';

function getLoadCard(page: Page, number: number, status = '') {
  return page.getByRole('button', { name: new RegExp(`^Load ${number}, CASA 212, ${status}`) });
}

function recordApiRequests(page: Page) {
  const paths: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/api/')) paths.push(pathname);
  });
  return paths;
}

async function waitForSubscription(server: TestServer, topic: Topic) {
  await expect.poll(() => server.io.sockets.adapter.rooms.has(getRoomName(topic, 'follower'))).toBe(true);
}

/** Opens a manifest with one load, and returns once the page is subscribed to it. */
async function openManifest(page: Page, server: TestServer, clockErrorMs = 0) {
  const desk = await createManifestDesk(server);
  await desk.organiser.post(`${desk.path}/aircraft`, { name: 'CASA 212', capacity: 15 });
  const device = await controlDevice(page, clockErrorMs);
  await page.goto(`${desk.path}/manifest`);
  await waitForSubscription(server, desk.topic);
  await expect(page.getByText('No loads yet')).toBeVisible();
  const load = await desk.addLoad();
  await expect(getLoadCard(page, 1)).toBeVisible();
  return { desk, device, load, staleBanner: page.getByText(STALE_BANNER_PATTERN) };
}

test('acceptance check 3: with realtime stopped for 130 s, the banner appears and polls bring new loads', async ({
  page,
  server,
}) => {
  const { desk, device, staleBanner } = await openManifest(page, server);
  device.isRefusingConnections = true;
  await device.closeSocket();
  await advanceClocks(server, [device], 130_000);
  await expect(staleBanner).toBeVisible();

  await desk.addLoad();
  await advanceClocks(server, [device], 40_000);
  await expect(getLoadCard(page, 2)).toBeVisible();
  await expect(staleBanner).toBeVisible();

  device.isRefusingConnections = false;
  await advanceClocks(server, [device], 10_000);
  await expect(staleBanner).toBeHidden();
});

test('acceptance check 4: an ended manifest is closed, with no request and no socket frame', async ({
  page,
  server,
}) => {
  const desk = await createManifestDesk(server);
  await desk.addLoad();
  await desk.organiser.post(`${desk.path}/close`);
  const device = await controlDevice(page);
  await page.goto(`${desk.path}/weather`);
  await expect(page.getByText('Weather closed')).toBeVisible();
  const requestPaths = recordApiRequests(page);

  await page.getByRole('tab', { name: 'Manifest' }).click();
  await expect(page.getByText('Manifest closed')).toBeVisible();
  await advanceClocks(server, [device], 130_000);
  expect(requestPaths).toEqual([]);
  expect(device.sentFrames).toEqual([]);
});

test('ten quiet minutes show no banner while the desk is open, and it appears 120 s after the desk closes', async ({
  page,
  server,
  openDevice,
}) => {
  test.slow();
  const wasStale = await watchStaleBanner(page);
  const { desk, device, staleBanner } = await openManifest(page, server);
  const deskDevice = await controlDevice(await openDevice());
  await seedCredentials(deskDevice.page, desk.organiser);
  await Promise.all([
    deskDevice.page.waitForResponse(/check-in/),
    deskDevice.page.goto(`${desk.path}/organise/manifest`),
  ]);
  for (let minute = 0; minute < 10; minute += 1) {
    await Promise.all([
      deskDevice.page.waitForResponse(/check-in/),
      advanceClocks(server, [device, deskDevice], MINUTE_MS),
    ]);
  }

  await deskDevice.page.getByRole('button', { name: 'Back' }).click();
  await expect(deskDevice.page).toHaveURL(/organise$/);
  await advanceClocks(server, [device, deskDevice], 70_000);
  expect(await wasStale()).toBe(false);
  await advanceClocks(server, [device, deskDevice], 60_000);
  await expect(staleBanner).toBeVisible();
});

for (const errorMinutes of [10, -10]) {
  test(`a device clock that is ${errorMinutes} minutes off shows the same countdown and staleness`, async ({
    page,
    server,
  }) => {
    const wasStale = await watchStaleBanner(page);
    const { device, staleBanner } = await openManifest(page, server, errorMinutes * MINUTE_MS);
    await expect(page.getByText(/^in (19|20) min$/)).toBeVisible();
    expect(await wasStale()).toBe(false);
    await advanceClocks(server, [device], 130_000);
    await expect(staleBanner).toBeVisible();
  });
}

test('an old cached manifest and a brief reconnect do not flash the banner', async ({ page, server }) => {
  const wasStale = await watchStaleBanner(page);
  const { desk, device, load } = await openManifest(page, server);
  await page.waitForFunction((loadId) => JSON.stringify(localStorage).includes(loadId), load.id);
  await page.goto('about:blank');
  await advanceClocks(server, [device], 130_000);
  await desk.addLoad();
  await page.goto(`${desk.path}/manifest`);
  await waitForSubscription(server, desk.topic);
  await expect(getLoadCard(page, 2)).toBeVisible();

  await device.closeSocket();
  await desk.addLoad();
  await expect(getLoadCard(page, 3)).toBeVisible();
  expect(await wasStale()).toBe(false);
});

test('a check-in reveals a missed revision, which is then fetched', async ({ page, server }) => {
  const { desk, device, load } = await openManifest(page, server);
  device.isDroppingFrames = true;
  await desk.updateLoad(load, { status: 'airborne' });
  await expect.poll(() => device.droppedFrames.join()).toContain('airborne');
  device.isDroppingFrames = false;
  await desk.sendCheckIn();
  await expect(getLoadCard(page, 1, 'Airborne')).toBeVisible();
});

test('an early close shows on the open screen, and an extension arrives through Home', async ({
  page,
  server,
}) => {
  const desk = await createManifestDesk(server);
  await desk.addLoad();
  await seedFollows(page, { competitionIds: [desk.competition.id] });
  await page.goto(`${desk.path}/manifest`);
  await expect(getLoadCard(page, 1)).toBeVisible();
  await desk.organiser.post(`${desk.path}/close`);
  await expect(page.getByText('Manifest closed')).toBeVisible();
  await expect.poll(() => server.io.engine.clientsCount).toBe(0);

  await desk.organiser.patch(desk.path, { endsAt: desk.competition.endsAt });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name: /Sierra Open.*Live/ }).click();
  await expect(getLoadCard(page, 1)).toBeVisible();
});

test('starring a team shows its next call, which a hold stops on Home too', async ({ page, server }) => {
  const desk = await createManifestDesk(server);
  await desk.addLoad({
    slots: buildTeamSlots(await desk.addTeam('Spain', 2)),
    callTime: desk.buildCallTime(45),
  });
  await page.goto(`${desk.path}/manifest`);
  await page.getByRole('switch', { name: 'Star Spain' }).click();
  const nextCall = page.getByTestId('next-call').filter({ visible: true });
  await expect(nextCall).toContainText(/Spain4[45]minLoad 1/);

  await page.getByRole('button', { name: 'Back' }).click();
  await desk.organiser.put(`${desk.path}/manifest/hold`, {
    reason: 'wind',
    reviewAt: desk.buildCallTime(30),
  });
  await expect(nextCall).toContainText(/Jumping is on hold: windNext review.*On holdLoad 1/);
});
