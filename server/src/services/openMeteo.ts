import { SECOND_MS } from '@loadcall/shared/constants/durations';
import type { WeatherPoint, WeatherSymbol } from '@loadcall/shared/models/weather';
import { z } from 'zod';
import type { Coordinates, ForecastSource } from './forecast';

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const FORECAST_DAY_COUNT = 3;

const seriesSchema = z.array(z.number().nullable());
const variablesSchema = z.object({
  temperature_2m: seriesSchema,
  wind_speed_10m: seriesSchema,
  wind_direction_10m: seriesSchema,
  cloud_cover: seriesSchema,
  wind_gusts_10m: seriesSchema.default([]),
  precipitation: seriesSchema.default([]),
  weather_code: seriesSchema.default([]),
  is_day: seriesSchema.default([]),
});
const responseSchema = z.object({ hourly: variablesSchema.extend({ time: z.array(z.number()) }) });
type HourlySeries = z.output<typeof responseSchema>['hourly'];

/** Maps a WMO weather interpretation code. */
function getSymbol(code: number, isNight: boolean): WeatherSymbol {
  if (code <= 1) return isNight ? 'clear-night' : 'clear';
  if (code === 2) return isNight ? 'partly-cloudy-night' : 'partly-cloudy';
  if (code === 3) return 'cloudy';
  if (code <= 48) return 'fog';
  if (code >= 95) return 'thunderstorm';
  return (code >= 71 && code <= 77) || code >= 85 ? 'snow' : 'rain';
}

/** Returns null for an hour that lacks a required value, because 0 would read as calm or clear. */
function readPoint(hourly: HourlySeries, epochSeconds: number, index: number): WeatherPoint | null {
  const readValue = (variable: keyof HourlySeries): number | null => hourly[variable][index] ?? null;
  const tempC = readValue('temperature_2m');
  const windMs = readValue('wind_speed_10m');
  const windFromDeg = readValue('wind_direction_10m');
  const cloudPct = readValue('cloud_cover');
  const code = readValue('weather_code');
  if (tempC === null || windMs === null || windFromDeg === null || cloudPct === null) return null;
  return {
    time: new Date(epochSeconds * SECOND_MS).toISOString(),
    tempC,
    windMs,
    gustMs: readValue('wind_gusts_10m'),
    windFromDeg,
    cloudPct,
    precipMm: readValue('precipitation'),
    symbol: code === null ? null : getSymbol(code, readValue('is_day') === 0),
  };
}

/** Keeps the parameters that `forecastUrl` already has, such as `apikey` or `models`. */
function buildRequestUrl(forecastUrl: string, { lat, lon }: Coordinates): URL {
  const url = new URL(forecastUrl);
  if (url.pathname === '/') url.pathname = '/v1/forecast';
  const parameters = {
    latitude: lat,
    longitude: lon,
    hourly: Object.keys(variablesSchema.shape).join(','),
    forecast_days: FORECAST_DAY_COUNT,
    // The defaults are km/h, and timestamps without an offset.
    wind_speed_unit: 'ms',
    timeformat: 'unixtime',
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, String(value));
  return url;
}

export function createOpenMeteoSource(forecastUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): ForecastSource {
  return {
    credit: { name: 'Open-Meteo.com (CC BY 4.0)', url: 'https://open-meteo.com/' },
    async fetchForecast(coordinates) {
      const response = await fetch(buildRequestUrl(forecastUrl, coordinates), {
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`FORECAST_URL answered with status ${response.status}`);
      const { hourly } = responseSchema.parse(await response.json());
      return hourly.time.flatMap((epochSeconds, index) => readPoint(hourly, epochSeconds, index) ?? []);
    },
  };
}
