import { HOUR_MS } from '@loadcall/shared/constants/durations';
import type { WeatherPoint, WeatherSymbol } from '@loadcall/shared/models/weather';
import type { Coordinates, ForecastSource } from '../../server/src/services/forecast';

const HOUR_COUNT = 48;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function getSymbol(cloudPct: number, isNight: boolean): WeatherSymbol {
  if (cloudPct > 80) return 'rain';
  if (cloudPct > 65) return 'cloudy';
  if (cloudPct > 25) return isNight ? 'partly-cloudy-night' : 'partly-cloudy';
  return isNight ? 'clear-night' : 'clear';
}

/** Temperature and wind follow the sun, and peak in the middle of the afternoon. */
function simulatePoint(epochHour: number, { lat, lon }: Coordinates): WeatherPoint {
  const solarHour = (epochHour + lon / 15) % 24;
  const heating = (1 + Math.cos(((solarHour - 15) / 12) * Math.PI)) / 2;
  const variation = Math.sin(epochHour * 0.9 + lat);
  const windMs = 1.8 + 4.6 * heating ** 2 + 0.3 * variation;
  const cloudPct = Math.round(44 + 36 * Math.sin(epochHour / 3.5 + lon) + 7 * variation);
  return {
    time: new Date(epochHour * HOUR_MS).toISOString(),
    tempC: roundToTenth(34 - Math.abs(lat) / 2 + 10 * heating),
    windMs: roundToTenth(windMs),
    gustMs: roundToTenth(windMs * 1.35 + 0.8),
    windFromDeg: Math.round(40 + 70 * heating + 10 * variation),
    cloudPct,
    precipMm: roundToTenth(Math.max(0, cloudPct - 80) / 10),
    symbol: getSymbol(cloudPct, solarHour < 6 || solarHour > 19),
  };
}

export const simulatedForecastSource: ForecastSource = {
  credit: { name: 'Demo simulation', url: null },
  async fetchForecast(coordinates) {
    const currentHour = Math.floor(Date.now() / HOUR_MS);
    return Array.from({ length: HOUR_COUNT }, (_, index) => simulatePoint(currentHour + index, coordinates));
  },
};
