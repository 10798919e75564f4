import type { Page } from '@playwright/test';
import { createEvent } from '../test/factories';
import { inviteAthlete } from '../test/invitations';
import { buildTeamSlots, createManifestDesk } from '../test/manifestFactories';
import { publishNotice } from '../test/messagingFactories';
import type { TestServer } from '../test/testServer';
import { readStorage } from './support/deviceState';
import { expect, test } from './support/fixtures';

const RESERVED_NAME = 'Italy jumper 1';

/** Spain is on load 1, and `unlockLink` carries the personal code of its captain. */
async function createCaptainInvitation(server: TestServer) {
  const desk = await createManifestDesk(server, { reservedSections: ['teams'] });
  const team = await desk.addTeam('Spain', 1);
  await desk.addTeam('Italy', 1);
  await desk.addLoad({ slots: buildTeamSlots(team) });
  const { id, code } = await desk.organiser.post(`${desk.path}/codes`, { athleteId: team.athletes[0].id });
  return { ...desk, codeId: id, unlockLink: `${desk.path}/unlock#${code}` };
}

async function openUnlockLink(page: Page, unlockLink: string) {
  await page.goto(unlockLink);
  await expect(page.getByTestId('next-call')).toBeVisible();
}

test("a participant's Home shows the next call and the notice to confirm", async ({ page, server }) => {
  const { organiser, path, unlockLink } = await createCaptainInvitation(server);
  await publishNotice(organiser, path, { priority: true });
  await openUnlockLink(page, unlockLink);

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('link', { name: 'Your next call' })).toContainText('Load 1');
  await expect(page.getByText('1 to confirm')).toBeVisible();
});

test('a captive portal that answers 200 counts as offline and costs no access', async ({ page, server }) => {
  await openUnlockLink(page, (await createCaptainInvitation(server)).unlockLink);
  await page.getByRole('tab', { name: 'Teams' }).click();
  await expect.poll(() => readStorage(page)).toContain(RESERVED_NAME);

  await page.route('**/api/**', (route) => route.fulfill({ contentType: 'text/html', body: 'Guest Wi-Fi' }));
  await page.routeWebSocket(/socket\.io/, (route) => route.close());
  await page.reload();

  await expect(page.getByText(/^Offline – updated/)).toBeVisible();
  await expect(page.getByText(RESERVED_NAME)).toBeVisible();
});

test('Channels and My Event open offline without an earlier visit', async ({ page, context, server }) => {
  const { organiser, sports } = await createEvent(server, [{ name: 'Parachuting' }]);
  await publishNotice(organiser, sports[0].path, { priority: true });
  await page.goto(`${sports[0].path}/unlock#${(await inviteAthlete(sports)).code}`);
  for (const keySegment of ['feed', 'channels'])
    await expect
      .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
      .toContain(`"${keySegment}"`);
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Channels' }).click();
  await expect(page.getByRole('link', { name: 'General' })).toBeVisible();

  await page.getByRole('tab', { name: 'My Event' }).click();
  await expect(page.getByRole('button', { name: 'Confirm read' })).toBeVisible();
});

test('a code that is redeemed in one tab unlocks the other', async ({ page, context, server }) => {
  const { path, unlockLink } = await createCaptainInvitation(server);
  await page.goto(`${path}/teams`);
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  // Its answer would repair rights that one tab has overwritten.
  await context.route('**/api/viewer', () => undefined);

  await openUnlockLink(await context.newPage(), unlockLink);

  await expect(page.getByText(RESERVED_NAME)).toBeVisible();
});

test('a revocation also removes what a closed tab had stored', async ({ page, context, server }) => {
  const { organiser, path, codeId, unlockLink } = await createCaptainInvitation(server);
  await openUnlockLink(page, unlockLink);
  const otherTab = await context.newPage();
  await otherTab.goto(`${path}/teams`);
  await expect.poll(() => readStorage(page)).toContain(RESERVED_NAME);
  await otherTab.close();

  await organiser.send('DELETE', `${path}/codes/${codeId}`);

  await expect.poll(() => readStorage(page)).not.toContain(RESERVED_NAME);
});

test('a competition that is deleted while open says so and leaves the device', async ({ page, server }) => {
  const { organiser, competition, path, unlockLink } = await createCaptainInvitation(server);
  await openUnlockLink(page, unlockLink);

  await organiser.send('DELETE', path, { name: competition.name });

  await expect(page.getByText('This no longer exists.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Search' })).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(competition.id);
});

test('the hub offers a participant no Follow toggle', async ({ page, server }) => {
  await openUnlockLink(page, (await createCaptainInvitation(server)).unlockLink);

  await expect(page.getByRole('button', { name: /^Follow/ })).toHaveCount(0);
});
