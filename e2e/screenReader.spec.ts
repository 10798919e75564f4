import type { Page } from '@playwright/test';
import { createCompetition } from '../test/factories';
import { buildTeamSlots, createManifestDesk } from '../test/manifestFactories';
import { publishNotice } from '../test/messagingFactories';
import type { TestServer } from '../test/testServer';
import { advanceClocks, controlDevice, STALE_BANNER_PATTERN } from './support/controlledDevice';
import { seedFollows } from './support/deviceState';
import { expect, test } from './support/fixtures';

function getLiveRegions(page: Page) {
  return page.locator('[role=alert], [role=status], [aria-live]').filter({ hasText: /\S/ });
}

/** Opens a manifest on which a starred team is called in 40 minutes. */
async function openCountdown(page: Page, server: TestServer) {
  const desk = await createManifestDesk(server);
  await desk.organiser.post(`${desk.path}/aircraft`, { name: 'CASA 212', capacity: 15 });
  const team = await desk.addTeam('Spain', 2);
  await desk.addLoad({ callTime: desk.buildCallTime(40), slots: buildTeamSlots(team) });
  await seedFollows(page, { starredIds: [team.id] });
  const device = await controlDevice(page);
  await page.goto(`${desk.path}/manifest`);
  await expect(page.getByTestId('next-call')).toBeVisible();
  return { desk, device };
}

test('a ticking countdown is not announced', async ({ page, server }) => {
  const { device } = await openCountdown(page, server);
  const initialText = await page.getByTestId('next-call').textContent();

  await advanceClocks(server, [device], 60_000);

  await expect(page.getByTestId('next-call')).not.toHaveText(initialText!);
  await expect(getLiveRegions(page)).toHaveCount(0);
});

test('the stale banner is announced', async ({ page, server }) => {
  const { device } = await openCountdown(page, server);

  await advanceClocks(server, [device], 130_000);

  await expect(getLiveRegions(page)).toHaveText([STALE_BANNER_PATTERN]);
});

test('a hold is announced once', async ({ page, server }) => {
  const { desk } = await openCountdown(page, server);

  await desk.organiser.put(`${desk.path}/manifest/hold`, { reason: 'wind' });

  await expect(getLiveRegions(page)).toHaveText([/Jumping is on hold: wind/]);
});

test('a new priority notice is announced, and an earlier one is not', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await publishNotice(organiser, path, { title: 'Runway closed', priority: true });
  await page.goto(`${path}/notices`);
  await expect(page.getByRole('heading', { name: 'Runway closed' })).toBeVisible();
  await expect(getLiveRegions(page)).toHaveCount(0);

  await publishNotice(organiser, path, { title: 'Landing area moved', priority: true });

  await expect(getLiveRegions(page)).toHaveText([/Landing area moved/]);
});

test('the focus ring of a solid button is drawn outside it', async ({ page }) => {
  await page.goto('/');
  const button = page.getByRole('button', { name: 'Search' });

  await button.focus();

  await expect(button).toHaveCSS('outline-style', 'solid');
  await expect(button).toHaveCSS('outline-offset', '2px');
});
