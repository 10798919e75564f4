import type { Channel } from '@loadcall/shared/models/channel';
import type { Notice, NoticeInput } from '@loadcall/shared/models/notice';
import type { ApiClient } from '../dev/apiClient';
import { createCompetition, createParticipant } from './factories';
import type { TestServer } from './testServer';

export const NOTICE_INPUT = { title: 'Briefing moved', body: 'Hangar 2', priority: false, audience: 'all' };

/** `ownerPath` is the path of a competition or of an event. */
export function publishNotice(organiser: ApiClient, ownerPath: string, fields: Partial<NoticeInput> = {}) {
  return organiser.post<Notice>(`${ownerPath}/notices`, { ...NOTICE_INPUT, ...fields });
}

/** Creates a live competition with one participant, and looks up its default channel. */
export async function createChannelFixture(server: TestServer) {
  const fixture = await createCompetition(server);
  const { competition, organiser, path } = fixture;
  const [channel] = await organiser.get<[Channel]>(`${path}/channels`);
  const channelPath = `${path}/channels/${channel.id}`;
  return {
    ...fixture,
    ...(await createParticipant(server, competition.id, organiser)),
    channelId: channel.id,
    channelPath,
    messagesPath: `${channelPath}/messages`,
  };
}

/** Inserts notices in bulk, of which the oldest are pinned. Call it before the list is first read and cached. */
export async function insertNotices(
  server: TestServer,
  competitionId: string,
  { noticeCount, pinnedCount, body }: { noticeCount: number; pinnedCount: number; body: string },
) {
  await server.database.query(
    `INSERT INTO notices (competition_id, number, title, body, priority, pinned, audience, author_id, published_at)
     SELECT $1, number, 'Notice ' || number, $4, number <= $3, number <= $3, 'all', gen_random_uuid(), now()
     FROM generate_series(1, $2::integer) number`,
    [competitionId, noticeCount, pinnedCount, body],
  );
}
