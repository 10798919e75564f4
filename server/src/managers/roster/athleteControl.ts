import { findRole, type Viewer } from '@loadcall/shared/access/viewer';
import type { EventAthletes } from '@loadcall/shared/models/roster';
import type { Queryable } from '../../database/database';
import { ApiError } from '../../errors';
import type { RosterScope } from './rosterChanges';
import { compareAthletes, listAthleteRecords, type AthleteRecord } from './rosterQueries';

/**
 * An athlete's record is shared by its sports, and its personal code opens all of them. So only an
 * organiser of every one of those sports may change the record or enter it in a further sport.
 */
export function canControlAthlete(viewer: Viewer, { sportIds }: Pick<AthleteRecord, 'sportIds'>): boolean {
  return sportIds.every((sportId) => findRole(viewer, sportId) === 'organiser');
}

export function buildAthleteControlError(): ApiError {
  return new ApiError(
    'athlete_in_other_sport',
    'The organiser role in every sport of the athlete is required',
  );
}

export function assertAthleteControl(viewer: Viewer, athlete: AthleteRecord): void {
  if (!canControlAthlete(viewer, athlete)) throw buildAthleteControlError();
}

export async function getEventAthletes(
  database: Queryable,
  competition: RosterScope,
  viewer: Viewer,
): Promise<EventAthletes> {
  const records = await listAthleteRecords(database, competition);
  return {
    candidates: records
      .filter((record) => !record.sportIds.includes(competition.id) && canControlAthlete(viewer, record))
      .sort(compareAthletes),
    readOnlyAthleteIds: records
      .filter((record) => record.sportIds.includes(competition.id) && !canControlAthlete(viewer, record))
      .map(({ id }) => id),
  };
}
