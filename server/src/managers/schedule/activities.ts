import type { Activity } from '@loadcall/shared/models/activity';
import type { Competition } from '@loadcall/shared/models/competition';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/database';
import { buildCalendarFile } from '../../services/calendarFile';

export const ACTIVITY_COLUMNS = `id, competition_id AS "competitionId", competition_id AS "sportId", type, title,
  starts_at AS "startsAt", ends_at AS "endsAt", location, provisional, cancelled,
  starts_at - nullif(start_shift_ms, 0) * interval '1 millisecond' AS "originalStartsAt", version`;

/** The cache tag of all activities in an event. Unlike the event's topic, scores and notices leave it valid. */
export function buildProgrammeTag(eventId: string): string {
  return `programme:${eventId}`;
}

/** Loads the activities that match `condition`, a constant SQL expression, in order of start. */
export function queryActivities(
  database: Queryable,
  condition: string,
  values: unknown[],
): Promise<Activity[]> {
  return database.query<Activity>(
    `SELECT ${ACTIVITY_COLUMNS} FROM activities WHERE ${condition} ORDER BY starts_at, ends_at, id`,
    values,
  );
}

/** A competition's own activities and those of its whole event. */
export function listCompetitionActivities(
  context: ServerContext,
  { id, eventId }: Competition,
): Promise<Activity[]> {
  const topic = buildTopic('schedule', id);
  return context.cache.getOrLoad(topic, [topic], () =>
    queryActivities(context.database, 'competition_id = $1 OR event_id = $2', [id, eventId]),
  );
}

/** Every activity of an event and its sports, whoever may see it. */
export function listEventActivities(context: ServerContext, eventId: string): Promise<Activity[]> {
  const tag = buildProgrammeTag(eventId);
  return context.cache.getOrLoad(tag, [tag], () =>
    queryActivities(
      context.database,
      'event_id = $1 OR competition_id = ANY(ARRAY(SELECT id FROM competitions WHERE event_id = $1))',
      [eventId],
    ),
  );
}

export function getCompetitionCalendar(context: ServerContext, competition: Competition): Promise<string> {
  const tags = [buildTopic('schedule', competition.id), buildTopic('competition', competition.id)];
  return context.cache.getOrLoad(`calendar:${competition.id}`, tags, async () =>
    buildCalendarFile({
      name: competition.name,
      activities: await listCompetitionActivities(context, competition),
      sports: [],
      exportedAt: context.clock.now(),
    }),
  );
}
