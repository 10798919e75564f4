import { MAX_DOCUMENT_COUNT, MAX_PHOTO_COUNT } from '@loadcall/shared/media/limits';
import type { Transaction } from '../../database/database';
import { ApiError } from '../../errors';

const MAX_COUNTS_BY_TABLE = { documents: MAX_DOCUMENT_COUNT, photos: MAX_PHOTO_COUNT };

/** Call it after the insert, so that a repeated upload still succeeds at the limit. */
export async function assertMediaCountInLimit(
  transaction: Transaction,
  competitionId: string,
  table: keyof typeof MAX_COUNTS_BY_TABLE,
): Promise<void> {
  const maxCount = MAX_COUNTS_BY_TABLE[table];
  const { rowCount } = await transaction.queryOne<{ rowCount: number }>(
    `SELECT count(*) AS "rowCount" FROM ${table} WHERE competition_id = $1`,
    [competitionId],
  );
  if (rowCount > maxCount) {
    throw new ApiError('media_limit_reached', `A competition holds at most ${maxCount} ${table}`, {
      maxCount,
    });
  }
}
