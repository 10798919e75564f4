import type { Athlete, Team, TeamMember } from '../models/roster';

/** The members that no substitute has replaced, in position order. */
export function listCurrentMembers({ athletes }: Pick<Team, 'athletes'>): TeamMember[] {
  return athletes.filter(({ lastRound }) => lastRound === null);
}

export function hasSubstitutions({ athletes }: Pick<Team, 'athletes'>): boolean {
  return athletes.some(({ lastRound }) => lastRound !== null);
}

export function listAthletesWithoutTeam(athletes: Athlete[], teams: Team[]): Athlete[] {
  const memberIds = new Set(teams.flatMap((team) => team.athletes.map(({ id }) => id)));
  return athletes.filter(({ id }) => !memberIds.has(id));
}
