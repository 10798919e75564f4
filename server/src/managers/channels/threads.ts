import type { Viewer } from '@loadcall/shared/access/viewer';
import { listOwnParticipantIds, listOwnThreadTopics } from '@loadcall/shared/messaging/threads';
import type { ThreadSummary } from '@loadcall/shared/models/channel';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/database';

const MAX_INBOX_THREAD_COUNT = 1000;
const PREVIEW_LENGTH = 120;

/** Selects the last message of each thread of competition $1 that matches `condition`, a constant SQL expression. */
function buildLastMessagesSql(condition: string): string {
  return `SELECT DISTINCT ON (channel_id, participant_id) *
          FROM messages
          WHERE channel_id IN (SELECT id FROM channels WHERE competition_id = $1) AND (${condition})
          ORDER BY channel_id, participant_id, sequence_number DESC`;
}

/** Unanswered threads first, the longest waiting at the top; then the others, newest first. */
function queryThreads(database: Queryable, condition: string, values: unknown[]): Promise<ThreadSummary[]> {
  return database.query(
    `SELECT $1::uuid AS "competitionId", channel_id AS "channelId", participant_id AS "participantId",
            sender_role AS "lastSenderRole", sent_at AS "lastSentAt",
            translate(left(text, ${PREVIEW_LENGTH}), chr(10), ' ')
              || CASE WHEN length(text) > ${PREVIEW_LENGTH} THEN '…' ELSE '' END AS preview,
            (SELECT json_build_object('id', athletes.id, 'name', name, 'bib', bib, 'delegation', delegation)
             FROM participants
             JOIN invitation_codes codes ON codes.id = participants.invitation_code_id
             JOIN athletes ON athletes.id = codes.athlete_id
             WHERE participants.id = participant_id) AS athlete
     FROM (${buildLastMessagesSql(condition)}) last_messages
     ORDER BY CASE WHEN sender_role = 'participant' THEN sequence_number END NULLS LAST, sequence_number DESC
     LIMIT ${MAX_INBOX_THREAD_COUNT}`,
    values,
  );
}

export function listInboxThreads(context: ServerContext, competitionId: string): Promise<ThreadSummary[]> {
  const tags = [buildTopic('organise', competitionId), buildTopic('teams', competitionId)];
  return context.cache.getOrLoad(`inbox:${competitionId}`, tags, () =>
    queryThreads(context.database, 'participant_id IS NOT NULL', [competitionId]),
  );
}

/** The viewer's threads as a participant, and each channel's last message to all participants. */
export async function listOwnThreads(
  context: ServerContext,
  viewer: Viewer,
  competitionId: string,
): Promise<ThreadSummary[]> {
  const participantIds = listOwnParticipantIds(viewer, competitionId);
  if (participantIds.length === 0) return [];
  const tags = [
    buildTopic('channels', competitionId),
    buildTopic('teams', competitionId),
    ...listOwnThreadTopics(viewer, competitionId),
  ];
  const condition = 'participant_id = ANY($2) OR participant_id IS NULL';
  return context.cache.getOrLoad(`threads:${competitionId}:${participantIds.join()}`, tags, () =>
    queryThreads(context.database, condition, [competitionId, participantIds]),
  );
}

export async function countUnansweredThreads(database: Queryable, competitionId: string): Promise<number> {
  const { count } = await database.queryOne<{ count: number }>(
    `SELECT count(*) FROM (${buildLastMessagesSql('true')}) last_messages WHERE sender_role = 'participant'`,
    [competitionId],
  );
  return count;
}
