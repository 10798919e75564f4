import type { Page, WebSocketRoute } from '@playwright/test';
import type { TestServer } from '../../test/testServer';

const ENGINE_PING = '2';
const ENGINE_PONG = '3';
const CLOCK_STEP_MS = 10_000;

export const STALE_BANNER_PATTERN = /Manifest not updating – last update .*\d\d:\d\d/;

/** Puts a page's clock and its socket under the test's control. Call it before `page.goto`. */
export async function controlDevice(page: Page, clockErrorMs = 0) {
  const routes: WebSocketRoute[] = [];
  const device = {
    page,
    routes,
    sentFrames: [] as string[],
    droppedFrames: [] as string[],
    isRefusingConnections: false,
    isDroppingFrames: false,
    closeSocket: () => routes.at(-1)!.close(),
  };
  await page.clock.install({ time: Date.now() + clockErrorMs });
  await page.routeWebSocket(/socket\.io/, (route) => {
    if (device.isRefusingConnections) return route.close();
    routes.push(route);
    const upstream = route.connectToServer();
    route.onMessage((frame) => {
      if (frame !== ENGINE_PONG) device.sentFrames.push(String(frame));
      upstream.send(frame);
    });
    upstream.onMessage((frame) => {
      if (device.isDroppingFrames) device.droppedFrames.push(String(frame));
      else route.send(frame);
    });
  });
  return device;
}

type ControlledDevice = Awaited<ReturnType<typeof controlDevice>>;

/** Moves all clocks together, with the pings that a healthy socket would get in that time. */
export async function advanceClocks(server: TestServer, devices: ControlledDevice[], durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    server.clock.advanceTime(CLOCK_STEP_MS);
    for (const { routes } of devices) routes.at(-1)?.send(ENGINE_PING);
    await Promise.all(devices.map(({ page }) => page.clock.fastForward(CLOCK_STEP_MS)));
  }
}

/** Returns a function that tells whether the stale banner has been on the page, however briefly. */
export async function watchStaleBanner(page: Page) {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.body?.textContent.includes('Manifest not updating')) sessionStorage.wasStale = 'true';
    }).observe(document, { childList: true, subtree: true });
  });
  return () => page.evaluate(() => sessionStorage.wasStale === 'true');
}
