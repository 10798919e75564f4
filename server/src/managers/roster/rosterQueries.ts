import type { Athlete, Team } from '@loadcall/shared/models/roster';
import { listCurrentMembers } from '@loadcall/shared/roster/teamMembers';
import type { Queryable } from '../../database/database';
import { requireFound } from '../../errors';
import type { RosterScope } from './rosterChanges';

/** An athlete's record, with every sport that it is entered in. */
export interface AthleteRecord extends Omit<Athlete, 'withdrawn'> {
  sportIds: string[];
}

const ATHLETE_COLUMNS = 'athletes.id, athletes.name, bib, athletes.delegation, classes, anonymised';
const collator = new Intl.Collator('en', { numeric: true });

export function compareAthletes(
  first: Omit<Athlete, 'withdrawn'>,
  second: Omit<Athlete, 'withdrawn'>,
): number {
  return (
    collator.compare(first.delegation ?? '', second.delegation ?? '') ||
    collator.compare(first.bib ?? '', second.bib ?? '') ||
    collator.compare(first.name, second.name)
  );
}

/** Ordered by delegation, bib and name. */
export async function listAthletes(
  database: Queryable,
  competitionId: string,
  athleteId?: string,
): Promise<Athlete[]> {
  const athletes = await database.query<Athlete>(
    `SELECT ${ATHLETE_COLUMNS}, withdrawn FROM entries JOIN athletes ON athletes.id = athlete_id
     WHERE entries.competition_id = $1 AND ($2::uuid IS NULL OR athlete_id = $2) ORDER BY athletes.id`,
    [competitionId, athleteId],
  );
  return athletes.sort(compareAthletes);
}

export async function getAthlete(
  database: Queryable,
  competitionId: string,
  athleteId: string,
): Promise<Athlete> {
  const [athlete] = await listAthletes(database, competitionId, athleteId);
  return requireFound(athlete, 'Athlete');
}

/** The athletes of all sports of the competition's event, including those that the caller may not see. */
export function listAthleteRecords(
  database: Queryable,
  competition: RosterScope,
  athleteId?: string,
): Promise<AthleteRecord[]> {
  return database.query<AthleteRecord>(
    `SELECT ${ATHLETE_COLUMNS},
            ARRAY(SELECT entries.competition_id FROM entries WHERE athlete_id = athletes.id) AS "sportIds"
     FROM athletes WHERE (competition_id = $1 OR event_id = $2) AND ($3::uuid IS NULL OR id = $3)
     ORDER BY id`,
    [competition.id, competition.eventId, athleteId],
  );
}

export async function getAthleteRecord(
  database: Queryable,
  competition: RosterScope,
  athleteId: string,
): Promise<AthleteRecord> {
  const records = await listAthleteRecords(database, competition, athleteId);
  return requireFound(
    records.find(({ sportIds }) => sportIds.includes(competition.id)),
    'Athlete',
  );
}

/** Ordered by name and category. */
export async function listTeams(
  database: Queryable,
  competitionId: string,
  teamId?: string,
): Promise<Team[]> {
  const rows = await database.query<Omit<Team, 'members'>>(
    `SELECT id, competition_id AS "competitionId", name, category, delegation, withdrawn,
            (SELECT coalesce(json_agg(member ORDER BY position, "firstRound"), '[]')
             FROM (SELECT ${ATHLETE_COLUMNS}, position, first_round AS "firstRound", last_round AS "lastRound",
                          (SELECT bool_or(entries.withdrawn AND entries.competition_id = teams.competition_id)
                           FROM entries WHERE entries.athlete_id = athletes.id) AS withdrawn
                   FROM team_members JOIN athletes ON athletes.id = team_members.athlete_id
                   WHERE team_id = teams.id) member) AS athletes
     FROM teams WHERE competition_id = $1 AND ($2::uuid IS NULL OR id = $2) ORDER BY id`,
    [competitionId, teamId],
  );
  return rows
    .map((row) => ({ ...row, members: listCurrentMembers(row).map(({ name }) => name) }))
    .sort(
      (first, second) =>
        collator.compare(first.name, second.name) || collator.compare(first.category, second.category),
    );
}

export async function getTeam(database: Queryable, competitionId: string, teamId: string): Promise<Team> {
  const [team] = await listTeams(database, competitionId, teamId);
  return requireFound(team, 'Team');
}
