import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { redeemCode } from '../../test/factories';
import { createChannelFixture, publishNotice } from '../../test/messagingFactories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

/** Returns a function that lists the alerts received so far. */
async function subscribeToAlerts(competitionId, client?, participantId?) {
  const { subscribe, listEvents } = await server.connectSocket(client);
  await subscribe(`alerts:${competitionId}`);
  if (participantId) await subscribe(`thread:${competitionId}:${participantId}`);
  return async () => {
    // The acknowledgement arrives after every event that was sent to this socket before it.
    await subscribe(`alerts:${competitionId}`);
    return listEvents('alert');
  };
}

async function replayAlerts(client, competitionId, since) {
  const { socket, listEvents } = await server.connectSocket(client);
  await socket.emitWithAck('replay-alerts', { competitionId, since });
  return listEvents('alert');
}

const HIDDEN_NOTICE_CASES = [
  ['a participants-only notice', [], 'participants'],
  ['a notice in a reserved section', ['notices'], 'all'],
];

test('a public notice alerts a follower', async () => {
  const { competition, organiser, path } = await createChannelFixture(server);
  const listAlerts = await subscribeToAlerts(competition.id);
  await publishNotice(organiser, path, { title: 'Lunch' });
  await expect.poll(listAlerts).toMatchObject([{ kind: 'notice', title: 'Lunch' }]);
});

test.each(HIDDEN_NOTICE_CASES)(
  '%s alerts a participant and no follower',
  async (_name, reservedSections, audience) => {
    const { competition, organiser, participant, path } = await createChannelFixture(server);
    const listFollowerAlerts = await subscribeToAlerts(competition.id);
    const listParticipantAlerts = await subscribeToAlerts(competition.id, participant);
    await organiser.patch(path, { reservedSections });
    await publishNotice(organiser, path, { audience });
    await expect.poll(listParticipantAlerts).toHaveLength(1);
    expect(await listFollowerAlerts()).toEqual([]);
  },
);

test.each(HIDDEN_NOTICE_CASES)(
  '%s is replayed to a participant and no follower',
  async (_name, reservedSections, audience) => {
    const { competition, organiser, participant, path } = await createChannelFixture(server);
    await organiser.patch(path, { reservedSections });
    const { publishedAt } = await publishNotice(organiser, path, { audience });
    expect(await replayAlerts(participant, competition.id, publishedAt)).toHaveLength(1);
    expect(await replayAlerts(server.follower, competition.id, publishedAt)).toEqual([]);
  },
);

test('a replay omits alerts from before since', async () => {
  const { competition, organiser, path } = await createChannelFixture(server);
  await publishNotice(organiser, path, { title: 'Old' });
  server.clock.advanceTime(1000);
  const { publishedAt } = await publishNotice(organiser, path, { title: 'Missed' });
  expect(await replayAlerts(server.follower, competition.id, publishedAt)).toMatchObject([
    { title: 'Missed' },
  ]);
});

test('a reply alerts only the thread’s participant, without its text', async () => {
  const { competition, organiser, participant, participantId, code, messagesPath } =
    await createChannelFixture(server);
  const other = await redeemCode(server, competition.id, code);
  const listOwnerAlerts = await subscribeToAlerts(competition.id, participant, participantId);
  const listOtherAlerts = await subscribeToAlerts(competition.id, other.participant, other.participantId);
  await participant.post(messagesPath, { text: 'Question' });
  await organiser.post(messagesPath, { text: 'See the doctor', participantId });
  await expect.poll(listOwnerAlerts).toMatchObject([{ kind: 'message', senderRole: 'organiser' }]);
  expect(JSON.stringify(await listOwnerAlerts())).not.toContain('doctor');
  expect(await listOtherAlerts()).toEqual([]);
});

test('a replayed alert equals the live one', async () => {
  const { competition, organiser, participant, messagesPath } = await createChannelFixture(server);
  const listAlerts = await subscribeToAlerts(competition.id, organiser);
  const { sentAt } = await participant.post(messagesPath, { text: 'Question' });
  await expect.poll(listAlerts).toHaveLength(1);
  expect(await replayAlerts(organiser, competition.id, sentAt)).toEqual(await listAlerts());
});

test('registering a device again replaces its record', async () => {
  const deviceId = randomUUID();
  await server.follower.post('/devices', { deviceId, locale: 'en' });
  await server.follower.post('/devices', { deviceId, locale: 'ar', pushToken: 'token' });
  const rows = await server.database.query('SELECT locale, push_token FROM devices WHERE device_id = $1', [
    deviceId,
  ]);
  expect(rows).toEqual([{ locale: 'ar', push_token: 'token' }]);
});
