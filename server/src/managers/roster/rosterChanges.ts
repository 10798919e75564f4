import type { Competition } from '@loadcall/shared/models/competition';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { Database, Transaction } from '../../database/database';
import { ApiError } from '../../errors';

export type RosterScope = Pick<Competition, 'id' | 'eventId'>;

/** Serializes roster writes across an event's sports, because they share athletes. */
export function runRosterTransaction<Result>(
  database: Database,
  competition: RosterScope,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    await transaction.acquireLock(`roster:${competition.eventId ?? competition.id}`);
    return work(transaction);
  });
}

/** Announces every topic that shows the athletes or teams of `sportIds`. */
export function announceRosterChange(
  transaction: Transaction,
  competition: RosterScope,
  sportIds: Iterable<string> = [competition.id],
): void {
  for (const sportId of sportIds) {
    for (const kind of ['teams', 'results', 'manifest', 'organise'] as const) {
      transaction.announceChange(buildTopic(kind, sportId));
    }
  }
  if (competition.eventId) transaction.announceChange(buildTopic('event', competition.eventId));
}

/** Call this after inserting, so that the transaction rolls back when a sport has more than `limit` rows. */
export async function assertRosterWithinLimit(
  transaction: Transaction,
  table: 'entries' | 'teams',
  sportIds: string[],
  limit: number,
): Promise<void> {
  const fullSport = await transaction.queryFirst(
    `SELECT competition_id FROM ${table} WHERE competition_id = ANY($1) GROUP BY 1 HAVING count(*) > $2`,
    [sportIds, limit],
  );
  if (fullSport)
    throw new ApiError('roster_full', `A competition may have at most ${limit} ${table}`, { limit });
}
