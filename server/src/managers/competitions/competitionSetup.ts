import { MAX_EVENT_SPORT_COUNT } from '@loadcall/shared/constants/competition';
import type { Account } from '@loadcall/shared/models/account';
import type { Competition, CompetitionChanges, CompetitionInput } from '@loadcall/shared/models/competition';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { RIGHTS_TAG } from '../../database/readCache';
import { ApiError, requireFound } from '../../errors';
import { assignRole } from '../accounts/accounts';
import { createDefaultChannel } from '../channels/channels';
import { getCompetition, queryCompetitions } from './competitions';
import { getEvent } from './events';
import { SEARCH_TAG } from './search';
import { assertValidTimeRange } from '../../services/timeRanges';

/** Call this when a field of the Competition record changes, including `hasAircraft`. */
export function announceCompetitionChange(
  transaction: Transaction,
  { id, eventId }: Pick<Competition, 'id' | 'eventId'>,
): void {
  transaction.announceChange(buildTopic('competition', id));
  if (eventId) transaction.announceChange(buildTopic('event', eventId));
  transaction.invalidateTag(SEARCH_TAG);
  transaction.invalidateTag(RIGHTS_TAG);
}

const EDITABLE_COLUMNS =
  'name, discipline, sport, kind, venue_name, lat, lon, time_zone, starts_at, ends_at, reserved_sections, listed';

function listEditableValues(input: CompetitionInput): unknown[] {
  const { name, discipline, sport, kind, venueName, lat, lon, timeZone, startsAt, endsAt, listed } = input;
  const sections = [...new Set(input.reservedSections)];
  return [name, discipline, sport, kind, venueName, lat, lon, timeZone, startsAt, endsAt, sections, listed];
}

/** An ended event has no live updates, so it must last as long as each of its sports. */
async function extendEvent(transaction: Transaction, { eventId, endsAt }: CompetitionInput): Promise<void> {
  await transaction.query('UPDATE events SET ends_at = $2 WHERE id = $1 AND ends_at < $2', [eventId, endsAt]);
}

export async function createCompetition(
  context: ServerContext,
  creator: Account,
  input: CompetitionInput,
): Promise<Competition> {
  assertValidTimeRange(input);
  const event = input.eventId ? await getEvent(context, input.eventId) : null;
  if (event && event.sports.length >= MAX_EVENT_SPORT_COUNT) {
    throw new ApiError('too_large', `An event has at most ${MAX_EVENT_SPORT_COUNT} sports`);
  }
  const competitionId = await context.database.runTransaction(async (transaction) => {
    const { id } = await transaction.queryOne<{ id: string }>(
      `INSERT INTO competitions (event_id, ${EDITABLE_COLUMNS})
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13) RETURNING id`,
      [event?.id, ...listEditableValues(input)],
    );
    await assignRole(transaction, id, creator.email, 'organiser');
    await createDefaultChannel(transaction, id);
    await extendEvent(transaction, input);
    announceCompetitionChange(transaction, { id, eventId: input.eventId });
    return id;
  });
  return getCompetition(context, competitionId);
}

export async function updateCompetition(
  context: ServerContext,
  competitionId: string,
  changes: CompetitionChanges,
): Promise<Competition> {
  await context.database.runTransaction(async (transaction) => {
    await transaction.query('SELECT FROM competitions WHERE id = $1 FOR NO KEY UPDATE', [competitionId]);
    const [row] = await queryCompetitions(transaction, 'id = $1', [competitionId]);
    const stored = requireFound(row, 'Competition');
    const updated = { ...stored, ...changes };
    if (updated.eventId !== stored.eventId) {
      throw new ApiError('invalid_input', 'eventId cannot change, because athletes belong to the event');
    }
    if (updated.startsAt !== stored.startsAt || updated.endsAt !== stored.endsAt)
      assertValidTimeRange(updated);
    await transaction.query(
      `UPDATE competitions SET (${EDITABLE_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
       WHERE id = $1`,
      [competitionId, ...listEditableValues(updated)],
    );
    if (updated.endsAt > stored.endsAt) await extendEvent(transaction, updated);
    announceCompetitionChange(transaction, stored);
  });
  return getCompetition(context, competitionId);
}

export async function closeCompetition(
  context: ServerContext,
  competition: Competition,
): Promise<Competition> {
  await context.database.runTransaction(async (transaction) => {
    await transaction.query(
      'UPDATE competitions SET starts_at = least(starts_at, $2), ends_at = least(ends_at, $2) WHERE id = $1',
      [competition.id, context.clock.now()],
    );
    announceCompetitionChange(transaction, competition);
  });
  return getCompetition(context, competition.id);
}
