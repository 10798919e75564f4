import type { Viewer } from '@loadcall/shared/access/viewer';
import type { Queryable } from '../../../database/database';
import { canControlAthlete } from '../athleteControl';
import { listAthleteRecords, type AthleteRecord } from '../rosterQueries';
import type { ImportTarget, TeamReference } from './entryRows';

export interface StoredTeam extends TeamReference {
  id: string;
  /** Includes members that a substitute has replaced. */
  athleteIds: string[];
  lastPosition: number;
}

export interface StoredAthlete extends AthleteRecord {
  teams: TeamReference[];
  /** Whether the caller organises all of the athlete's sports. */
  isControlled: boolean;
}

interface StoredRoster {
  athletes: StoredAthlete[];
  teams: StoredTeam[];
}

/** Loads only the target's sports, so that an import reveals nothing about the event's other athletes. */
export async function loadStoredRoster(
  database: Queryable,
  viewer: Viewer,
  { competition, sports }: ImportTarget,
): Promise<StoredRoster> {
  const sportIds = sports.map(({ id }) => id);
  const records = await listAthleteRecords(database, competition);
  const teams = await database.query<StoredTeam>(
    `SELECT id, competition_id AS "competitionId", name, category,
            ARRAY(SELECT athlete_id FROM team_members WHERE team_id = teams.id) AS "athleteIds",
            (SELECT coalesce(max(position), 0) FROM team_members WHERE team_id = teams.id) AS "lastPosition"
     FROM teams WHERE competition_id = ANY($1)`,
    [sportIds],
  );
  const athletes = records
    .filter((record) => record.sportIds.some((sportId) => sportIds.includes(sportId)))
    .map((record): StoredAthlete => ({
      ...record,
      teams: [],
      isControlled: canControlAthlete(viewer, record),
    }));
  const athletesById = new Map(athletes.map((athlete) => [athlete.id, athlete]));
  for (const team of teams) {
    for (const athleteId of team.athleteIds) athletesById.get(athleteId)?.teams.push(team);
  }
  return { athletes, teams };
}
