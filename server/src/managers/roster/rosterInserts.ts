import { randomUUID } from 'node:crypto';
import { MAX_ATHLETE_COUNT, MAX_TEAM_COUNT } from '@loadcall/shared/constants/roster';
import type { AthleteInput, TeamInput } from '@loadcall/shared/models/roster';
import type { Transaction } from '../../database/database';
import { announceRosterChange, assertRosterWithinLimit, type RosterScope } from './rosterChanges';
import { restrictDisclosedCodes } from '../access/codeReaders';

export type NewAthlete = Pick<AthleteInput, 'name'> & Partial<AthleteInput>;
export type NewTeam = Pick<TeamInput, 'name'> & Partial<TeamInput>;
export type AthleteRow = NewAthlete & { id: string };
export type TeamRow = Omit<NewTeam, 'athleteIds'> & { id: string; competitionId: string };

interface EntryRow {
  competitionId: string;
  athleteId: string;
}

export interface MemberRow {
  teamId: string;
  athleteId: string;
  position: number;
}

export async function insertAthletes(
  transaction: Transaction,
  competition: RosterScope,
  rows: AthleteRow[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO athletes (id, event_id, competition_id, name, bib, delegation, classes)
     SELECT id, $2, $3, name, bib, delegation, coalesce(classes, '{}')
     FROM json_to_recordset($1) AS input (id uuid, name text, bib text, delegation text, classes text[])`,
    [JSON.stringify(rows), competition.eventId, competition.eventId ? null : competition.id],
  );
}

export async function insertEntries(
  transaction: Transaction,
  competition: RosterScope,
  rows: EntryRow[],
): Promise<void> {
  const newEntries = await transaction.query<EntryRow>(
    `INSERT INTO entries (competition_id, athlete_id)
     SELECT * FROM json_to_recordset($1) AS input ("competitionId" uuid, "athleteId" uuid)
     ON CONFLICT DO NOTHING RETURNING competition_id AS "competitionId", athlete_id AS "athleteId"`,
    [JSON.stringify(rows)],
  );
  await restrictDisclosedCodes(transaction, competition, newEntries);
  const sportIds = [...new Set(rows.map(({ competitionId }) => competitionId))];
  await assertRosterWithinLimit(transaction, 'entries', sportIds, MAX_ATHLETE_COUNT);
}

export async function insertTeams(transaction: Transaction, rows: TeamRow[]): Promise<void> {
  await transaction.query(
    `INSERT INTO teams (id, competition_id, name, category, delegation)
     SELECT id, "competitionId", name, coalesce(category, ''), delegation
     FROM json_to_recordset($1)
       AS input (id uuid, "competitionId" uuid, name text, category text, delegation text)`,
    [JSON.stringify(rows)],
  );
  const sportIds = [...new Set(rows.map(({ competitionId }) => competitionId))];
  await assertRosterWithinLimit(transaction, 'teams', sportIds, MAX_TEAM_COUNT);
}

export async function insertMembers(transaction: Transaction, rows: MemberRow[]): Promise<void> {
  await transaction.query(
    `INSERT INTO team_members (team_id, athlete_id, position)
     SELECT * FROM json_to_recordset($1) AS input ("teamId" uuid, "athleteId" uuid, position integer)`,
    [JSON.stringify(rows)],
  );
}

export function buildMemberRows(teamId: string, athleteIds: string[]): MemberRow[] {
  return athleteIds.map((athleteId, index) => ({ teamId, athleteId, position: index + 1 }));
}

/** Creates athletes and enters them in `competition`. Returns their ids in the order of `athletes`. */
export async function addAthletes(
  transaction: Transaction,
  competition: RosterScope,
  athletes: NewAthlete[],
): Promise<string[]> {
  if (athletes.length === 0) return [];
  const rows = athletes.map((athlete) => ({ ...athlete, id: randomUUID() }));
  await insertAthletes(transaction, competition, rows);
  await insertEntries(
    transaction,
    competition,
    rows.map(({ id }) => ({ competitionId: competition.id, athleteId: id })),
  );
  announceRosterChange(transaction, competition);
  return rows.map(({ id }) => id);
}

/** Creates teams of athletes that are entered in `competition`. Returns their ids in the order of `teams`. */
export async function addTeams(
  transaction: Transaction,
  competition: RosterScope,
  teams: NewTeam[],
): Promise<string[]> {
  if (teams.length === 0) return [];
  const rows = teams.map((team) => ({ ...team, id: randomUUID(), competitionId: competition.id }));
  await insertTeams(transaction, rows);
  await insertMembers(
    transaction,
    rows.flatMap(({ id, athleteIds = [] }) => buildMemberRows(id, athleteIds)),
  );
  announceRosterChange(transaction, competition);
  return rows.map(({ id }) => id);
}
