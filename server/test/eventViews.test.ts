import { describe, expect, test } from 'vitest';
import { createActivity } from '../../test/activityFactories';
import { countQueries } from '../../test/countQueries';
import { createFilledEvent, createFinal } from '../../test/eventFactories';
import { createCompetition, createEvent, createParticipant, createStaff } from '../../test/factories';
import { publishNotice } from '../../test/messagingFactories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
const { follower } = server;

const FINAL_ROWS = [
  'Ana Ruiz,1,Spain,50',
  'Eva Novak,2,Slovenia,48',
  'Mia Rossi,3,Italy,40',
  'Lea Roux,4,France,10',
];

async function createGames() {
  const games = await createEvent(server, [{ name: 'Parachuting' }, { name: 'Shooting' }]);
  const [parachuting, shooting] = games.sports;
  const allSports = `sports=${parachuting.competition.id},${shooting.competition.id}`;
  return { ...games, parachuting, shooting, allSports };
}

async function unlockSport({ competition, organiser }) {
  return (await createParticipant(server, competition.id, organiser)).participant;
}

function listTitles(items: { title: string }[]) {
  return items.map(({ title }) => title);
}

function getTimestampIn(minuteCount: number) {
  return new Date(server.clock.now().getTime() + minuteCount * 60_000).toISOString();
}

describe('feed', () => {
  test('merges the activities of two sports by start, with an event-wide one once', async () => {
    const games = await createGames();
    await createActivity(games.parachuting, { title: 'Jump', startsAt: '2027-05-14T10:00:00Z' });
    await createActivity(games, { title: 'Parade', startsAt: '2027-05-14T09:00:00Z' });
    await createActivity(games.shooting, { title: 'Rifle', startsAt: '2027-05-14T08:00:00Z' });
    const { activities } = await follower.get(`${games.path}/feed?${games.allSports}`);
    expect(activities).toMatchObject([
      { title: 'Rifle', sportId: games.shooting.competition.id },
      { title: 'Parade', sportId: null },
      { title: 'Jump', sportId: games.parachuting.competition.id },
    ]);
  });

  test('merges notices newest first', async () => {
    const { organiser, path, parachuting, shooting, allSports } = await createGames();
    for (const [title, ownerPath] of Object.entries({
      First: parachuting.path,
      Second: path,
      Third: shooting.path,
    })) {
      await publishNotice(organiser, ownerPath, { title, priority: title === 'First' });
      server.clock.advanceTime(1000);
    }
    const { notices } = await follower.get(`${path}/feed?${allSports}`);
    expect(listTitles(notices)).toEqual(['Third', 'Second', 'First']);
  });

  test.each([
    ['an access token', unlockSport],
    ['a role', ({ competition }) => createStaff(server, competition.id, 'volunteer')],
  ])('%s joins its own sport only', async (_description, createClient) => {
    const games = await createGames();
    await createActivity(games.parachuting, { title: 'Jump' });
    await createActivity(games.shooting, { title: 'Rifle' });
    const { activities } = await (await createClient(games.shooting)).get(`${games.path}/feed`);
    expect(listTitles(activities)).toEqual(['Rifle']);
  });

  test('ignores a competition of another event in the filter', async () => {
    const { path } = await createGames();
    const other = await createCompetition(server);
    await createActivity(other);
    await publishNotice(other.organiser, other.path);
    expect(await follower.get(`${path}/feed?sports=${other.competition.id}`)).toEqual({
      activities: [],
      notices: [],
    });
  });

  test('rejects a filter that is not a list of ids', async () => {
    const { path } = await createGames();
    expect((await follower.send('GET', `${path}/feed?sports=shooting`)).status).toBe(400);
  });

  test("a follower does not get a participant's cached feed", async () => {
    const { organiser, path, shooting, allSports } = await createGames();
    await publishNotice(organiser, shooting.path, { audience: 'participants' });
    const participant = await unlockSport(shooting);
    expect((await participant.get(`${path}/feed?${allSports}`)).notices).toHaveLength(1);
    expect((await follower.get(`${path}/feed?${allSports}`)).notices).toEqual([]);
  });

  test('shows a cancellation that follows a read', async () => {
    const { organiser, path, shooting, allSports } = await createGames();
    const { id } = await createActivity(shooting);
    await follower.get(`${path}/feed?${allSports}`);
    await organiser.patch(`${shooting.path}/activities/${id}`, { cancelled: true });
    expect((await follower.get(`${path}/feed?${allSports}`)).activities).toMatchObject([{ cancelled: true }]);
  });

  test('the calendar file names the sport of each joined activity', async () => {
    const games = await createGames();
    await createActivity(games.parachuting, { title: 'Jump' });
    await createActivity(games.shooting, { title: 'Rifle' });
    const calendar = await follower.get(`${games.path}/calendar?sports=${games.shooting.competition.id}`);
    expect(String(calendar).match(/^SUMMARY:.*/gm)).toEqual(['SUMMARY:Shooting: Rifle']);
  });
});

