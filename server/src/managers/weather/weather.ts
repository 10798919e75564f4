import type { Competition } from '@loadcall/shared/models/competition';
import type { WeatherReport, Wind, WindReading } from '@loadcall/shared/models/weather';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import { requireFound } from '../../errors';
import type { RateLimit } from '../../services/rateLimiter';
import { getForecast } from './forecasts';

const MAX_LISTED_READING_COUNT = 12;
const READING_RATE_LIMIT: RateLimit = { name: 'wind-readings', maxCount: 60, windowSeconds: 60 };
const READING_COLUMNS = `id, wind_ms AS "windMs", gust_ms AS "gustMs", wind_from_deg AS "windFromDeg",
  measured_at AS "measuredAt"`;

export async function getWeatherReport(
  context: ServerContext,
  competition: Competition,
): Promise<WeatherReport> {
  const [forecast, limit, readings] = await Promise.all([
    getForecast(context, competition),
    context.database.queryFirst<{ windLimitMs: number }>(
      'SELECT wind_limit_ms AS "windLimitMs" FROM wind_limits WHERE competition_id = $1',
      [competition.id],
    ),
    context.database.query<WindReading>(
      `SELECT ${READING_COLUMNS} FROM wind_readings
       WHERE competition_id = $1 AND measured_at > $2::timestamptz - interval '24 hours'
       ORDER BY measured_at DESC LIMIT $3`,
      [competition.id, context.clock.now(), MAX_LISTED_READING_COUNT],
    ),
  ]);
  return { forecast, windLimitMs: limit?.windLimitMs ?? null, readings };
}

export function setWindLimit(
  context: ServerContext,
  competitionId: string,
  windLimitMs: number | null,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    if (windLimitMs === null) {
      await transaction.query('DELETE FROM wind_limits WHERE competition_id = $1', [competitionId]);
    } else {
      await transaction.query(
        `INSERT INTO wind_limits (competition_id, wind_limit_ms) VALUES ($1, $2)
         ON CONFLICT (competition_id) DO UPDATE SET wind_limit_ms = $2`,
        [competitionId, windLimitMs],
      );
    }
    transaction.announceChange(buildTopic('weather', competitionId));
  });
}

export async function addWindReading(
  context: ServerContext,
  competitionId: string,
  wind: Wind,
): Promise<WindReading> {
  await context.rateLimiter.consumeQuota(READING_RATE_LIMIT, competitionId);
  return context.database.runTransaction((transaction) => {
    transaction.announceChange(buildTopic('weather', competitionId));
    return transaction.queryOne<WindReading>(
      `INSERT INTO wind_readings (competition_id, wind_ms, gust_ms, wind_from_deg, measured_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING ${READING_COLUMNS}`,
      [competitionId, wind.windMs, wind.gustMs, wind.windFromDeg, context.clock.now()],
    );
  });
}

export function deleteWindReading(
  context: ServerContext,
  competitionId: string,
  readingId: string,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const row = await transaction.queryFirst(
      'DELETE FROM wind_readings WHERE competition_id = $1 AND id = $2 RETURNING id',
      [competitionId, readingId],
    );
    requireFound(row, 'Wind reading');
    transaction.announceChange(buildTopic('weather', competitionId));
  });
}
