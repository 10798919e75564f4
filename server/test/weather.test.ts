import { DAY_MS, HOUR_MS, MINUTE_MS } from '@loadcall/shared/constants/durations';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createCompetition } from '../../test/factories';
import { startForecastServer } from '../../test/forecastServer';
import { startTestServer } from '../../test/testServer';
import { createOpenMeteoSource } from '../src/services/openMeteo';
import { startSharedServer } from './sharedServer';

const upstream = await startForecastServer();
const services = { forecastSource: createOpenMeteoSource(upstream.url) };
const server = await startSharedServer({ services });
const { follower, clock } = server;
afterAll(upstream.stop);

let venueLatitude = 0;
let competition, organiser, path;

beforeEach(async () => {
  upstream.reset();
  clock.setTime(new Date().toISOString());
  venueLatitude += 1;
  const endsAt = new Date(Date.now() + 10 * DAY_MS).toISOString();
  ({ competition, organiser, path } = await createCompetition(server, { lat: venueLatitude, endsAt }));
});

function getReport() {
  return follower.get(`${path}/weather/report`);
}

async function startSecondServer(secondServices) {
  const secondServer = await startTestServer({
    services: secondServices,
    settings: { databaseUrl: server.databaseUrl },
  });
  onTestFinished(() => secondServer.stop());
  return secondServer;
}

describe('forecast', () => {
  test('has 24 points from the current hour', async () => {
    const currentHour = new Date(Math.floor(Date.now() / HOUR_MS) * HOUR_MS).toISOString();
    clock.setTime(currentHour);
    const points = await follower.get(`${path}/weather`);
    expect(points).toHaveLength(24);
    expect(points[0].time).toBe(currentHour);
  });

  test('credits its source', async () => {
    expect((await getReport()).forecast.source.name).toBe('Open-Meteo.com (CC BY 4.0)');
  });

  test('is an empty list without a source', async () => {
    const serverWithoutSource = await startSecondServer({});
    expect(await serverWithoutSource.follower.get(`${path}/weather`)).toEqual([]);
  });

  test('takes one upstream request for all followers of all competitions at a venue', async () => {
    const neighbor = await createCompetition(server, { lat: venueLatitude });
    const paths = Array.from({ length: 40 }, (_, index) => (index % 2 ? path : neighbor.path));
    await Promise.all(paths.map((competitionPath) => follower.get(`${competitionPath}/weather`)));
    expect(upstream.requestUrls).toHaveLength(1);
  });

  test('is shared with a second server', async () => {
    await getReport();
    const secondServer = await startSecondServer(services);
    expect(await secondServer.follower.get(`${path}/weather`)).toHaveLength(24);
    expect(upstream.requestUrls).toHaveLength(1);
  });

  test('is fetched again after 15 minutes', async () => {
    await getReport();
    upstream.behavior.values = { wind_speed_10m: 7 };
    clock.advanceTime(16 * MINUTE_MS);
    expect((await getReport()).forecast.points[0].windMs).toBe(7);
  });

  test('is closed after the end, with no upstream request', async () => {
    await organiser.post(`${path}/close`);
    expect((await follower.send('GET', `${path}/weather`)).status).toBe(410);
    expect((await follower.send('GET', `${path}/weather/report`)).status).toBe(410);
    expect(upstream.requestUrls).toEqual([]);
  });
});

describe('a failing source', () => {
  test.each(['error', 'html'])(
    'with an %s response leaves the last forecast and its age',
    async (response) => {
      const { fetchedAt } = (await getReport()).forecast;
      upstream.behavior.response = response;
      clock.advanceTime(3 * HOUR_MS);
      const { forecast } = await getReport();
      expect(forecast.fetchedAt).toBe(fetchedAt);
      expect(forecast.points).toHaveLength(24);
    },
  );

  test('is not asked again within two minutes', async () => {
    upstream.behavior.response = 'error';
    await getReport();
    clock.advanceTime(MINUTE_MS);
    await getReport();
    expect(upstream.requestUrls).toHaveLength(1);
  });

  test('leaves no forecast once the last one has run out', async () => {
    await getReport();
    upstream.behavior.response = 'error';
    clock.advanceTime(4 * DAY_MS);
    expect((await getReport()).forecast).toBeNull();
  });
});

describe('wind limit and readings', () => {
  const wind = { windMs: 4.2, gustMs: 6, windFromDeg: 270 };

  test.each([9.5, null])('the limit can be changed to %s', async (windLimitMs) => {
    await organiser.put(`${path}/weather/limit`, { windLimitMs: 8 });
    await getReport();
    await organiser.put(`${path}/weather/limit`, { windLimitMs });
    expect((await getReport()).windLimitMs).toBe(windLimitMs);
  });

  test('readings are listed newest first', async () => {
    await organiser.post(`${path}/weather/readings`, { windMs: 3, windFromDeg: 0 });
    await organiser.post(`${path}/weather/readings`, wind);
    expect((await getReport()).readings).toMatchObject([wind, { windMs: 3, gustMs: null }]);
  });

  test('a reading is announced to subscribers', async () => {
    const { subscribe, listEvents } = await server.connectSocket();
    await subscribe(`weather:${competition.id}`);
    await organiser.post(`${path}/weather/readings`, wind);
    await expect.poll(() => listEvents('changed')).toEqual([{ topic: `weather:${competition.id}` }]);
  });

  test('a mistyped reading can be deleted', async () => {
    const reading = await organiser.post(`${path}/weather/readings`, wind);
    await organiser.delete(`${path}/weather/readings/${reading.id}`);
    expect((await getReport()).readings).toEqual([]);
  });

  test.each([{ gustMs: 2 }, { windMs: -1 }, { windFromDeg: 361 }])(
    'a reading with %o is refused',
    async (fields) => {
      expect((await organiser.send('POST', `${path}/weather/readings`, { ...wind, ...fields })).status).toBe(
        400,
      );
    },
  );
});
