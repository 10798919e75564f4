import type { CompetitionInput } from '@loadcall/shared/models/competition';
import { createActivity } from './activityFactories';
import { createEvent, createStaff, redeemCode } from './factories';
import { inviteAthlete } from './invitations';
import { uploadDocument, uploadPhoto } from './mediaFactories';
import { publishNotice } from './messagingFactories';
import type { TestServer } from './testServer';

/** Occurs in every text below the competition's own record, so that a test can detect a leak. */
export const CONTENT_MARKER = 'Classified';

/** An event with one sport that holds one record of every kind. `ids` has a value for each route parameter. */
export async function createFullMeet(server: TestServer, fields: Partial<CompetitionInput> = {}) {
  const { event, organiser, sports } = await createEvent(server, [fields]);
  const sport = sports[0]!;
  const { competition, path } = sport;
  const text = CONTENT_MARKER;
  const now = server.clock.now().toISOString();

  const { athleteId, codeId, code } = await inviteAthlete([sport], { name: text, delegation: 'Spain' });
  const { participant, participantId } = await redeemCode(server, competition.id, code);
  const volunteer = await createStaff(server, competition.id, 'volunteer');
  const team = await organiser.post(`${path}/teams`, { name: `${text} team`, athleteIds: [athleteId] });
  const discipline = await organiser.post(`${path}/disciplines`, {
    name: text,
    preset: 'accuracy',
    rounds: 1,
  });
  const disciplinePath = `${path}/disciplines/${discipline.id}`;
  await organiser.post(
    `${disciplinePath}/scores/import`,
    new Blob([`entrant,r1\n${text},3`], { type: 'text/csv' }),
  );
  await organiser.put(`${disciplinePath}/state`, { state: 'official' });
  const load = await organiser.post(`${path}/loads`, {
    aircraft: text,
    callTime: now,
    slots: [{ athleteId, position: 1 }],
  });
  const [aircraft] = await organiser.get(`${path}/aircraft`);
  const activity = await createActivity(sport, { title: text, startsAt: now });
  const notice = await publishNotice(organiser, path, { title: text, priority: true });
  await participant.post(`${path}/notices/${notice.id}/read`);
  const channel = await organiser.post(`${path}/channels`, { name: text });
  await participant.post(`${path}/channels/${channel.id}/messages`, { text, clientId: 'first' });
  const document = await uploadDocument(organiser, path, { title: text });
  const photo = await uploadPhoto(organiser, path, { caption: text });
  const reading = await organiser.post(`${path}/weather/readings`, { windMs: 4, windFromDeg: 90 });

  const ids = {
    accountId: (await volunteer.get('/viewer')).account.id,
    activityId: activity.id,
    aircraftId: aircraft.id,
    athleteId,
    channelId: channel.id,
    codeId,
    competitionId: competition.id,
    decisionId: discipline.id,
    delegation: 'Spain',
    disciplineId: discipline.id,
    documentId: document.id,
    entrantId: athleteId,
    eventId: event.id,
    fileId: document.url.split('/').at(-1),
    loadId: load.id,
    noticeId: notice.id,
    participantId,
    photoId: photo.id,
    readingId: reading.id,
    teamId: team.id,
  };
  const fillPath = (routePath: string) => routePath.replace(/:(\w+)/g, (_match, name) => ids[name]);
  return { organiser, volunteer, participant, code, path, ids, fillPath };
}
