import { expect, type Page, type Request } from '@playwright/test';
import { readCatalogue } from './catalogue';
import type { DemoMeet } from './demoMeet';
import { seedCredentials, seedFollows, seedStore } from './deviceState';
import { buildScreenUrl, type ScreenGroup } from './screenList';

/** Runs in the browser. Returns whether a loaded screen stayed unchanged for several frames. */
async function isScreenIdle() {
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  await document.fonts.ready;
  for (let frameCount = 0; frameCount < 4; frameCount += 1) await new Promise(requestAnimationFrame);
  observer.disconnect();
  const hasVisible = (selector: string) =>
    [...document.querySelectorAll(selector)].some((element) => element.checkVisibility());
  const isLoading = hasVisible('[role=progressbar]:not([aria-valuenow])');
  return !hasChanged && !isLoading && hasVisible('main [dir=auto]');
}

/** Runs in the browser. The router treats this as Forward, which is much faster than a page load. */
function navigateInApp(url: string) {
  history.pushState(null, '', url);
  dispatchEvent(new PopStateEvent('popstate'));
}

function trackPendingRequests(page: Page) {
  const requests = new Set<Request>();
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

async function openDialog(page: Page, buttonKey: string) {
  const [group, key] = buttonKey.split('.');
  const catalogue = readCatalogue(await page.evaluate(() => document.documentElement.lang));
  await page.getByRole('button', { name: catalogue[group][key] }).click();
  await page.getByRole('dialog').waitFor();
}

/** Opens each screen of `group` in its role, and yields the screen's name once it has loaded. */
export async function* visitScreens(page: Page, demo: DemoMeet, { role, screens }: ScreenGroup) {
  const pendingRequests = trackPendingRequests(page);
  await page.clock.setFixedTime(demo.time);
  // The toast for the starred team's call would cover the header.
  await seedStore(page, 'alerts', { disabledKinds: ['call'] });
  if (role !== 'follower') {
    await seedCredentials(page, demo.clients[role]);
    const { eventId, teamId, competitionId, upcomingCompetitionId, endedCompetitionId } = demo.params;
    await seedFollows(page, {
      eventIds: [eventId],
      competitionIds: [competitionId, upcomingCompetitionId, endedCompetitionId],
      starredIds: [teamId],
    });
  }
  for (const [index, screen] of screens.entries()) {
    const url = new URL(buildScreenUrl(screen, demo.params), demo.server.url);
    const screenName = [screen.route, screen.query, screen.competition].filter(Boolean).join(' ');
    const waitUntilIdle = () =>
      expect
        .poll(async () => (await page.evaluate(isScreenIdle)) && pendingRequests.size === 0, {
          message: `${screenName} finishes loading`,
          intervals: [20],
          timeout: 30_000,
        })
        .toBe(true);

    if (index === 0) await page.goto(url.href);
    else await page.evaluate(navigateInApp, url.href);
    if (screen.isRedirect) await page.waitForURL(({ pathname }) => pathname !== url.pathname);
    // The first wait can end between a response and the render that it causes.
    await waitUntilIdle();
    await waitUntilIdle();
    if (!screen.isRedirect) expect(new URL(page.url()).pathname, screenName).toBe(url.pathname);
    yield { screenName, waitUntilIdle };

    if (screen.dialogKey) {
      await openDialog(page, screen.dialogKey);
      await waitUntilIdle();
      yield { screenName: `the dialog of ${screenName}`, waitUntilIdle };
      await page.keyboard.press('Escape');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
  }
}
