import type { ScoreSheet, StandingsRow } from '@loadcall/shared/models/results';
import { toSmallestUnit } from '@loadcall/shared/scoring/cells';
import { getStage } from '@loadcall/shared/scoring/totals';
import type { TFunction } from 'i18next';
import { joinDetails } from '@/utils/text/bidi';
import type { StandingsView } from './standingsView';

function describeTotal(t: TFunction, { discipline, sources }: ScoreSheet): string {
  if (discipline.preset === 'wingsuit') return t('results.rules.wingsuit');
  if (discipline.preset !== 'overall') return t('results.rules.sum', { count: discipline.rounds });
  return t('results.rules.overall', {
    names: joinDetails(...sources.map((source) => source.discipline.name)),
  });
}

function describeTieBreaks(t: TFunction, { discipline }: ScoreSheet): string {
  if (discipline.tieBreaks.length === 0) return t('results.rules.noTieBreaks');
  const list = joinDetails(...discipline.tieBreaks.map((tieBreak) => t(`results.tieBreaks.${tieBreak}`)));
  return discipline.breaksAllTies
    ? t('results.rules.allTies', { list })
    : t('results.rules.medalTies', { list });
}

/** The rules in force, one sentence each. */
export function describeRules(t: TFunction, { sheet, format }: StandingsView): string[] {
  const { preset, maxScore, decimals, cuts, countedMembers, teamSize } = sheet.discipline;
  const sentences = [describeTotal(t, sheet)];
  if (preset === 'team-accuracy') {
    sentences.push(t('results.rules.team', { counted: countedMembers, size: teamSize }));
  } else if (maxScore !== null) {
    sentences.push(
      t('results.rules.maximum', { score: format.formatCell(toSmallestUnit(maxScore, decimals)) }),
    );
  }
  for (const { afterRound, keep } of cuts)
    sentences.push(t('results.rules.cut', { round: afterRound, keep }));
  return [...sentences, describeTieBreaks(t, sheet)];
}

/** Sentences for a rank that the total alone does not explain. */
export function explainRank(
  t: TFunction,
  { sheet, rows, countedRounds }: StandingsView,
  row: StandingsRow,
): string[] {
  if (row.entrant.disqualified) return [t('results.why.disqualified')];
  if (row.rank === null) return countedRounds > 0 ? [t('results.why.noResult')] : [];

  const sentences: string[] = [];
  const isCut = (candidate: StandingsRow): boolean => getStage(candidate, countedRounds) < countedRounds;
  if (isCut(row)) sentences.push(t('results.why.cut', { round: row.cutAfterRound }));
  else if (rows.some(isCut)) sentences.push(t('results.why.madeCut'));
  if (row.tieOutcome) sentences.push(t(`results.why.${row.tieOutcome}`));

  const decision = sheet.juryDecisions.find(
    ({ entrantIds, afterRound }) => afterRound === countedRounds && entrantIds.includes(row.entrant.id),
  );
  if (row.tieOutcome === 'jury' && decision?.reason) sentences.push(decision.reason);
  return sentences;
}
