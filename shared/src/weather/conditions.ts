import { HOUR_MS, MINUTE_MS } from '../constants/durations';
import type { WeatherPoint, Wind, WindReading } from '../models/weather';

export const FORECAST_HOUR_COUNT = 24;
const MAX_RECENT_READING_AGE_MS = 30 * MINUTE_MS;

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function getCompassPoint(degrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(degrees / 45)] ?? 'n';
}

/** The points of the current hour and of the 23 that follow. */
export function selectUpcomingPoints(points: WeatherPoint[], nowMs: number): WeatherPoint[] {
  return points.filter(({ time }) => {
    const hourOffset = (Date.parse(time) - nowMs) / HOUR_MS;
    return hourOffset > -1 && hourOffset <= FORECAST_HOUR_COUNT - 1;
  });
}

export function findCurrentPoint(points: WeatherPoint[], nowMs: number): WeatherPoint | null {
  return selectUpcomingPoints(points, nowMs).find(({ time }) => Date.parse(time) <= nowMs) ?? null;
}

/** `readings` must be sorted newest first. */
export function findRecentReading(readings: WindReading[], nowMs: number): WindReading | null {
  return (
    readings.find(({ measuredAt }) => nowMs - Date.parse(measuredAt) <= MAX_RECENT_READING_AGE_MS) ?? null
  );
}

export function getPeakSpeedMs({ windMs, gustMs }: Wind): number {
  return Math.max(windMs, gustMs ?? 0);
}

/** A gust counts, and a speed equal to the limit does not. */
export function isOverWindLimit(wind: Wind, windLimitMs: number | null): boolean {
  return windLimitMs !== null && getPeakSpeedMs(wind) > windLimitMs;
}
