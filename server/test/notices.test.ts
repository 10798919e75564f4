import { describe, expect, test } from 'vitest';
import { createCompetition, createEvent, createParticipant, createStaff } from '../../test/factories';
import { insertNotices, NOTICE_INPUT, publishNotice } from '../../test/messagingFactories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

async function listTitles(client, path) {
  return (await client.get(`${path}/notices`)).map(({ title }) => title);
}

describe('publishing', () => {
  test('lists pinned notices first, then the newest', async () => {
    const { organiser, path } = await createCompetition(server);
    await publishNotice(organiser, path, { title: 'Priority', priority: true });
    await publishNotice(organiser, path, { title: 'Older' });
    await publishNotice(organiser, path, { title: 'Newer' });
    expect(await listTitles(server.follower, path)).toEqual(['Priority', 'Newer', 'Older']);
  });

  test('gives concurrent notices consecutive numbers', async () => {
    const { organiser, path } = await createCompetition(server);
    const notices = await Promise.all([1, 2, 3, 4].map(() => publishNotice(organiser, path)));
    expect(notices.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4]);
  });

  test('returns the first notice for a repeated clientId', async () => {
    const { organiser, path } = await createCompetition(server);
    const notice = await publishNotice(organiser, path, { clientId: 'form-1' });
    expect(await publishNotice(organiser, path, { clientId: 'form-1' })).toEqual(notice);
  });

  test.each([
    ['a blank title', { title: '  ' }],
    ['a body of 5,001 characters', { body: 'a'.repeat(5001) }],
    ['an unknown audience', { audience: 'judges' }],
  ])('refuses %s', async (_name, fields) => {
    const { organiser, path } = await createCompetition(server);
    expect((await organiser.send('POST', `${path}/notices`, { ...NOTICE_INPUT, ...fields })).status).toBe(
      400,
    );
  });

  test('shows a notice of the whole event in each sport', async () => {
    const { organiser, path, sports } = await createEvent(server, [{}, {}]);
    await listTitles(server.follower, sports[0].path);
    await publishNotice(organiser, path, { title: 'Dinner' });
    for (const sport of sports) expect(await listTitles(server.follower, sport.path)).toEqual(['Dinner']);
  });

  test('refuses a notice of the whole event from the organiser of one sport', async () => {
    const { path, sports } = await createEvent(server, [{}, {}]);
    const sportOrganiser = await createStaff(server, sports[0].competition.id, 'organiser');
    expect((await sportOrganiser.send('POST', `${path}/notices`, NOTICE_INPUT)).status).toBe(403);
  });
});

describe('changing', () => {
  test('an amendment raises the version and is marked', async () => {
    const { organiser, path } = await createCompetition(server);
    const { id } = await publishNotice(organiser, path);
    await organiser.patch(`${path}/notices/${id}`, { body: 'Hangar 3' });
    expect(await server.follower.get(`${path}/notices`)).toMatchObject([
      { body: 'Hangar 3', version: 2, amendedAt: expect.any(String) },
    ]);
  });

  test('an amendment of an outdated version is a conflict', async () => {
    const { organiser, path } = await createCompetition(server);
    const { id } = await publishNotice(organiser, path);
    await organiser.patch(`${path}/notices/${id}`, { body: 'Hangar 3', version: 1 });
    const response = await organiser.send('PATCH', `${path}/notices/${id}`, { body: 'Hangar 4', version: 1 });
    expect(response.status).toBe(409);
  });

  test('unpinning keeps the priority and the version', async () => {
    const { organiser, path } = await createCompetition(server);
    const notice = await publishNotice(organiser, path, { priority: true });
    await organiser.patch(`${path}/notices/${notice.id}`, { pinned: false });
    expect(await server.follower.get(`${path}/notices`)).toEqual([{ ...notice, pinned: false }]);
  });

  test('a withdrawn notice leaves the list and its number is not reused', async () => {
    const { organiser, path } = await createCompetition(server);
    const { id } = await publishNotice(organiser, path);
    await organiser.delete(`${path}/notices/${id}`);
    await publishNotice(organiser, path);
    expect(await server.follower.get(`${path}/notices`)).toMatchObject([{ number: 2 }]);
  });

  test('a notice of the whole event cannot be withdrawn through one sport', async () => {
    const { organiser, path, sports } = await createEvent(server, [{}, {}]);
    const { id } = await publishNotice(organiser, path);
    expect((await organiser.send('DELETE', `${sports[0].path}/notices/${id}`)).status).toBe(404);
  });
});

describe('visibility', () => {
  test('a participants-only notice is listed for a participant and not for a follower', async () => {
    const { competition, organiser, path } = await createCompetition(server);
    const { participant } = await createParticipant(server, competition.id, organiser);
    await publishNotice(organiser, path, { title: 'Gate code', audience: 'participants' });
    expect(await listTitles(participant, path)).toEqual(['Gate code']);
    expect(await listTitles(server.follower, path)).toEqual([]);
  });

  test('a follower’s feed holds neither participants-only nor reserved notices', async () => {
    const { organiser, path, sports } = await createEvent(server, [{}, { reservedSections: ['notices'] }]);
    await publishNotice(organiser, sports[0].path, { title: 'Public' });
    await publishNotice(organiser, sports[0].path, { audience: 'participants' });
    await publishNotice(organiser, path, { audience: 'participants' });
    await publishNotice(organiser, sports[1].path);
    const sportIds = sports.map(({ competition }) => competition.id);
    const feed = await server.follower.get(`${path}/feed?sports=${sportIds}`);
    expect(feed.notices).toMatchObject([{ title: 'Public' }]);
  });

  test('a notice of the whole event is not in a follower’s feed when every sport reserves Notices', async () => {
    const { organiser, path, sports } = await createEvent(server, [{ reservedSections: ['notices'] }]);
    await publishNotice(organiser, path);
    const feed = await server.follower.get(`${path}/feed?sports=${sports[0].competition.id}`);
    expect(feed.notices).toEqual([]);
  });
});

test('of 600 notices of 5,000 characters, the recent list holds the pinned and newest within 1.5 MB', async () => {
  const { competition, path } = await createCompetition(server);
  await insertNotices(server, competition.id, { noticeCount: 600, pinnedCount: 60, body: '伞'.repeat(5000) });
  const notices = await server.follower.get(`${path}/notices?recent=true`);
  expect(notices.map(({ number }) => number)).toEqual(expect.arrayContaining([1, 60, 571, 600]));
  expect(Buffer.byteLength(JSON.stringify(notices))).toBeLessThan(1_500_000);
});