describe('overview', () => {
  test("lists a sport's running and next activities", async () => {
    const { path, parachuting } = await createGames();
    await createActivity(parachuting, { title: 'Ended', startsAt: getTimestampIn(-90) });
    await createActivity(parachuting, { title: 'Running', startsAt: getTimestampIn(-10) });
    await createActivity(parachuting, { title: 'Next', startsAt: getTimestampIn(90) });
    const [overview] = await follower.get(`${path}/overview`);
    expect(listTitles(overview.activities)).toEqual(['Running', 'Next']);
  });

  test('shows a leader whose score follows a read', async () => {
    const { path, parachuting } = await createGames();
    await follower.get(`${path}/overview`);
    await createFinal(parachuting, FINAL_ROWS, 'provisional');
    const [overview] = await follower.get(`${path}/overview`);
    expect(overview.disciplines).toMatchObject([{ leaders: [{ name: 'Ana Ruiz' }] }]);
  });
});

describe('medals', () => {
  async function listMedalCounts(path: string) {
    const { rows } = await follower.get(`${path}/medals`);
    return rows
      .filter(({ total }) => total > 0)
      .map((row) => `${row.delegation} ${row.gold}-${row.silver}-${row.bronze}`);
  }

  test('the table adds up the sports', async () => {
    const { path, parachuting, shooting } = await createGames();
    await createFinal(parachuting, FINAL_ROWS);
    await createFinal(shooting, ['Luka Kos,11,Slovenia,9', 'Pablo Gil,12,Spain,5', 'Ugo Neri,13,Italy,7']);
    expect(await listMedalCounts(path)).toEqual(['Slovenia 1-1-0', 'Spain 1-0-1', 'Italy 0-1-1']);
  });

  test('a shared first place gives two golds and no silver', async () => {
    const { path, shooting } = await createGames();
    await createFinal(shooting, ['Luka Kos,1,Slovenia,9', 'Pablo Gil,2,Spain,9', 'Ugo Neri,3,Italy,7']);
    expect(await listMedalCounts(path)).toEqual(['Slovenia 1-0-0', 'Spain 1-0-0', 'Italy 0-0-1']);
  });

  test('medals appear when a result becomes official', async () => {
    const { organiser, path, shooting } = await createGames();
    const disciplinePath = await createFinal(shooting, FINAL_ROWS, 'provisional');
    expect(await listMedalCounts(path)).toEqual([]);
    await organiser.put(`${disciplinePath}/state`, { state: 'official' });
    expect(await listMedalCounts(path)).toHaveLength(3);
  });

  test('medals disappear when a result is reopened', async () => {
    const { organiser, path, shooting } = await createGames();
    const disciplinePath = await createFinal(shooting, FINAL_ROWS);
    await listMedalCounts(path);
    await organiser.put(`${disciplinePath}/state`, { state: 'provisional', reason: 'Protest upheld' });
    expect(await listMedalCounts(path)).toEqual([]);
  });

  test("a delegation's page has its medals and its entrants in every sport", async () => {
    const { path, parachuting, shooting } = await createGames();
    await createFinal(parachuting, FINAL_ROWS);
    await createFinal(shooting, ['Luka Kos,11,Slovenia,9', 'Pablo Gil,12,SPAIN,5'], 'provisional');
    expect(await follower.get(`${path}/delegations/spain`)).toMatchObject({
      medals: [{ entrant: { name: 'Ana Ruiz', rank: 1 } }],
      entrants: [{ name: 'Ana Ruiz' }, { name: 'Pablo Gil', disciplines: [{ rank: 2 }] }],
    });
  });

  test('an entrant is ranked in the class that awards their medal', async () => {
    const { organiser, path, shooting } = await createGames();
    const discipline = { name: 'Final', preset: 'points', rounds: 1, hasCombinedMedals: false };
    const { id } = await organiser.post(`${shooting.path}/disciplines`, discipline);
    const sheet = 'name,delegation,class,r1\nLuka Kos,Slovenia,men,9\nAna Ruiz,Spain,women,5';
    await organiser.post(
      `${shooting.path}/disciplines/${id}/scores/import`,
      new Blob([sheet], { type: 'text/csv' }),
    );
    const { entrants } = await follower.get(`${path}/delegations/Spain`);
    expect(entrants).toMatchObject([{ disciplines: [{ className: 'women', rank: 1 }] }]);
  });

  test('an unknown delegation is not found', async () => {
    const { path } = await createGames();
    expect((await follower.send('GET', `${path}/delegations/Atlantis`)).status).toBe(404);
  });
});

