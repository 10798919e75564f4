import { findParticipation, findRole, type Viewer } from '@loadcall/shared/access/viewer';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { getStatus } from '@loadcall/shared/time/status';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/database';
import { requireFound } from '../../errors';
import { getVenueZone } from '../../services/venueZones';
import { addCompetitionStatus, queryCompetitions, type StoredCompetition } from './competitions';

interface StoredEvent extends Omit<MultiSportEvent, 'status' | 'sports' | 'sportIds'> {
  sports: StoredCompetition[];
}

/** Loads the events that match `condition`, a constant SQL expression, with all their sports. */
export async function queryEvents(
  database: Queryable,
  condition: string,
  values: unknown[] = [],
): Promise<StoredEvent[]> {
  const rows = await database.query<Omit<StoredEvent, 'zone' | 'sports'>>(
    `SELECT id, name, time_zone AS "timeZone", starts_at AS "startsAt", ends_at AS "endsAt"
     FROM events WHERE ${condition}`,
    values,
  );
  const sports = await queryCompetitions(database, 'event_id = ANY($1)', [rows.map(({ id }) => id)]);
  return rows.map((row) => ({
    ...row,
    zone: getVenueZone(row),
    sports: sports.filter(({ eventId }) => eventId === row.id),
  }));
}

export function addEventStatus(event: StoredEvent, now: Date): MultiSportEvent {
  return {
    ...event,
    status: getStatus(event, now.getTime()),
    sportIds: event.sports.map(({ id }) => id),
    sports: event.sports.map((sport) => addCompetitionStatus(sport, now)),
  };
}

/** The event with all its sports. Pass it through `hideUnlistedSports` before it goes to a client. */
export async function getEvent(context: ServerContext, eventId: string): Promise<MultiSportEvent> {
  const topic = buildTopic('event', eventId);
  const event = await context.cache.getOrLoad(topic, [topic], async () => {
    const [row] = await queryEvents(context.database, 'id = $1', [eventId]);
    return requireFound(row, 'Event');
  });
  return addEventStatus(event, context.clock.now());
}

/** Keeps an unlisted sport only for administrators and for its own staff and participants. */
export function hideUnlistedSports(event: MultiSportEvent, viewer: Viewer): MultiSportEvent {
  const sports = event.sports.filter(
    ({ id, listed }) =>
      listed || viewer.account?.isAdministrator || findRole(viewer, id) || findParticipation(viewer, id),
  );
  return { ...event, sports, sportIds: sports.map(({ id }) => id) };
}
