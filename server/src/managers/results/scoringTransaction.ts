import type { Account } from '@loadcall/shared/models/account';
import type { Competition } from '@loadcall/shared/models/competition';
import type { ScoreSheet } from '@loadcall/shared/models/results';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { ApiError } from '../../errors';
import { runRosterTransaction } from '../roster/rosterChanges';
import { findSheet, loadScoreSheets } from './scoreSheets';

export interface ScoringRequest {
  context: ServerContext;
  competition: Competition;
  account: Account;
}

export interface DisciplineRequest extends ScoringRequest {
  disciplineId: string;
}

/** One write to a discipline. `sheet` and `sheets` are as they were before it. */
export interface DisciplineWrite extends DisciplineRequest {
  transaction: Transaction;
  sheet: ScoreSheet;
  sheets: ScoreSheet[];
}

/** Holds the roster's lock, because standings also depend on withdrawals, classes and substitutions. */
export function runDisciplineWrite<Result>(
  request: DisciplineRequest,
  work: (write: DisciplineWrite) => Promise<Result>,
): Promise<Result> {
  return runRosterTransaction(request.context.database, request.competition, async (transaction) => {
    const sheets = await loadScoreSheets(transaction, [request.competition.id]);
    return work({ ...request, transaction, sheets, sheet: findSheet(sheets, request.disciplineId) });
  });
}

/** Like `runDisciplineWrite`, but refuses an official discipline. */
export function editDiscipline<Result>(
  request: DisciplineRequest,
  work: (write: DisciplineWrite) => Promise<Result>,
): Promise<Result> {
  return runDisciplineWrite(request, (write) => {
    if (write.sheet.discipline.state === 'official') {
      throw new ApiError(
        'discipline_official',
        'An official discipline must be reopened before it is changed',
      );
    }
    return work(write);
  });
}

/** Sends every client back for the competition's results. Single scores go out as deltas instead. */
export function announceResultsChange(transaction: Transaction, competition: Competition): void {
  transaction.announceChange(buildTopic('results', competition.id));
  transaction.announceChange(buildTopic('organise', competition.id));
  if (competition.eventId) transaction.announceChange(buildTopic('event', competition.eventId));
}

export async function incrementRevision({ transaction, disciplineId }: DisciplineWrite): Promise<number> {
  const { revision } = await transaction.queryOne<{ revision: number }>(
    'UPDATE disciplines SET revision = revision + 1 WHERE id = $1 RETURNING revision',
    [disciplineId],
  );
  return revision;
}

export async function publishDisciplineChange(write: DisciplineWrite): Promise<void> {
  await incrementRevision(write);
  announceResultsChange(write.transaction, write.competition);
}
