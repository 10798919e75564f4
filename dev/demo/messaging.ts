import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Channel, Message } from '@loadcall/shared/models/channel';
import type { Notice, NoticeInput } from '@loadcall/shared/models/notice';
import { ApiClient } from '../apiClient';
import type { DemoCompetitionKey, DemoMeet } from './meet';

interface DemoNotice extends Partial<NoticeInput> {
  owner: DemoCompetitionKey | 'event';
  ageMinutes: number;
}

const NOTICES: DemoNotice[] = [
  {
    owner: 'event',
    ageMinutes: 2700,
    title: 'Welcome to the Sierra Military Games',
    body: 'Accreditation is open from 07:30 to 20:00 at the main gate. Carry your event pass at all times on the base.\n\nSite map and bus times: https://example.org/sierra/guide',
  },
  {
    owner: 'parachuting',
    ageMinutes: 1560,
    title: 'Jump order drawn for rounds 1 to 4',
    body: 'The draw took place at the team leaders’ meeting. From round 5, teams jump in reverse order of the standings.',
  },
  {
    owner: 'parachuting',
    ageMinutes: 190,
    audience: 'participants',
    title: 'Reserve packing cards: spot checks today',
    body: 'The safety officer checks packing cards and activation devices at boarding point B. Have them ready at the 15-minute call.',
  },
  {
    owner: 'event',
    ageMinutes: 95,
    title: 'Buses to the delegations dinner',
    body: 'Buses leave from the athletes’ village 30 minutes before the dinner. Dress: service uniform.',
  },
  {
    owner: 'parachuting',
    ageMinutes: 21,
    priority: true,
    title: 'Landing area moved to the north field',
    body: 'The wind has turned. Fly a left-hand pattern and do not cross the runway below 300 m.',
  },
  {
    owner: 'orienteering',
    ageMinutes: 140,
    title: 'The old town is out of bounds until the sprint',
    body: 'Athletes and coaches may not enter the area between the river and the cathedral.',
  },
  {
    owner: 'shooting',
    ageMinutes: 240,
    title: 'Equipment control moves to range 2',
    body: 'Bring your weapon card.',
  },
  {
    owner: 'adriatic',
    ageMinutes: 50,
    title: 'Hand in your video within 15 minutes of landing',
    body: 'The dubbing station is next to the manifest desk.',
  },
  {
    owner: 'gulf',
    ageMinutes: 4000,
    title: 'Entries close in one week',
    body: 'Send final team lists to entries@example.org.',
  },
];

const CONVERSATIONS = [
  {
    question: 'One of our jumpers twisted an ankle on landing. Can the doctor see him before our next call?',
    reply: 'Yes. The doctor is waiting at the medical tent, next to hangar 2.',
  },
  {
    question: 'Can we borrow a packing mat? Ours is still with the lost luggage.',
    reply: 'There is one for you at the manifest desk.',
  },
  { question: 'Our coach arrives at 16:00. Where does she collect her accreditation?' },
  { question: 'We would like to see the video of our round 5 landing. Who do we ask?' },
];

async function publishNotices({ context, organiser, event, competitions }: DemoMeet): Promise<Notice[]> {
  const notices: Notice[] = [];
  for (const { owner, ageMinutes, ...fields } of NOTICES) {
    const ownerPath = owner === 'event' ? `/events/${event.id}` : `/competitions/${competitions[owner].id}`;
    const notice = await organiser.post<Notice>(`${ownerPath}/notices`, {
      priority: false,
      audience: 'all',
      ...fields,
    });
    const publishedAt = new Date(Date.now() - ageMinutes * MINUTE_MS);
    await context.database.query('UPDATE notices SET published_at = $2 WHERE id = $1', [
      notice.id,
      publishedAt,
    ]);
    notices.push(notice);
  }
  return notices;
}

/** Redeems the personal codes of a few delegations, and leaves the others for the developer to try. */
async function createParticipants({ context, organiser, competitions }: DemoMeet): Promise<ApiClient[]> {
  const competitionId = competitions.parachuting.id;
  const codes = await context.database.query<{ code: string }>(
    `SELECT code FROM invitation_codes JOIN athletes ON athletes.id = athlete_id JOIN entries USING (athlete_id)
     WHERE entries.competition_id = $1 AND delegation IN ('Austria', 'Brazil', 'France', 'Italy')
     ORDER BY right(bib, 1), delegation LIMIT 30`,
    [competitionId],
  );
  const follower = new ApiClient(organiser.serverUrl);
  const participants: ApiClient[] = [];
  for (const { code } of codes) {
    const input = { code, deviceId: randomUUID() };
    const { token } = await follower.post<{ token: string }>(`/competitions/${competitionId}/access`, input);
    participants.push(new ApiClient(organiser.serverUrl, { accessTokens: [token] }));
  }
  return participants;
}

export async function seedMessaging(meet: DemoMeet): Promise<void> {
  const { organiser, competitions } = meet;
  const path = `/competitions/${competitions.parachuting.id}`;
  const notices = await publishNotices(meet);
  const participants = await createParticipants(meet);
  for (const { id } of notices.filter(({ priority }) => priority)) {
    await Promise.all(participants.map((participant) => participant.post(`${path}/notices/${id}/read`)));
  }

  const channel = await organiser.post<Channel>(`${path}/channels`, { name: 'Meet director' });
  await organiser.post(`${path}/channels`, { name: 'Transport and meals' });
  const messagesPath = `${path}/channels/${channel.id}/messages`;
  for (const [index, { question, reply }] of CONVERSATIONS.entries()) {
    const message = await participants[index]?.post<Message>(messagesPath, { text: question });
    if (message && reply)
      await organiser.post(messagesPath, { text: reply, participantId: message.participantId });
  }
}
