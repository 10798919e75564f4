import { describe, expect, test } from 'vitest';
import { createCompetition, createParticipant, createStaff, redeemCode } from '../../test/factories';
import { createChannelFixture } from '../../test/messagingFactories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

async function listTexts(client, messagesPath) {
  return (await client.get(messagesPath)).map(({ text }) => text);
}

describe('channels', () => {
  test('a new competition starts with one', async () => {
    const { path } = await createCompetition(server);
    expect(await server.follower.get(`${path}/channels`)).toMatchObject([{ name: 'General' }]);
  });

  test('a name that differs only in case is refused', async () => {
    const { organiser, path } = await createCompetition(server);
    const response = await organiser.send('POST', `${path}/channels`, { name: 'GENERAL' });
    expect(response.body.error.code).toBe('channel_name_taken');
  });

  test('a renamed channel is listed under its new name', async () => {
    const { organiser, path, channelPath } = await createChannelFixture(server);
    await organiser.patch(channelPath, { name: 'Medical' });
    expect(await server.follower.get(`${path}/channels`)).toMatchObject([{ name: 'Medical' }]);
  });

  test('deleting a channel removes its threads from the inbox', async () => {
    const { organiser, participant, path, channelPath, messagesPath } = await createChannelFixture(server);
    await participant.post(messagesPath, { text: 'Hello' });
    expect(await organiser.get(`${path}/inbox`)).toHaveLength(1);
    await organiser.delete(channelPath);
    expect(await organiser.get(`${path}/inbox`)).toEqual([]);
  });
});

describe('sending', () => {
  test('the message event is acknowledged with the stored id', async () => {
    const { participant, channelId, messagesPath } = await createChannelFixture(server);
    const { socket } = await server.connectSocket(participant);
    const { id } = await socket.emitWithAck('message', { channelId, text: 'Hello', clientId: 'a' });
    expect(await participant.get(messagesPath)).toMatchObject([
      { id, text: 'Hello', senderRole: 'participant' },
    ]);
  });

  test('one clientId sent over the socket and HTTP at once is stored once', async () => {
    const { participant, channelId, messagesPath } = await createChannelFixture(server);
    const { socket } = await server.connectSocket(participant);
    const message = { channelId, text: 'Hello', clientId: 'a' };
    const [first, second] = await Promise.all([
      socket.emitWithAck('message', message),
      participant.post(messagesPath, message),
    ]);
    expect(first.id).toBe(second.id);
    expect(await listTexts(participant, messagesPath)).toEqual(['Hello']);
  });

  test.each([
    ['blank text', ' \n '],
    ['1,001 characters', 'a'.repeat(1001)],
  ])('refuses %s', async (_name, text) => {
    const { participant, messagesPath } = await createChannelFixture(server);
    expect((await participant.send('POST', messagesPath, { text })).status).toBe(400);
  });

  test('a follower’s message event is refused', async () => {
    const { channelId } = await createChannelFixture(server);
    const { socket } = await server.connectSocket();
    expect(await socket.emitWithAck('message', { channelId, text: 'Hello' })).toMatchObject({
      error: { code: 'reserved' },
    });
  });

  test('a participant cannot send as an organiser', async () => {
    const { participant, messagesPath } = await createChannelFixture(server);
    expect(
      (await participant.send('POST', messagesPath, { text: 'Hi', senderRole: 'organiser' })).status,
    ).toBe(403);
  });

  test('the 31st message in a minute is refused', async () => {
    const { participant, messagesPath } = await createChannelFixture(server);
    for (let index = 0; index < 30; index += 1) await participant.post(messagesPath, { text: 'Hello' });
    expect((await participant.send('POST', messagesPath, { text: 'Hello' })).status).toBe(429);
  });

  test('works over HTTP after the competition has ended', async () => {
    const { organiser, participant, path, messagesPath } = await createChannelFixture(server);
    await organiser.post(`${path}/close`);
    await participant.post(messagesPath, { text: 'I left my helmet' });
    expect(await listTexts(participant, messagesPath)).toEqual(['I left my helmet']);
  });

  test('the log holds no text of a stored or an unstorable message', async () => {
    const { participant, messagesPath } = await createChannelFixture(server);
    await participant.post(messagesPath, { text: 'fractured wrist' });
    await participant.send('POST', messagesPath, { text: 'fractured\u0000wrist' });
    expect(server.logLines.join()).not.toContain('fractured');
  });
});

