import { MESSAGE_PAGE_SIZE, type SenderRole } from '@loadcall/shared/constants/messaging';
import type { Message, MessageInput, ThreadAddress } from '@loadcall/shared/models/channel';
import { buildThreadTopic, buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/database';
import { requireFound } from '../../errors';
import type { RateLimit } from '../../services/rateLimiter';
import { buildThreadAlert, emitThreadAlert } from '../alerts/alerts';
import type { ThreadMembership } from './channelPolicies';

const MESSAGE_RATE_LIMITS: Record<SenderRole, RateLimit> = {
  participant: { name: 'participant-messages', maxCount: 30, windowSeconds: 60 },
  organiser: { name: 'organiser-messages', maxCount: 300, windowSeconds: 60 },
};

const MESSAGE_COLUMNS = `id, channel_id AS "channelId", participant_id AS "participantId", sender_id AS "senderId",
  sender_role AS "senderRole", text, client_id AS "clientId", sent_at AS "sentAt"`;

/** One page of a thread, newest first, starting after the message `beforeId`. */
export function listMessages(
  database: Queryable,
  { channelId, participantId }: ThreadAddress,
  beforeId?: string,
): Promise<Message[]> {
  return database.query(
    `SELECT ${MESSAGE_COLUMNS} FROM messages
     WHERE channel_id = $1 AND (participant_id = $2 OR participant_id IS NULL)
       AND ($3::uuid IS NULL OR sequence_number < (SELECT sequence_number FROM messages WHERE id = $3 AND channel_id = $1))
     ORDER BY sequence_number DESC LIMIT ${MESSAGE_PAGE_SIZE}`,
    [channelId, participantId, beforeId],
  );
}

/** A thread exists once its participant has written, which also proves that they belong to the competition. */
async function assertThreadExists(database: Queryable, thread: ThreadAddress): Promise<void> {
  const sql = 'SELECT FROM messages WHERE channel_id = $1 AND participant_id = $2 LIMIT 1';
  requireFound(await database.queryFirst(sql, [thread.channelId, thread.participantId]), 'Thread');
}

/** A repeated `clientId` returns the first message and does not count towards the rate limit. */
export async function sendMessage(
  context: ServerContext,
  { thread, senderId, senderRole }: ThreadMembership,
  { text, clientId }: MessageInput,
): Promise<Message> {
  const { competitionId, channelId, participantId } = thread;
  const existingMessage = await context.database.queryFirst<Message>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE (channel_id, sender_id, client_id) = ($1, $2, $3)`,
    [channelId, senderId, clientId],
  );
  if (existingMessage) return existingMessage;
  if (senderRole === 'organiser' && participantId) await assertThreadExists(context.database, thread);
  await context.rateLimiter.consumeQuota(MESSAGE_RATE_LIMITS[senderRole], senderId);

  return context.database.runTransaction(async (transaction) => {
    // The update changes nothing. It makes RETURNING yield the row that a concurrent resend inserted.
    const message = await transaction.queryOne<Message>(
      `INSERT INTO messages (channel_id, participant_id, sender_id, sender_role, text, client_id, sent_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (channel_id, sender_id, client_id) DO UPDATE SET client_id = excluded.client_id
       RETURNING ${MESSAGE_COLUMNS}`,
      [channelId, participantId, senderId, senderRole, text, clientId, context.clock.now()],
    );
    transaction.announceChange(
      participantId ? buildThreadTopic(competitionId, participantId) : buildTopic('channels', competitionId),
    );
    transaction.announceChange(buildTopic('organise', competitionId));
    transaction.runAfterCommit(() =>
      emitThreadAlert(context, buildThreadAlert(thread, senderRole, message.sentAt)),
    );
    return message;
  });
}
