import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { DAY_MS, HOUR_MS } from '@loadcall/shared/constants/durations';

const DEFAULT_VALUES = {
  temperature_2m: 21.5,
  wind_speed_10m: 5,
  wind_gusts_10m: 9,
  wind_direction_10m: 225,
  cloud_cover: 40,
  precipitation: 0.2,
  weather_code: 2,
  is_day: 1,
};

interface ForecastBehavior {
  response: 'forecast' | 'error' | 'html' | 'none';
  /** Replaces the value of a variable in every hour. Speeds are in m/s. */
  values: Record<string, number | null>;
}

/** Like Open-Meteo, starts at midnight UTC and defaults to km/h and to timestamps without an offset. */
function buildHourlySeries(query: URLSearchParams, values: ForecastBehavior['values']) {
  const startMs = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  const time = Array.from({ length: Number(query.get('forecast_days') ?? 7) * 24 }, (_, index) => {
    const date = new Date(startMs + index * HOUR_MS);
    return query.get('timeformat') === 'unixtime' ? date.getTime() / 1000 : date.toISOString().slice(0, 16);
  });
  const series = (query.get('hourly') ?? '').split(',').map((variable) => {
    const value = values[variable];
    const isInKmh = /speed|gusts/.test(variable) && query.get('wind_speed_unit') !== 'ms';
    return [variable, time.map(() => (value && isInKmh ? value * 3.6 : value))];
  });
  return { time, ...Object.fromEntries(series) };
}

/** Serves Open-Meteo's forecast format on a loopback port. Assign to `behavior` to change its answers. */
export async function startForecastServer() {
  const requestUrls: URL[] = [];
  const behavior: ForecastBehavior = { response: 'forecast', values: {} };
  const server = http.createServer((request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    requestUrls.push(url);
    if (behavior.response === 'error') response.writeHead(400).end('{"error":true,"reason":"Invalid"}');
    if (behavior.response === 'html') response.end('<html>Sign in to the Wi-Fi</html>');
    if (behavior.response === 'forecast') {
      const hourly = buildHourlySeries(url.searchParams, { ...DEFAULT_VALUES, ...behavior.values });
      response.end(JSON.stringify({ hourly }));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requestUrls,
    behavior,
    reset() {
      requestUrls.length = 0;
      Object.assign(behavior, { response: 'forecast', values: {} });
    },
    stop() {
      server.close().closeAllConnections();
    },
  };
}
