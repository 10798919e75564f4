import { randomUUID } from 'node:crypto';
import type { JuryDecision, JuryDecisionInput } from '@loadcall/shared/models/discipline';
import { listSharedRanks } from '@loadcall/shared/scoring/sharedRanks';
import { computeStandings } from '@loadcall/shared/scoring/standings';
import { ApiError, requireFound } from '../../errors';
import {
  editDiscipline,
  publishDisciplineChange,
  type DisciplineRequest,
  type DisciplineWrite,
} from './scoringTransaction';

const MAX_JURY_DECISION_COUNT = 100;

async function storeJuryDecisions(write: DisciplineWrite, decisions: JuryDecision[]): Promise<void> {
  if (decisions.length > MAX_JURY_DECISION_COUNT) {
    throw new ApiError(
      'too_large',
      `A discipline may have at most ${MAX_JURY_DECISION_COUNT} jury decisions`,
    );
  }
  await write.transaction.query('UPDATE disciplines SET jury_decisions = $2 WHERE id = $1', [
    write.disciplineId,
    JSON.stringify(decisions),
  ]);
  await publishDisciplineChange(write);
}

export function addJuryDecision(
  request: DisciplineRequest,
  { entrantIds, reason, class: className }: JuryDecisionInput,
): Promise<JuryDecision> {
  return editDiscipline(request, async (write) => {
    const standings = computeStandings(write.sheet, className);
    const isWholeTie = listSharedRanks(standings).some(
      (rows) =>
        rows.length === entrantIds.length && rows.every(({ entrant }) => entrantIds.includes(entrant.id)),
    );
    if (!isWholeTie)
      throw new ApiError('entrants_not_tied', 'entrantIds must be exactly the entrants who share one rank');

    const decision = { id: randomUUID(), entrantIds, reason, afterRound: standings.countedRounds };
    await storeJuryDecisions(write, [decision, ...write.sheet.juryDecisions]);
    return decision;
  });
}

export function deleteJuryDecision(request: DisciplineRequest, decisionId: string): Promise<void> {
  return editDiscipline(request, (write) => {
    const { juryDecisions } = write.sheet;
    const decision = requireFound(
      juryDecisions.find(({ id }) => id === decisionId),
      'Jury decision',
    );
    return storeJuryDecisions(
      write,
      juryDecisions.filter((other) => other !== decision),
    );
  });
}
