import type { Athlete, Team } from '../models/roster';
import { matchesQuery } from '../text/normalize';

export function searchAthletes(athletes: Athlete[], query: string): Athlete[] {
  if (query === '') return athletes;
  return athletes.filter(({ name, bib, delegation }) => matchesQuery(query, [name, bib, delegation]));
}

/** A team matches by its own fields together with those of any one member. */
export function searchTeams(teams: Team[], query: string): Team[] {
  if (query === '') return teams;
  return teams.filter((team) => {
    const teamFields = [team.name, team.category, team.delegation];
    return (
      matchesQuery(query, teamFields) ||
      team.athletes.some(({ name, bib }) => matchesQuery(query, [...teamFields, name, bib]))
    );
  });
}

/** The distinct non-empty values, in order of first occurrence. */
export function listDistinctValues(values: (string | null)[]): string[] {
  return [...new Set(values.flatMap((value) => value || []))];
}