describe('threads', () => {
  test('an organiser’s reply joins the participant’s thread', async () => {
    const { organiser, participant, participantId, messagesPath } = await createChannelFixture(server);
    await participant.post(messagesPath, { text: 'Question' });
    await organiser.post(messagesPath, { text: 'Answer', participantId });
    expect(await listTexts(participant, messagesPath)).toEqual(['Answer', 'Question']);
  });

  test('an organiser’s message without participantId reaches all participants', async () => {
    const { organiser, participant, messagesPath } = await createChannelFixture(server);
    await organiser.post(messagesPath, { text: 'The desk closes at 18:00' });
    expect(await listTexts(participant, messagesPath)).toEqual(['The desk closes at 18:00']);
  });

  test('a long thread pages without gaps or repeats', async () => {
    const { organiser, participant, messagesPath } = await createChannelFixture(server);
    const texts = Array.from({ length: 55 }, (_, index) => `Message ${index}`);
    for (const text of texts) await organiser.post(messagesPath, { text });
    const firstPage = await participant.get(messagesPath);
    const secondPage = await participant.get(`${messagesPath}?before=${firstPage.at(-1).id}`);
    expect(firstPage).toHaveLength(50);
    expect([...firstPage, ...secondPage].map(({ text }) => text)).toEqual(texts.toReversed());
  });

  test('the inbox lists unanswered threads first', async () => {
    const { competition, organiser, participant, path, messagesPath } = await createChannelFixture(server);
    const other = await createParticipant(server, competition.id, organiser);
    await participant.post(messagesPath, { text: 'Waiting' });
    await other.participant.post(messagesPath, { text: 'Question' });
    await organiser.post(messagesPath, { text: 'Answer', participantId: other.participantId });
    expect(await organiser.get(`${path}/inbox`)).toMatchObject([
      { preview: 'Waiting' },
      { preview: 'Answer' },
    ]);
  });
});

describe('thread privacy between participants with the same shared code', () => {
  async function createPrivateThread() {
    const fixture = await createChannelFixture(server);
    await fixture.participant.post(fixture.messagesPath, { text: 'Private' });
    return { ...fixture, other: await redeemCode(server, fixture.competition.id, fixture.code) };
  }

  test('one cannot read the other’s thread', async () => {
    const { other, participantId, messagesPath } = await createPrivateThread();
    expect(
      (await other.participant.send('GET', `${messagesPath}?participantId=${participantId}`)).status,
    ).toBe(403);
  });

  test('one’s own lists hold nothing of the other’s thread', async () => {
    const { other, participant, path, messagesPath } = await createPrivateThread();
    expect(await participant.get(`${path}/threads`)).toHaveLength(1);
    expect(await other.participant.get(`${path}/threads`)).toEqual([]);
    expect(await other.participant.get(messagesPath)).toEqual([]);
  });

  test('one cannot write to the other’s thread', async () => {
    const { other, participantId, messagesPath } = await createPrivateThread();
    expect((await other.participant.send('POST', messagesPath, { text: 'Hi', participantId })).status).toBe(
      403,
    );
  });

  test('one cannot subscribe to the other’s thread', async () => {
    const { competition, other, participantId } = await createPrivateThread();
    const { subscribe } = await server.connectSocket(other.participant);
    expect(await subscribe(`thread:${competition.id}:${participantId}`)).toMatchObject({ ok: false });
  });

  test('a volunteer cannot read either', async () => {
    const { competition, participantId, messagesPath } = await createPrivateThread();
    const volunteer = await createStaff(server, competition.id, 'volunteer');
    expect((await volunteer.send('GET', `${messagesPath}?participantId=${participantId}`)).status).toBe(403);
  });
});
