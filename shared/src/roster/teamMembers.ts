import type { Team, TeamMember } from '../models/roster';

/** The members that no substitute has replaced, in position order. */
export function listCurrentMembers({ athletes }: Pick<Team, 'athletes'>): TeamMember[] {
  return athletes.filter(({ lastRound }) => lastRound === null);
}

export function hasSubstitutions({ athletes }: Pick<Team, 'athletes'>): boolean {
  return athletes.some(({ lastRound }) => lastRound !== null);
}
