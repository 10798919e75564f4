import type { EventChanges, EventInput, MultiSportEvent } from '@loadcall/shared/models/event';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import { announceCompetitionChange } from './competitionSetup';
import { getEvent } from './events';
import { SEARCH_TAG } from './search';
import { assertValidTimeRange } from '../../services/timeRanges';

export async function createEvent(context: ServerContext, input: EventInput): Promise<MultiSportEvent> {
  assertValidTimeRange(input);
  const { id } = await context.database.runTransaction((transaction) => {
    transaction.invalidateTag(SEARCH_TAG);
    return transaction.queryOne<{ id: string }>(
      'INSERT INTO events (name, time_zone, starts_at, ends_at) VALUES ($1, $2, $3, $4) RETURNING id',
      [input.name, input.timeZone, input.startsAt, input.endsAt],
    );
  });
  return getEvent(context, id);
}

export async function updateEvent(
  context: ServerContext,
  event: MultiSportEvent,
  changes: EventChanges,
): Promise<MultiSportEvent> {
  assertValidTimeRange({ ...event, ...changes });
  await context.database.runTransaction(async (transaction) => {
    await transaction.query(
      `UPDATE events SET name = coalesce($2, name), time_zone = coalesce($3, time_zone),
                         starts_at = coalesce($4, starts_at), ends_at = coalesce($5, ends_at)
       WHERE id = $1`,
      [event.id, changes.name, changes.timeZone, changes.startsAt, changes.endsAt],
    );
    transaction.invalidateTag(SEARCH_TAG);
    transaction.announceChange(buildTopic('event', event.id));
    // Each sport's record carries the event's name.
    for (const sportId of event.sportIds) transaction.announceChange(buildTopic('competition', sportId));
  });
  return getEvent(context, event.id);
}

/** Ends the event and all of its sports now. */
export async function closeEvent(context: ServerContext, eventId: string): Promise<MultiSportEvent> {
  await context.database.runTransaction(async (transaction) => {
    const assignments = 'starts_at = least(starts_at, $2), ends_at = least(ends_at, $2)';
    const sports = await transaction.query<{ id: string }>(
      `WITH closed_event AS (UPDATE events SET ${assignments} WHERE id = $1)
       UPDATE competitions SET ${assignments} WHERE event_id = $1 RETURNING id`,
      [eventId, context.clock.now()],
    );
    for (const { id } of sports) announceCompetitionChange(transaction, { id, eventId });
    transaction.announceChange(buildTopic('event', eventId));
    transaction.invalidateTag(SEARCH_TAG);
  });
  return getEvent(context, eventId);
}
