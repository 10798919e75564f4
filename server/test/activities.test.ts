import { describe, expect, test } from 'vitest';
import { buildActivityInput, createActivity } from '../../test/activityFactories';
import { createCompetition, createEvent, createStaff } from '../../test/factories';
import { MAX_ACTIVITY_COUNT } from '../src/managers/schedule/activityEditing';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

async function createScheduledCompetition() {
  const meet = await createCompetition(server);
  const activity = await createActivity(meet, { startsAt: '2027-05-14T08:00:00+02:00' });
  return { ...meet, activity, activityPath: `${meet.path}/activities/${activity.id}` };
}

describe('adding', () => {
  test('the schedule lists activities in order of start', async () => {
    const meet = await createCompetition(server);
    const late = await createActivity(meet, { startsAt: '2027-05-14T08:00:00Z' });
    const early = await createActivity(meet, { startsAt: '2027-05-14T09:00:00+02:00' });
    expect(await server.follower.get(`${meet.path}/activities`)).toEqual([early, late]);
  });

  test.each([
    ['an end equal to the start', { endsAt: '2027-05-14T09:00:00+02:00' }, 'end_before_start'],
    ['a blank title', { title: '  ' }, 'invalid_input'],
    ['an unknown type', { type: 'party' }, 'invalid_input'],
    ['a time without an offset', { endsAt: '2027-05-14T12:00:00' }, 'invalid_input'],
  ])('%s is rejected', async (_description, fields, expectedCode) => {
    const { organiser, path } = await createCompetition(server);
    const response = await organiser.send('POST', `${path}/activities`, buildActivityInput(fields));
    expect(response).toMatchObject({ status: 400, body: { error: { code: expectedCode } } });
  });

  test('concurrent requests with one clientId create one activity', async () => {
    const meet = await createCompetition(server);
    await Promise.all([1, 2, 3].map(() => createActivity(meet, { clientId: 'form-1' })));
    expect(await server.follower.get(`${meet.path}/activities`)).toHaveLength(1);
  });

  test('a full schedule refuses another activity', async () => {
    const { competition, organiser, path } = await createCompetition(server);
    await server.database.query(
      `INSERT INTO activities (competition_id, type, title, location, starts_at, ends_at, provisional)
       SELECT $1, 'other', 'Filler', '', now(), now() + interval '1 hour', false FROM generate_series(1, $2)`,
      [competition.id, MAX_ACTIVITY_COUNT],
    );
    const response = await organiser.send('POST', `${path}/activities`, buildActivityInput());
    expect(response.body.error.code).toBe('too_many_activities');
  });
});

describe('editing', () => {
  test('an activity that is moved twice keeps its first start', async () => {
    const { organiser, activity, activityPath } = await createScheduledCompetition();
    await organiser.patch(activityPath, { startsAt: '2027-05-14T08:15:00+02:00' });
    const moved = await organiser.patch(activityPath, { startsAt: '2027-05-13T08:30:00+02:00' });
    expect(moved.originalStartsAt).toBe(activity.startsAt);
  });

  test('an activity that is moved back is no longer marked as moved', async () => {
    const { organiser, activity, activityPath } = await createScheduledCompetition();
    await organiser.patch(activityPath, { startsAt: '2027-05-14T08:15:00+02:00' });
    const restored = await organiser.patch(activityPath, { startsAt: activity.startsAt });
    expect(restored.originalStartsAt).toBeNull();
  });

  test('a cancelled activity stays in the schedule with its other fields', async () => {
    const { organiser, path, activity, activityPath } = await createScheduledCompetition();
    await organiser.patch(activityPath, { cancelled: true });
    expect(await server.follower.get(`${path}/activities`)).toEqual([
      { ...activity, cancelled: true, version: 2 },
    ]);
  });

  test('an edit of an old version is a conflict', async () => {
    const { organiser, activityPath } = await createScheduledCompetition();
    await organiser.patch(activityPath, { version: 1, title: 'First' });
    expect((await organiser.send('PATCH', activityPath, { version: 1, title: 'Second' })).status).toBe(409);
  });

  test('a start after the stored end is rejected', async () => {
    const { organiser, activityPath } = await createScheduledCompetition();
    const response = await organiser.send('PATCH', activityPath, { startsAt: '2027-05-15T08:00:00Z' });
    expect(response.body.error.code).toBe('end_before_start');
  });

  test("an organiser cannot reach another competition's activity", async () => {
    const { activity } = await createScheduledCompetition();
    const { organiser, path } = await createCompetition(server);
    expect((await organiser.send('DELETE', `${path}/activities/${activity.id}`)).status).toBe(404);
  });

  test('a deleted activity leaves the schedule', async () => {
    const { organiser, path, activityPath } = await createScheduledCompetition();
    await organiser.delete(activityPath);
    expect(await server.follower.get(`${path}/activities`)).toEqual([]);
  });
});

