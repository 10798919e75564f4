import { HOUR_MS, MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Page } from '@playwright/test';
import { createCompetition } from '../test/factories';
import { seedCredentials, seedStore } from './support/deviceState';
import { expect, test } from './support/fixtures';

const forecastSource = {
  credit: { name: 'Test model', url: null },
  fetchForecast: async () =>
    Array.from({ length: 48 }, (_, index) => ({
      time: new Date((Math.floor(Date.now() / HOUR_MS) + index) * HOUR_MS).toISOString(),
      tempC: 20,
      windMs: 5,
      gustMs: 9,
      windFromDeg: 225,
      cloudPct: 40,
      precipMm: 0.2,
      symbol: null,
    })),
};
test.use({ serverOptions: { services: { forecastSource } } });

/** Records API requests and the socket's event frames, which start with "42". Heartbeats are left out. */
function recordTraffic(page: Page) {
  const traffic: string[] = [];
  page.on('request', (request) => request.url().includes('/api/') && traffic.push(request.url()));
  page.on('websocket', (socket) =>
    socket.on(
      'framesent',
      ({ payload }) => String(payload).startsWith('42') && traffic.push(String(payload)),
    ),
  );
  return traffic;
}

test('acceptance check 4: Weather is closed after the end, with no request or socket frame', async ({
  page,
  server,
}) => {
  const { organiser, path } = await createCompetition(server);
  await organiser.post(`${path}/close`);
  const traffic = recordTraffic(page);
  await page.clock.install();
  await page.goto(`${path}/documents`, { waitUntil: 'networkidle' });
  await expect(page.getByText('No documents yet')).toBeVisible();
  const trafficBefore = [...traffic];

  await page.getByRole('tab', { name: 'Weather' }).click();
  await expect(page.getByText('Weather closed')).toBeVisible();
  await page.clock.runFor(10_000);

  expect(traffic).toEqual(trafficBefore);
});

test('an open Weather tab closes with the competition, and stops polling', async ({ page, server }) => {
  const { competition, organiser, path } = await createCompetition(server);
  const traffic = recordTraffic(page);
  const listWeatherTraffic = () => traffic.filter((entry) => entry.includes('weather'));
  await page.clock.install();
  await page.goto(`${path}/weather`);
  await expect
    .poll(listWeatherTraffic)
    .toContainEqual(expect.stringContaining(`"subscribe","weather:${competition.id}"`));

  await organiser.post(`${path}/close`);
  await expect(page.getByText('Weather closed')).toBeVisible();
  await page.clock.runFor(1000);
  const trafficAtClose = listWeatherTraffic();
  await page.clock.fastForward(6 * MINUTE_MS);
  await page.clock.runFor(1000);

  expect(listWeatherTraffic()).toEqual(trafficAtClose);
});

test("a reading typed in knots reaches a follower's open screen in m/s", async ({
  page,
  server,
  openDevice,
}) => {
  const { organiser, path } = await createCompetition(server);
  await page.goto(`${path}/weather`);
  await expect(page.getByText('Forecast by Test model')).toBeVisible();
  const organiserPage = await openDevice();
  await seedCredentials(organiserPage, organiser);
  await seedStore(organiserPage, 'settings', { windUnit: 'kt' });
  await organiserPage.goto(`${path}/organise/weather`);

  await organiserPage.getByRole('textbox', { name: 'Wind (kt)' }).fill('12');
  await organiserPage.getByRole('textbox', { name: 'Wind from' }).fill('270');
  await organiserPage.getByRole('button', { name: 'Post reading' }).click();

  await expect(
    page.getByRole('group', { name: /Measured at the venue.*Wind 6.2 m\/s · From W/ }),
  ).toBeVisible();
  await expect(organiserPage.getByRole('textbox', { name: 'Wind (kt)' })).toHaveValue('');
});

test('a wind limit below the gusts marks the wind as above it', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/weather`);
  await page.getByRole('button', { name: 'Wind limit and readings' }).click();

  await page.getByRole('textbox', { name: 'Wind limit' }).fill('7,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Limit 7.5 m/s', { exact: true })).toBeVisible();
  await expect(page.getByText('Above the wind limit')).toBeVisible();
});
