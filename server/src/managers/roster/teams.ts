import { randomUUID } from 'node:crypto';
import type { Team, TeamChanges, TeamInput } from '@loadcall/shared/models/roster';
import { getTeamKey } from '@loadcall/shared/roster/rosterKeys';
import { hasSubstitutions } from '@loadcall/shared/roster/teamMembers';
import type { Transaction } from '../../database/database';
import { ApiError } from '../../errors';
import { announceRosterChange, type RosterScope } from './rosterChanges';
import { buildMemberRows, insertMembers, insertTeams } from './rosterInserts';
import { getTeam } from './rosterQueries';
import { assertUnused } from './rosterUsage';

export async function assertAthletesEntered(
  transaction: Transaction,
  competitionId: string,
  athleteIds: string[],
): Promise<void> {
  const entries = await transaction.query(
    'SELECT FROM entries WHERE competition_id = $1 AND athlete_id = ANY($2)',
    [competitionId, athleteIds],
  );
  if (entries.length < athleteIds.length) {
    throw new ApiError('invalid_input', 'Every team member must be an athlete of this competition');
  }
}

async function assertTeamNameAvailable(
  transaction: Transaction,
  team: Pick<Team, 'id' | 'competitionId' | 'name' | 'category'>,
): Promise<void> {
  const otherTeams = await transaction.query<Pick<Team, 'name' | 'category'>>(
    'SELECT name, category FROM teams WHERE competition_id = $1 AND id <> $2',
    [team.competitionId, team.id],
  );
  if (otherTeams.map(getTeamKey).includes(getTeamKey(team))) {
    throw new ApiError(
      'team_name_taken',
      `Category "${team.category}" already has a team named "${team.name}"`,
    );
  }
}

export async function createTeam(
  transaction: Transaction,
  competition: RosterScope,
  input: TeamInput,
): Promise<Team> {
  const team = { ...input, id: randomUUID(), competitionId: competition.id };
  await assertTeamNameAvailable(transaction, team);
  await assertAthletesEntered(transaction, competition.id, input.athleteIds);
  await insertTeams(transaction, [team]);
  await insertMembers(transaction, buildMemberRows(team.id, input.athleteIds));
  announceRosterChange(transaction, competition);
  return getTeam(transaction, competition.id, team.id);
}

async function replaceMembers(transaction: Transaction, team: Team, athleteIds: string[]): Promise<void> {
  if (hasSubstitutions(team)) {
    throw new ApiError('team_has_substitutions', 'athleteIds cannot change while the team has substitutions');
  }
  await assertAthletesEntered(transaction, team.competitionId, athleteIds);
  await transaction.query('DELETE FROM team_members WHERE team_id = $1', [team.id]);
  await insertMembers(transaction, buildMemberRows(team.id, athleteIds));
}

export async function updateTeam(
  transaction: Transaction,
  competition: RosterScope,
  teamId: string,
  { athleteIds, ...details }: TeamChanges,
): Promise<Team> {
  const stored = await getTeam(transaction, competition.id, teamId);
  const updated = { ...stored, ...details };
  if (getTeamKey(updated) !== getTeamKey(stored)) await assertTeamNameAvailable(transaction, updated);
  if (athleteIds) await replaceMembers(transaction, stored, athleteIds);
  await transaction.query(
    'UPDATE teams SET (name, category, delegation, withdrawn) = ($2, $3, $4, $5) WHERE id = $1',
    [teamId, updated.name, updated.category, updated.delegation, updated.withdrawn],
  );
  announceRosterChange(transaction, competition);
  return getTeam(transaction, competition.id, teamId);
}

/** The team's members stay entered. */
export async function deleteTeam(
  transaction: Transaction,
  competition: RosterScope,
  teamId: string,
): Promise<void> {
  const team = await getTeam(transaction, competition.id, teamId);
  await assertUnused(transaction, competition.id, team.id);
  await transaction.query('DELETE FROM teams WHERE id = $1', [team.id]);
  announceRosterChange(transaction, competition);
}
