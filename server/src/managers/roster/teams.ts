import { randomUUID } from 'node:crypto';
import type { Team, TeamInput } from '@loadcall/shared/models/roster';
import { getTeamKey } from '@loadcall/shared/roster/rosterKeys';
import type { Transaction } from '../../database/database';
import { ApiError } from '../../errors';
import { announceRosterChange, type RosterScope } from './rosterChanges';
import { buildMemberRows, insertMembers, insertTeams } from './rosterInserts';
import { getTeam } from './rosterQueries';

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