describe('delaying', () => {
  test('the rest of the day moves and the next day stays', async () => {
    const meet = await createScheduledCompetition();
    await createActivity(meet, { startsAt: '2027-05-14T15:00:00Z' });
    await createActivity(meet, { startsAt: '2027-05-14T22:30:00Z' });
    await meet.organiser.post(`${meet.activityPath}/delay`, { version: 1, minutes: 45 });
    expect(await server.follower.get(`${meet.path}/activities`)).toMatchObject([
      { startsAt: '2027-05-14T06:45:00.000Z', endsAt: '2027-05-14T07:45:00.000Z' },
      { startsAt: '2027-05-14T15:45:00.000Z', originalStartsAt: '2027-05-14T15:00:00.000Z' },
      { startsAt: '2027-05-14T22:30:00.000Z', originalStartsAt: null },
    ]);
  });

  test('a repeated request delays once', async () => {
    const { organiser, activityPath } = await createScheduledCompetition();
    const responses = await Promise.all(
      [1, 2].map(() => organiser.send('POST', `${activityPath}/delay`, { version: 1, minutes: 30 })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('event-wide activities', () => {
  test('one appears in the schedule of each sport', async () => {
    const games = await createEvent(server, [{}, {}]);
    const dinner = await createActivity(games);
    const schedules = await Promise.all(
      games.sports.map(({ path }) => server.follower.get(`${path}/activities`)),
    );
    expect(schedules).toEqual([[dinner], [dinner]]);
  });

  test("subscribers of a sport's schedule are told of one", async () => {
    const games = await createEvent(server, [{}]);
    const topic = `schedule:${games.sports[0].competition.id}`;
    const { subscribe, listEvents } = await server.connectSocket();
    await subscribe(topic);
    await createActivity(games);
    await expect.poll(() => listEvents('changed')).toEqual([{ topic }]);
  });

  test('an organiser of only one sport cannot add one', async () => {
    const games = await createEvent(server, [{}, {}]);
    const organiser = await createStaff(server, games.sports[0].competition.id, 'organiser');
    expect((await organiser.send('POST', `${games.path}/activities`, buildActivityInput())).status).toBe(403);
  });

  test("one cannot be changed through a sport's route", async () => {
    const games = await createEvent(server, [{}]);
    const { id } = await createActivity(games);
    const response = await games.organiser.send('PATCH', `${games.sports[0].path}/activities/${id}`, {
      cancelled: true,
    });
    expect(response.status).toBe(404);
  });
});

describe('calendar file', () => {
  async function getCalendarLines(path: string) {
    return String(await server.follower.get(`${path}/calendar`)).split('\r\n');
  }

  test('the activities are inside the calendar', async () => {
    const { path } = await createScheduledCompetition();
    const boundaryLines = (await getCalendarLines(path)).filter((line) => /^(BEGIN|END):/.test(line));
    expect(boundaryLines).toEqual(['BEGIN:VCALENDAR', 'BEGIN:VEVENT', 'END:VEVENT', 'END:VCALENDAR']);
  });

  test('a second export shows a change made after the first', async () => {
    const { organiser, path, activityPath } = await createScheduledCompetition();
    await getCalendarLines(path);
    await organiser.patch(activityPath, { title: 'Prize giving' });
    expect(await getCalendarLines(path)).toContain('SUMMARY:Prize giving');
  });

  test('a cancelled activity keeps its id and has a higher sequence number', async () => {
    const { organiser, path, activity, activityPath } = await createScheduledCompetition();
    await organiser.patch(activityPath, { cancelled: true });
    expect(await getCalendarLines(path)).toEqual(
      expect.arrayContaining([
        `UID:${activity.id}`,
        'SEQUENCE:2',
        'DTSTART:20270514T060000Z',
        'STATUS:CANCELLED',
      ]),
    );
  });

  test.each(['\n', '\r', '\r\n'])('the line break %j in a title adds no property', async (lineBreak) => {
    const meet = await createCompetition(server, { name: `Open${lineBreak}STATUS:CANCELLED` });
    await createActivity(meet, { title: `Lunch${lineBreak}STATUS:CANCELLED` });
    expect(String(await server.follower.get(`${meet.path}/calendar`))).not.toMatch(/^STATUS:CANCELLED/m);
  });
});
