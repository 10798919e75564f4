import { AUDIENCES, findRole, type Viewer } from '@loadcall/shared/access/viewer';
import type { SenderRole } from '@loadcall/shared/constants/messaging';
import type { ThreadAddress } from '@loadcall/shared/models/channel';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Notice } from '@loadcall/shared/models/notice';
import type { NoticePushMessage, PushMessage, ThreadPushMessage } from '@loadcall/shared/models/push';
import { buildThreadTopic, buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import { getCompetitionNoticeVisibility, listNotices } from '../notices/notices';
import { listInboxThreads, listOwnThreads } from '../channels/threads';

const MAX_REPLAYED_ALERT_COUNT = 5;

function buildNoticeAlert(competitionId: string, notice: Notice): NoticePushMessage {
  const { title, priority, authorId } = notice;
  const id = `notice:${notice.id}:${notice.version}`;
  const sentAt = notice.amendedAt ?? notice.publishedAt;
  return { kind: 'notice', id, competitionId, sentAt, title, priority, authorId };
}

export function buildThreadAlert(
  { competitionId, channelId, participantId }: ThreadAddress,
  senderRole: SenderRole,
  sentAt: string,
): ThreadPushMessage {
  const id = `message:${channelId}:${participantId}:${sentAt}`;
  return { kind: 'message', id, competitionId, sentAt, channelId, participantId, senderRole };
}

export function emitNoticeAlert(
  context: ServerContext,
  sport: Pick<Competition, 'id' | 'reservedSections'>,
  notice: Notice,
): void {
  const isPublic = notice.audience === 'all' && !sport.reservedSections.includes('notices');
  context
    .selectSubscribers(buildTopic('alerts', sport.id), isPublic ? AUDIENCES : ['participant', 'organiser'])
    .emit('alert', buildNoticeAlert(sport.id, notice));
}

export function emitThreadAlert(context: ServerContext, alert: ThreadPushMessage): void {
  const { competitionId, participantId, senderRole } = alert;
  if (senderRole === 'participant') {
    context.selectSubscribers(buildTopic('alerts', competitionId), ['organiser']).emit('alert', alert);
    return;
  }
  const topic = participantId
    ? buildThreadTopic(competitionId, participantId)
    : buildTopic('alerts', competitionId);
  context.selectSubscribers(topic, ['participant']).emit('alert', alert);
}

function listNoticeAlerts(
  context: ServerContext,
  viewer: Viewer,
  competition: Competition,
): Promise<PushMessage[]> {
  const visibility = getCompetitionNoticeVisibility(viewer, competition);
  const key = `notice-alerts:${competition.id}:${JSON.stringify(visibility)}`;
  return context.cache.getOrLoad(key, [buildTopic('notices', competition.id)], async () => {
    const notices = await listNotices(context.database, visibility, { recent: true });
    return notices.map((notice) => buildNoticeAlert(competition.id, notice));
  });
}

async function listThreadAlerts(
  context: ServerContext,
  viewer: Viewer,
  competitionId: string,
): Promise<PushMessage[]> {
  const isOrganiser = findRole(viewer, competitionId) === 'organiser';
  const threads = isOrganiser
    ? await listInboxThreads(context, competitionId)
    : await listOwnThreads(context, viewer, competitionId);
  return threads
    .filter(({ lastSenderRole }) => lastSenderRole === (isOrganiser ? 'participant' : 'organiser'))
    .map((thread) => buildThreadAlert(thread, thread.lastSenderRole, thread.lastSentAt));
}

/** The viewer's newest alerts of each kind from `since` on, oldest first. */
export async function listAlertsSince(
  context: ServerContext,
  viewer: Viewer,
  competition: Competition,
  since: string,
): Promise<PushMessage[]> {
  const alertLists = await Promise.all([
    listThreadAlerts(context, viewer, competition.id),
    listNoticeAlerts(context, viewer, competition),
  ]);
  return alertLists.flatMap((alerts) =>
    alerts
      .filter(({ sentAt }) => sentAt >= since)
      .sort((first, second) => first.sentAt.localeCompare(second.sentAt))
      .slice(-MAX_REPLAYED_ALERT_COUNT),
  );
}
