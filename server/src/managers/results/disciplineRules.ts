import type { Preset } from '@loadcall/shared/constants/scoring';
import type { ScoringRules } from '@loadcall/shared/models/discipline';
import type { ScoreSheet } from '@loadcall/shared/models/results';
import { formatCell } from '@loadcall/shared/scoring/formatScore';
import { parseCell } from '@loadcall/shared/scoring/parseScore';
import { getRoundCount } from '@loadcall/shared/scoring/rounds';
import { areCutsValid, isMaxScoreValid, isTeamCountValid } from '@loadcall/shared/scoring/ruleChecks';
import { ApiError } from '../../errors';
import { inheritSettings } from './scoreSheets';

/** The sources of a request that names none. `resolveRules` refuses them when they leave a choice. */
export function listDefaultSourceIds(preset: Preset, sheets: ScoreSheet[]): string[] {
  return sheets
    .map(({ discipline }) => discipline)
    .filter((source) => {
      if (preset === 'team-accuracy') return source.preset === 'accuracy';
      return preset === 'overall' && source.preset !== 'overall' && source.entrantKind === 'athlete';
    })
    .map(({ id }) => id);
}

function findSourceProblem(preset: Preset, sheets: ScoreSheet[]): string | null {
  const sources = sheets.map(({ discipline }) => discipline);
  const [first] = sources;
  if (preset === 'team-accuracy') {
    const isValid = sources.length === 1 && first?.preset === 'accuracy' && first.entrantKind === 'athlete';
    return isValid ? null : 'exactly one individual accuracy discipline';
  }
  if (preset === 'overall') {
    const isValid =
      sources.length > 1 &&
      sources.every((source) => source.preset !== 'overall' && source.entrantKind === first?.entrantKind);
    return isValid ? null : 'two or more disciplines with the same entrantKind, none of them overall';
  }
  return sources.length === 0 ? null : 'no discipline';
}

/** Validates `rules`, and returns them with the settings that they inherit from their sources. */
export function resolveRules(rules: ScoringRules, sourceIds: string[], sheets: ScoreSheet[]): ScoringRules {
  const sources = sourceIds.flatMap((id) => sheets.filter(({ discipline }) => discipline.id === id));
  const sourceProblem =
    sources.length < sourceIds.length
      ? 'disciplines of this competition'
      : findSourceProblem(rules.preset, sources);
  if (sourceProblem)
    throw new ApiError('invalid_sources', `sourceIds of preset ${rules.preset} must name ${sourceProblem}`);
  if (!isMaxScoreValid(rules)) {
    throw new ApiError('invalid_input', `maxScore must be a number with at most ${rules.decimals} decimals`);
  }
  if (!isTeamCountValid(rules))
    throw new ApiError('invalid_input', 'countedMembers must not exceed teamSize');

  const resolvedRules = inheritSettings(rules, sources);
  if (!areCutsValid(resolvedRules)) {
    throw new ApiError('invalid_cuts', 'cuts: each afterRound must be distinct and before the last round');
  }
  return resolvedRules;
}

/** Refuses rules under which a stored score would be lost, rounded or out of range. */
export function assertScoresFit({ discipline, entrants }: ScoreSheet, rules: ScoringRules): void {
  const isScoreValid = (score: number): boolean => {
    const shortestText = formatCell(score, discipline).replace(/(\.\d*?)0+$/, '$1');
    return !parseCell(shortestText, rules).problem;
  };
  const incompatibleEntrant = entrants.find(
    ({ cells, jumpOffCells }) =>
      rules.entrantKind !== discipline.entrantKind ||
      cells.length > getRoundCount(rules) ||
      [...cells, ...jumpOffCells].some((cell) => typeof cell === 'number' && !isScoreValid(cell)),
  );
  if (incompatibleEntrant) {
    throw new ApiError(
      'scores_do_not_fit',
      `Entrant ${incompatibleEntrant.id} or its scores do not fit the new settings`,
      { name: incompatibleEntrant.name },
    );
  }
}
