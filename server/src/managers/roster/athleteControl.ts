import { findRole, type Viewer } from '@loadcall/shared/access/viewer';
import { ApiError } from '../../errors';
import type { AthleteRecord } from './rosterQueries';

/**
 * An athlete's record is shared by its sports, and its personal code opens all of them. So only an
 * organiser of every one of those sports may change the record or enter it in a further sport.
 */
export function canControlAthlete(viewer: Viewer, { sportIds }: Pick<AthleteRecord, 'sportIds'>): boolean {
  return sportIds.every((sportId) => findRole(viewer, sportId) === 'organiser');
}

export function assertAthleteControl(viewer: Viewer, athlete: AthleteRecord): void {
  if (!canControlAthlete(viewer, athlete)) {
    throw new ApiError(
      'athlete_in_other_sport',
      'The organiser role in every sport of the athlete is required',
    );
  }
}
