import type { ScoringRules } from '../models/discipline';
import type { Cell, Entrant, EntrantMember, ScoreSheet } from '../models/results';
import { applyWithdrawal, getWorstScore, isOpenCell } from './cells';

export interface MemberScore {
  athleteId: string;
  cell: Cell;
  /** Set once the team's round is complete. */
  isDropped: boolean;
}

export interface TeamRound {
  cell: Cell;
  memberScores: MemberScore[];
}

/** The settings that team accuracy takes from its source. Teams stop where the source first cuts. */
export function inheritTeamSettings(
  rules: ScoringRules,
  source: ScoringRules,
): Pick<ScoringRules, 'rounds' | 'decimals' | 'maxScore'> {
  return {
    rounds: Math.min(source.rounds, ...source.cuts.map(({ afterRound }) => afterRound)),
    decimals: source.decimals,
    maxScore: source.maxScore === null ? null : source.maxScore * rules.countedMembers,
  };
}

function isMemberInRound({ firstRound, lastRound }: EntrantMember, round: number): boolean {
  return firstRound <= round && round <= (lastRound ?? round);
}

function scoreTeamRound(
  athletes: Entrant[],
  roundIndex: number,
  countedMembers: number,
  worstScore: number,
): TeamRound {
  const memberScores = athletes.map((athlete): MemberScore => {
    const cell = athlete.disqualified ? 'DNS' : applyWithdrawal(athlete, athlete.cells[roundIndex] ?? null);
    return { athleteId: athlete.id, cell, isDropped: false };
  });
  if (memberScores.some(({ cell }) => isOpenCell(cell))) {
    return { cell: memberScores.some(({ cell }) => cell === 'RJ') ? 'RJ' : null, memberScores };
  }

  const getScore = ({ cell }: MemberScore): number => (typeof cell === 'number' ? cell : worstScore);
  const countedScores = [...memberScores]
    .sort((first, second) => getScore(first) - getScore(second))
    .slice(0, countedMembers);
  const missingCount = countedMembers - countedScores.length;
  return {
    cell: countedScores.reduce((sum, member) => sum + getScore(member), missingCount * worstScore),
    memberScores: memberScores.map((member) => ({ ...member, isDropped: !countedScores.includes(member) })),
  };
}

/** Returns the function that scores every round of a team from its members' scores in the source. */
export function createTeamScorer({
  discipline,
  sources: [source],
}: ScoreSheet): (team: Entrant) => TeamRound[] {
  if (!source) return () => [];
  const worstScore = getWorstScore(source.discipline);
  if (worstScore === null) throw new Error(`Source discipline ${source.discipline.id} has no maxScore`);
  const athletesById = new Map(source.entrants.map((athlete) => [athlete.id, athlete]));
  const startedRounds = Array.from({ length: discipline.rounds }, (_, index) =>
    source.entrants.some(({ cells }) => (cells[index] ?? null) !== null),
  );

  return (team) =>
    startedRounds.map((isStarted, index) => {
      if (!isStarted) return { cell: null, memberScores: [] };
      const athletes = team.members
        .filter((member) => isMemberInRound(member, index + 1))
        .flatMap(({ id }) => athletesById.get(id) ?? [])
        .slice(0, discipline.teamSize);
      return scoreTeamRound(athletes, index, discipline.countedMembers, worstScore);
    });
}

export function deriveTeamEntrants(sheet: ScoreSheet, teams: Entrant[]): Entrant[] {
  const scoreTeam = createTeamScorer(sheet);
  return teams.map((team) => ({ ...team, cells: scoreTeam(team).map(({ cell }) => cell) }));
}
