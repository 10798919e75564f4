import type { Competition } from '@loadcall/shared/models/competition';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { getStatus } from '@loadcall/shared/time/status';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/database';
import { requireFound } from '../../errors';
import { getVenueZone } from '../../services/venueZones';

/** Cached records hold no status, because it changes with the clock. */
export type StoredCompetition = Omit<Competition, 'status'>;

/** Loads the competitions that match `condition`, a constant SQL expression, in order of creation. */
export async function queryCompetitions(
  database: Queryable,
  condition: string,
  values: unknown[] = [],
): Promise<StoredCompetition[]> {
  const rows = await database.query<Omit<StoredCompetition, 'zone'>>(
    `SELECT id, name, discipline, sport, kind, venue_name AS "venueName", lat, lon, time_zone AS "timeZone",
            starts_at AS "startsAt", ends_at AS "endsAt", event_id AS "eventId",
            reserved_sections AS "reservedSections", listed,
            (SELECT name FROM events WHERE events.id = event_id) AS "eventName",
            EXISTS (SELECT FROM aircraft WHERE competition_id = competitions.id) AS "hasAircraft"
     FROM competitions WHERE ${condition} ORDER BY created_at, id`,
    values,
  );
  return rows.map((row) => ({ ...row, zone: getVenueZone(row) }));
}

export function addCompetitionStatus(competition: StoredCompetition, now: Date): Competition {
  return { ...competition, status: getStatus(competition, now.getTime()) };
}

export async function getCompetition(context: ServerContext, competitionId: string): Promise<Competition> {
  const topic = buildTopic('competition', competitionId);
  const competition = await context.cache.getOrLoad(topic, [topic], async () => {
    const [row] = await queryCompetitions(context.database, 'id = $1', [competitionId]);
    return requireFound(row, 'Competition');
  });
  return addCompetitionStatus(competition, context.clock.now());
}
