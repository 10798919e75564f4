import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Forecast } from '@loadcall/shared/models/weather';
import { selectUpcomingPoints } from '@loadcall/shared/weather/conditions';
import type { ServerContext } from '../../context';
import type { Coordinates, ForecastSource } from '../../services/forecast';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

/** Identifies a venue to about 1 km, which is finer than a forecast model's grid. Also its cache tag. */
export function getLocationKey({ lat, lon }: Coordinates): string {
  return `forecast:${lat.toFixed(2)},${lon.toFixed(2)}`;
}

/** A part of a cache key that makes the entry expire at the next full minute. */
export function getCurrentMinute(context: ServerContext): number {
  return Math.floor(context.clock.now().getTime() / MINUTE_MS);
}

/** True for one caller among all servers when an upstream request is due. */
async function claimRequest({ database, clock }: ServerContext, locationKey: string): Promise<boolean> {
  const now = clock.now();
  const claimedRows = await database.query(
    `INSERT INTO forecasts (location_key, next_request_at) VALUES ($1, $3)
     ON CONFLICT (location_key) DO UPDATE SET next_request_at = $3 WHERE forecasts.next_request_at <= $2
     RETURNING location_key`,
    [locationKey, now, new Date(now.getTime() + RETRY_INTERVAL_MS)],
  );
  return claimedRows.length > 0;
}

/** Keeps the stored forecast when the source fails or has nothing for the coming hours. */
async function refreshForecast(
  context: ServerContext,
  source: ForecastSource,
  { lat, lon }: Coordinates,
): Promise<void> {
  const points = await source.fetchForecast({ lat, lon }).catch((error: Error) => {
    context.logger.warn(`Forecast request failed: ${error.message}`);
    return [];
  });
  const now = context.clock.now();
  if (selectUpcomingPoints(points, now.getTime()).length === 0) return;

  const locationKey = getLocationKey({ lat, lon });
  const forecast: Forecast = { source: source.credit, fetchedAt: now.toISOString(), points };
  await context.database.runTransaction(async (transaction) => {
    await transaction.query(
      'UPDATE forecasts SET forecast = $2, next_request_at = $3 WHERE location_key = $1',
      [locationKey, forecast, new Date(now.getTime() + REFRESH_INTERVAL_MS)],
    );
    await transaction.query(`DELETE FROM forecasts WHERE next_request_at + interval '3 days' < $1`, [now]);
    transaction.invalidateTag(locationKey);
  });
}

/** The next 24 hours at a venue, or null when no forecast covers any of them. */
export async function getForecast(
  context: ServerContext,
  coordinates: Coordinates,
): Promise<Forecast | null> {
  const source = context.forecastSource;
  if (!source) return null;
  const locationKey = getLocationKey(coordinates);
  return context.cache.getOrLoad(`${locationKey}:${getCurrentMinute(context)}`, [locationKey], async () => {
    if (await claimRequest(context, locationKey)) await refreshForecast(context, source, coordinates);
    const row = await context.database.queryFirst<{ forecast: Forecast | null }>(
      'SELECT forecast FROM forecasts WHERE location_key = $1',
      [locationKey],
    );
    if (!row?.forecast) return null;
    const points = selectUpcomingPoints(row.forecast.points, context.clock.now().getTime());
    return points.length > 0 ? { ...row.forecast, points } : null;
  });
}
