import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type {
  Activity,
  ActivityChanges,
  ActivityDelay,
  ActivityFields,
  ActivityInput,
} from '@loadcall/shared/models/activity';
import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { listDelayedActivities } from '@loadcall/shared/schedule/delay';
import type { VenueZone } from '@loadcall/shared/time/venueTime';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { ApiError, requireFound } from '../../errors';
import { ACTIVITY_COLUMNS, buildProgrammeTag, queryActivities } from './activities';
import { assertValidTimeRange } from '../../services/timeRanges';

export const MAX_ACTIVITY_COUNT = 3000;

/** The competition or whole event whose activities an organiser edits. */
export interface ActivityScope {
  id: string;
  column: 'competition_id' | 'event_id';
  zone: VenueZone;
  eventId: string | null;
  /** The competitions whose schedules show these activities. */
  competitionIds: string[];
}

export function buildCompetitionScope({ id, zone, eventId }: Competition): ActivityScope {
  return { id, column: 'competition_id', zone, eventId, competitionIds: [id] };
}

export function buildEventScope({ id, zone, sportIds }: MultiSportEvent): ActivityScope {
  return { id, column: 'event_id', zone, eventId: id, competitionIds: sportIds };
}

const FIELD_COLUMNS = 'type, title, location, starts_at, ends_at, provisional';

function listFieldValues({
  type,
  title,
  location,
  startsAt,
  endsAt,
  provisional,
}: ActivityFields): unknown[] {
  return [type, title, location, startsAt, endsAt, provisional];
}

/** Runs the edits of one scope one after another, and announces each to the schedules that show it. */
function runEdit<Result>(
  context: ServerContext,
  scope: ActivityScope,
  edit: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction(async (transaction) => {
    await transaction.acquireLock(`activities:${scope.id}`);
    for (const id of scope.competitionIds) transaction.announceChange(buildTopic('schedule', id));
    if (scope.eventId) {
      transaction.invalidateTag(buildProgrammeTag(scope.eventId));
      transaction.announceChange(buildTopic('event', scope.eventId));
    }
    return edit(transaction);
  });
}

async function requireActivity(
  transaction: Transaction,
  scope: ActivityScope,
  activityId: string,
  expectedVersion?: number,
): Promise<Activity> {
  const [row] = await queryActivities(transaction, `id = $1 AND ${scope.column} = $2`, [
    activityId,
    scope.id,
  ]);
  const activity = requireFound(row, 'Activity');
  if (expectedVersion !== undefined && expectedVersion !== activity.version) {
    throw new ApiError(
      'conflict',
      `version is ${expectedVersion}, but the activity is at ${activity.version}`,
      {
        version: activity.version,
      },
    );
  }
  return activity;
}

async function assertBelowLimit(transaction: Transaction, scope: ActivityScope): Promise<void> {
  const { count } = await transaction.queryOne<{ count: number }>(
    `SELECT count(*) FROM activities WHERE ${scope.column} = $1`,
    [scope.id],
  );
  if (count >= MAX_ACTIVITY_COUNT) {
    throw new ApiError('too_many_activities', `A schedule holds at most ${MAX_ACTIVITY_COUNT} activities`);
  }
}

/** A repeated `clientId` returns the activity that it created first. */
export function createActivity(
  context: ServerContext,
  scope: ActivityScope,
  input: ActivityInput,
): Promise<Activity> {
  assertValidTimeRange(input);
  return runEdit(context, scope, async (transaction) => {
    const keyValues = [scope.id, input.clientId];
    const [existing] = await queryActivities(
      transaction,
      `${scope.column} = $1 AND client_id = $2`,
      keyValues,
    );
    if (existing) return existing;
    await assertBelowLimit(transaction, scope);
    return transaction.queryOne<Activity>(
      `INSERT INTO activities (${scope.column}, client_id, ${FIELD_COLUMNS})
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING ${ACTIVITY_COLUMNS}`,
      [...keyValues, ...listFieldValues(input)],
    );
  });
}

export function updateActivity(
  context: ServerContext,
  scope: ActivityScope,
  activityId: string,
  changes: ActivityChanges,
): Promise<Activity> {
  return runEdit(context, scope, async (transaction) => {
    const stored = await requireActivity(transaction, scope, activityId, changes.version);
    const updated = { ...stored, ...changes };
    assertValidTimeRange(updated);
    const shiftMs = Date.parse(updated.startsAt) - Date.parse(stored.startsAt);
    return transaction.queryOne<Activity>(
      `UPDATE activities
       SET cancelled = $2, start_shift_ms = start_shift_ms + $3, version = version + 1,
           (${FIELD_COLUMNS}) = ($4, $5, $6, $7, $8, $9)
       WHERE id = $1 RETURNING ${ACTIVITY_COLUMNS}`,
      [activityId, updated.cancelled, shiftMs, ...listFieldValues(updated)],
    );
  });
}

export function deleteActivity(
  context: ServerContext,
  scope: ActivityScope,
  activityId: string,
): Promise<void> {
  return runEdit(context, scope, async (transaction) => {
    await requireActivity(transaction, scope, activityId);
    await transaction.query('DELETE FROM activities WHERE id = $1', [activityId]);
  });
}

/** Delays an activity and the rest of its day. Returns the activities that moved. */
export function delayActivities(
  context: ServerContext,
  scope: ActivityScope,
  firstActivityId: string,
  { version, minutes }: ActivityDelay,
): Promise<Activity[]> {
  return runEdit(context, scope, async (transaction) => {
    const first = await requireActivity(transaction, scope, firstActivityId, version);
    const activities = await queryActivities(transaction, `${scope.column} = $1`, [scope.id]);
    const delayedIds = listDelayedActivities(activities, first, scope.zone).map(({ id }) => id);
    await transaction.query(
      `UPDATE activities
       SET starts_at = starts_at + make_interval(mins => $2), ends_at = ends_at + make_interval(mins => $2),
           start_shift_ms = start_shift_ms + $3, version = version + 1
       WHERE id = ANY($1)`,
      [delayedIds, minutes, minutes * MINUTE_MS],
    );
    return queryActivities(transaction, 'id = ANY($1)', [delayedIds]);
  });
}
