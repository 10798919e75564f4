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
