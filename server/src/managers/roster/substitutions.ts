import type { Substitution, Team } from '@loadcall/shared/models/roster';
import { listCurrentMembers } from '@loadcall/shared/roster/teamMembers';
import type { Transaction } from '../../database/database';
import { ApiError, requireFound } from '../../errors';
import { announceRosterChange, type RosterScope } from './rosterChanges';
import { getTeam } from './rosterQueries';
import { addSubstituteEntrants, removeSubstituteEntrants } from './substituteEntrants';
import { assertAthletesEntered } from './teams';

/** An athlete who held two positions in one round would be counted twice. */
function assertNotMemberFromRound(team: Team, athleteId: string, round: number): void {
  if (team.athletes.some(({ id, lastRound }) => id === athleteId && (lastRound ?? Infinity) >= round)) {
    throw new ApiError(
      'already_team_member',
      `Athlete ${athleteId} is in the team in or after round ${round}`,
    );
  }
}

/** Replaces a member from `fromRound` on. The member's earlier rounds still count for the team. */
export async function substituteMember(
  transaction: Transaction,
  competition: RosterScope,
  teamId: string,
  { athleteId, substituteId, fromRound }: Substitution,
): Promise<Team> {
  const team = await getTeam(transaction, competition.id, teamId);
  const member = requireFound(
    listCurrentMembers(team).find(({ id }) => id === athleteId),
    'Team member',
  );
  if (fromRound <= member.firstRound) {
    throw new ApiError('invalid_substitution_round', `fromRound must be greater than ${member.firstRound}`, {
      round: member.firstRound,
    });
  }
  assertNotMemberFromRound(team, substituteId, fromRound);
  await assertAthletesEntered(transaction, competition.id, [substituteId]);
  await transaction.query(
    'UPDATE team_members SET last_round = $3 WHERE team_id = $1 AND athlete_id = $2 AND last_round IS NULL',
    [teamId, athleteId, fromRound - 1],
  );
  await transaction.query(
    'INSERT INTO team_members (team_id, athlete_id, position, first_round) VALUES ($1, $2, $3, $4)',
    [teamId, substituteId, member.position, fromRound],
  );
  await addSubstituteEntrants(transaction, teamId, { athleteId, substituteId, fromRound });
  announceRosterChange(transaction, competition);
  return getTeam(transaction, competition.id, teamId);
}

/** Removes a current member who came in as a substitute, and restores the member who was replaced. */
export async function undoSubstitution(
  transaction: Transaction,
  competition: RosterScope,
  teamId: string,
  substituteId: string,
): Promise<Team> {
  const team = await getTeam(transaction, competition.id, teamId);
  const substitute = requireFound(
    listCurrentMembers(team).find(({ id }) => id === substituteId),
    'Team member',
  );
  const replacedMember = requireFound(
    team.athletes.find(
      ({ position, lastRound }) =>
        position === substitute.position && lastRound === substitute.firstRound - 1,
    ),
    'Substitution',
  );
  assertNotMemberFromRound(team, replacedMember.id, substitute.firstRound);
  await transaction.query(
    'DELETE FROM team_members WHERE team_id = $1 AND athlete_id = $2 AND last_round IS NULL',
    [teamId, substituteId],
  );
  await transaction.query(
    'UPDATE team_members SET last_round = NULL WHERE team_id = $1 AND athlete_id = $2 AND first_round = $3',
    [teamId, replacedMember.id, replacedMember.firstRound],
  );
  await removeSubstituteEntrants(transaction, teamId, { substituteId, fromRound: substitute.firstRound });
  announceRosterChange(transaction, competition);
  return getTeam(transaction, competition.id, teamId);
}
