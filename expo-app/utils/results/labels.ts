import type { Discipline } from '@loadcall/shared/models/discipline';
import type { Identity, RoundAddress, ScoreSheet } from '@loadcall/shared/models/results';
import { getScoreUnit } from '@loadcall/shared/scoring/presets';
import { getRoundCount, getRoundTask } from '@loadcall/shared/scoring/rounds';
import type { TFunction } from 'i18next';
import { describeAthlete } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';

/** A round's name. In an overall discipline that is its source, and in wingsuit its task. */
export function getRoundLabel(
  t: TFunction,
  { discipline, sources }: ScoreSheet,
  { round, isJumpOff }: RoundAddress,
  length: 'short' | 'long' = 'long',
): string {
  if (isJumpOff)
    return length === 'short' ? t('results.jumpOffShort', { round }) : t('results.jumpOff', { round });
  if (discipline.preset === 'overall') return sources[round - 1]?.discipline.name ?? '';
  const roundTask = getRoundTask(discipline, round);
  if (roundTask) return t(`results.taskRound.${roundTask.task}`, { round: roundTask.taskRound });
  return length === 'short' ? t('results.roundShort', { round }) : t('results.round', { round });
}

export function describeCountedRounds(t: TFunction, countedRounds: number, roundCount: number): string {
  return countedRounds === 0
    ? t('results.noCompleteRound')
    : t('results.afterRound', { round: countedRounds, total: roundCount });
}

/** "After round 5 of 8 · cm, lowest wins" */
export function describeProgress(t: TFunction, discipline: Discipline, countedRounds: number): string {
  const roundCount = getRoundCount(discipline);
  const hasRounds = roundCount > 1 && discipline.preset !== 'overall';
  return joinDetails(
    (hasRounds || countedRounds === 0) && describeCountedRounds(t, countedRounds, roundCount),
    t(`results.units.${getScoreUnit(discipline)}`),
  );
}

/** Null where the name already says it, as for a national team or a masked athlete. */
export function getDistinctDelegation({ name, delegation }: Identity): string | null {
  return delegation && !name.startsWith(delegation) ? delegation : null;
}

export function describeIdentity(t: TFunction, identity: Identity): string {
  return describeAthlete(t, { bib: identity.bib, delegation: getDistinctDelegation(identity) });
}
