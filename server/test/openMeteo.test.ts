import { afterAll, beforeEach, expect, test } from 'vitest';
import { startForecastServer } from '../../test/forecastServer';
import { createOpenMeteoSource } from '../src/services/openMeteo';

const upstream = await startForecastServer();
beforeEach(upstream.reset);
afterAll(upstream.stop);

function fetchForecast(url = upstream.url, timeoutMs?: number) {
  return createOpenMeteoSource(url, timeoutMs).fetchForecast({ lat: 37.95, lon: -1.23 });
}

test('a point has its wind in m/s and its time in UTC', async () => {
  const [point] = await fetchForecast();
  expect(point).toEqual({
    time: expect.stringMatching(/T00:00:00.000Z$/),
    tempC: 21.5,
    windMs: 5,
    gustMs: 9,
    windFromDeg: 225,
    cloudPct: 40,
    precipMm: 0.2,
    symbol: 'partly-cloudy',
  });
});

test('an address without a path gets the forecast endpoint', async () => {
  await fetchForecast();
  expect(upstream.requestUrls[0].href).toContain('/v1/forecast?latitude=37.95&longitude=-1.23');
});

test('an address keeps its own path and parameters', async () => {
  await fetchForecast(`${upstream.url}/v1/dwd-icon?apikey=key`);
  expect(upstream.requestUrls[0].href).toContain('/v1/dwd-icon?apikey=key&');
});

test('an hour with a null wind speed is left out', async () => {
  upstream.behavior.values = { wind_speed_10m: null };
  expect(await fetchForecast()).toEqual([]);
});

test('null gusts, precipitation and weather code stay null', async () => {
  upstream.behavior.values = { wind_gusts_10m: null, precipitation: null, weather_code: null };
  expect((await fetchForecast())[0]).toMatchObject({ windMs: 5, gustMs: null, precipMm: null, symbol: null });
});

test.each([
  [0, 1, 'clear'],
  [0, 0, 'clear-night'],
  [3, 1, 'cloudy'],
  [45, 1, 'fog'],
  [61, 1, 'rain'],
  [73, 1, 'snow'],
  [81, 1, 'rain'],
  [86, 1, 'snow'],
  [95, 0, 'thunderstorm'],
])('weather code %i with is_day %i is %s', async (code, isDay, expectedSymbol) => {
  upstream.behavior.values = { weather_code: code, is_day: isDay };
  expect((await fetchForecast())[0].symbol).toBe(expectedSymbol);
});

test('a source that never answers times out', async () => {
  upstream.behavior.response = 'none';
  await expect(fetchForecast(upstream.url, 20)).rejects.toMatchObject({ name: 'TimeoutError' });
});
