import type { Competition } from '@loadcall/shared/models/competition';
import type { Notice, NoticeChanges, NoticeInput } from '@loadcall/shared/models/notice';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { ApiError, requireFound } from '../../errors';
import { emitNoticeAlert } from '../alerts/alerts';
import { NOTICE_COLUMNS } from './notices';

const MAX_NOTICE_COUNT = 2000;

export interface NoticeOwner {
  kind: 'competition' | 'event';
  id: string;
}

type Sport = Pick<Competition, 'id' | 'eventId' | 'reservedSections'>;

/** Announces a change to every list that shows the owner's notices, and returns the sports of those lists. */
async function announceNoticeChange(transaction: Transaction, owner: NoticeOwner): Promise<Sport[]> {
  const sports = await transaction.query<Sport>(
    `SELECT id, event_id AS "eventId", reserved_sections AS "reservedSections"
     FROM competitions WHERE id = $1 OR event_id = $1`,
    [owner.id],
  );
  for (const { id, eventId } of sports) {
    transaction.announceChange(buildTopic('notices', id));
    transaction.announceChange(buildTopic('organise', id));
    if (eventId) transaction.announceChange(buildTopic('event', eventId));
  }
  return sports;
}

async function getNextNoticeNumber(transaction: Transaction, owner: NoticeOwner): Promise<number> {
  const { noticeCount, lastNumber } = await transaction.queryOne<{ noticeCount: number; lastNumber: number }>(
    `SELECT count(*) FILTER (WHERE withdrawn_at IS NULL) AS "noticeCount", coalesce(max(number), 0) AS "lastNumber"
     FROM notices WHERE owner_id = $1`,
    [owner.id],
  );
  if (noticeCount >= MAX_NOTICE_COUNT) {
    throw new ApiError('too_many_notices', `Each ${owner.kind} has at most ${MAX_NOTICE_COUNT} notices`, {
      limit: MAX_NOTICE_COUNT,
    });
  }
  return lastNumber + 1;
}

export function publishNotice(
  context: ServerContext,
  owner: NoticeOwner,
  authorId: string,
  { title, body, priority, audience, clientId }: NoticeInput,
): Promise<Notice> {
  return context.database.runTransaction(async (transaction) => {
    // Serializes the numbering, and a retry with the same clientId.
    await transaction.acquireLock(`notices:${owner.id}`);
    const existingNotice = await transaction.queryFirst<Notice>(
      `SELECT ${NOTICE_COLUMNS} FROM notices WHERE owner_id = $1 AND client_id = $2`,
      [owner.id, clientId],
    );
    if (existingNotice) return existingNotice;

    const number = await getNextNoticeNumber(transaction, owner);
    const notice = await transaction.queryOne<Notice>(
      `INSERT INTO notices
         (${owner.kind}_id, number, title, body, priority, pinned, audience, author_id, client_id, published_at)
       VALUES ($1, $2, $3, $4, $5, $5, $6, $7, $8, $9) RETURNING ${NOTICE_COLUMNS}`,
      [owner.id, number, title, body, priority, audience, authorId, clientId, context.clock.now()],
    );
    const sports = await announceNoticeChange(transaction, owner);
    transaction.runAfterCommit(() => sports.forEach((sport) => emitNoticeAlert(context, sport, notice)));
    return notice;
  });
}

async function lockNotice(transaction: Transaction, owner: NoticeOwner, noticeId: string): Promise<Notice> {
  const notice = await transaction.queryFirst<Notice>(
    `SELECT ${NOTICE_COLUMNS} FROM notices
     WHERE id = $1 AND owner_id = $2 AND withdrawn_at IS NULL FOR NO KEY UPDATE`,
    [noticeId, owner.id],
  );
  return requireFound(notice, 'Notice');
}

/** A new wording or a raise to priority is an amendment: it is pinned, alerted and confirmed again. */
function applyNoticeChanges(stored: Notice, changes: NoticeChanges, now: Date): Notice {
  const updated = { ...stored, ...changes };
  const isAmendment =
    updated.title !== stored.title || updated.body !== stored.body || (updated.priority && !stored.priority);
  if (isAmendment && updated.version !== stored.version) {
    throw new ApiError(
      'conflict',
      `version ${updated.version} is not the current version ${stored.version}`,
      { version: stored.version },
    );
  }
  return {
    ...updated,
    pinned: updated.priority && (changes.pinned ?? (stored.pinned || isAmendment)),
    version: isAmendment ? stored.version + 1 : stored.version,
    amendedAt: isAmendment ? now.toISOString() : stored.amendedAt,
  };
}

export function updateNotice(
  context: ServerContext,
  owner: NoticeOwner,
  noticeId: string,
  changes: NoticeChanges,
): Promise<Notice> {
  return context.database.runTransaction(async (transaction) => {
    const stored = await lockNotice(transaction, owner, noticeId);
    const notice = applyNoticeChanges(stored, changes, context.clock.now());
    const { title, body, priority, pinned, audience, version, amendedAt } = notice;
    await transaction.query(
      `UPDATE notices SET (title, body, priority, pinned, audience, version, amended_at) = ($2, $3, $4, $5, $6, $7, $8)
       WHERE id = $1`,
      [noticeId, title, body, priority, pinned, audience, version, amendedAt],
    );
    const sports = await announceNoticeChange(transaction, owner);
    if (version !== stored.version) {
      transaction.runAfterCommit(() => sports.forEach((sport) => emitNoticeAlert(context, sport, notice)));
    }
    return notice;
  });
}

export function withdrawNotice(context: ServerContext, owner: NoticeOwner, noticeId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await lockNotice(transaction, owner, noticeId);
    await transaction.query('UPDATE notices SET withdrawn_at = $2 WHERE id = $1', [
      noticeId,
      context.clock.now(),
    ]);
    await announceNoticeChange(transaction, owner);
  });
}