describe('what followers may not see', () => {
  const SCHEDULE_VIEWS = ['feed', 'calendar', 'programme', 'overview'];
  const RESULT_VIEWS = ['overview', 'medals', 'delegations/Spain'];

  /** The names of the views whose response to `client` contains `text`. */
  async function listViewsContaining(client, { path, allSports }, text: string) {
    const viewNames = [...new Set([...SCHEDULE_VIEWS, ...RESULT_VIEWS])];
    const responses = await Promise.all(
      viewNames.map((name) => client.send('GET', `${path}/${name}?${allSports}`)),
    );
    const bodies = responses.map(({ body }) => (Buffer.isBuffer(body) ? String(body) : JSON.stringify(body)));
    return viewNames.filter((_, index) => bodies[index].includes(text));
  }

  test.each([
    ['an activity of a reserved schedule', { reservedSections: ['schedule'] }, 'Convoy', SCHEDULE_VIEWS],
    ['an activity of an unlisted sport', { listed: false }, 'Convoy', SCHEDULE_VIEWS],
    ['a reserved notice', { reservedSections: ['notices'] }, 'Armoury', ['feed']],
    ['a notice of an unlisted sport', { listed: false }, 'Armoury', ['feed']],
    ['a reserved result', { reservedSections: ['results'] }, 'Spain', RESULT_VIEWS],
    ['a result of an unlisted sport', { listed: false }, 'Spain', RESULT_VIEWS],
    [
      'a name where Teams is reserved',
      { reservedSections: ['teams'] },
      'Ana Ruiz',
      ['overview', 'delegations/Spain'],
    ],
  ])('%s reaches participants only', async (_description, restriction, text, participantViews) => {
    const games = await createGames();
    const { organiser, shooting } = games;
    await createActivity(shooting, { title: 'Convoy', startsAt: getTimestampIn(60) });
    await publishNotice(organiser, shooting.path, { title: 'Armoury' });
    await createFinal(shooting, FINAL_ROWS);
    const participant = await unlockSport(shooting);
    await listViewsContaining(follower, games, text);
    await organiser.patch(shooting.path, restriction);

    expect(await listViewsContaining(participant, games, text)).toEqual(participantViews);
    expect(await listViewsContaining(follower, games, text)).toEqual([]);
  });

  test('an event-wide activity is hidden when every sport reserves its schedule', async () => {
    const games = await createEvent(server, [{ reservedSections: ['schedule'] }]);
    await createActivity(games, { title: 'Convoy' });
    expect(await listViewsContaining(follower, { ...games, allSports: '' }, 'Convoy')).toEqual([]);
  });
});

test('each view takes as many queries with 30 sports as with 3', { timeout: 120_000 }, async () => {
  async function countViewQueries(sportCount: number) {
    const { path, sports } = await createFilledEvent(server, sportCount);
    const sportIds = sports.map(({ competition }) => competition.id);
    const queryCounts = {};
    for (const view of ['feed', 'overview', 'programme', 'medals', 'delegations/Nation 1']) {
      server.context.cache.setAvailability(true); // Empties the cache.
      queryCounts[view] = await countQueries(() => follower.get(`${path}/${view}?sports=${sportIds}`));
    }
    return queryCounts;
  }
  const expectedCounts = await countViewQueries(3);
  expect(Object.values(expectedCounts)).not.toContain(0);
  expect(await countViewQueries(30)).toEqual(expectedCounts);
});
