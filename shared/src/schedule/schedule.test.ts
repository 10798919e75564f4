import { describe, expect, test } from 'vitest';
import type { Activity } from '../models/activity';
import { buildVenueZone } from '../time/buildVenueZone';
import { findClashes } from './clashes';
import { chooseDate, filterByDate, getDayProgress, listScheduleDates } from './days';
import { listDelayedActivities } from './delay';
import { repeatOnNextDay, suggestRange } from './drafts';
import { groupByHour } from './hourRows';
import { filterBySports } from './sportFilter';
import { findNowAndNext, listUpNext } from './upcoming';

function buildRange(start: string, end: string) {
  return { startsAt: new Date(start).toISOString(), endsAt: new Date(end).toISOString() };
}

const GAMES = buildRange('2027-05-12T00:00+02:00', '2027-05-18T00:00+02:00');
const MADRID = buildVenueZone('Europe/Madrid', GAMES);

/** `times` is `HH:MM-HH:MM` in Madrid on 14 May. */
function buildActivity(id: string, sportId: string | null, times: string, fields = {}) {
  const [start, end] = times.split('-').map((time) => `2027-05-14T${time}+02:00`);
  return {
    id,
    sportId,
    competitionId: sportId,
    cancelled: false,
    ...buildRange(start, end),
    ...fields,
  } as Activity;
}

function listIds(activities: Activity[]) {
  return activities.map(({ id }) => id);
}

describe('merging', () => {
  const jump = buildActivity('jump', 'parachuting', '10:00-11:00');
  const sprint = buildActivity('sprint', 'orienteering', '09:00-12:00');
  const dinner = buildActivity('dinner', null, '19:00-21:00');

  test('an event-wide activity appears once in the merge of two sports', () => {
    expect(listIds(filterBySports([sprint, jump, dinner], ['parachuting', 'orienteering']))).toEqual([
      'sprint',
      'jump',
      'dinner',
    ]);
  });

  test('a sport that is not joined is left out', () => {
    expect(listIds(filterBySports([sprint, jump, dinner], ['parachuting']))).toEqual(['jump', 'dinner']);
  });
});

describe('clashes', () => {
  const JOINED_IDS = ['parachuting', 'orienteering'];
  const jump = buildActivity('jump', 'parachuting', '09:00-12:00');

  test('an overlap marks both activities with the other sport', () => {
    const clashes = findClashes([jump, buildActivity('sprint', 'orienteering', '11:59-13:00')], JOINED_IDS);
    expect(Object.fromEntries(clashes)).toEqual({
      jump: new Set(['orienteering']),
      sprint: new Set(['parachuting']),
    });
  });

  test('a long activity clashes with one that is not adjacent to it', () => {
    const between = buildActivity('briefing', 'parachuting', '09:30-09:45');
    const clashes = findClashes(
      [jump, between, buildActivity('sprint', 'orienteering', '11:00-11:30')],
      JOINED_IDS,
    );
    expect([...clashes.keys()].sort()).toEqual(['jump', 'sprint']);
  });

  test.each([
    ['starts as the first ends', buildActivity('other', 'orienteering', '12:00-13:00')],
    ['is in the same sport', buildActivity('other', 'parachuting', '10:00-11:00')],
    ['is in a sport that is not joined', buildActivity('other', 'shooting', '10:00-11:00')],
    ['is event-wide', buildActivity('other', null, '10:00-11:00')],
    ['is cancelled', buildActivity('other', 'orienteering', '10:00-11:00', { cancelled: true })],
  ])('there is no clash with an activity that %s', (_description, other) => {
    expect(findClashes([jump, other], JOINED_IDS).size).toBe(0);
  });
});

describe('days', () => {
  test('an activity that runs past midnight adds no day to a one-day meet', () => {
    const meet = buildRange('2027-05-14T09:00-07:00', '2027-05-14T18:00-07:00');
    const party = buildRange('2027-05-14T23:00-07:00', '2027-05-15T01:00-07:00');
    expect(listScheduleDates(meet, [party], buildVenueZone('America/Los_Angeles', meet))).toEqual([
      '2027-05-14',
    ]);
  });

  test('an activity before the first day adds its day', () => {
    const arrival = buildRange('2027-05-10T09:00+02:00', '2027-05-10T10:00+02:00');
    expect(listScheduleDates(GAMES, [arrival], MADRID).slice(0, 2)).toEqual(['2027-05-10', '2027-05-12']);
  });

  test('a season lists only the days with activities', () => {
    const season = buildRange('2027-03-01T00:00Z', '2027-10-01T00:00Z');
    expect(listScheduleDates(season, [buildActivity('jump', null, '09:00-10:00')], MADRID)).toEqual([
      '2027-05-14',
    ]);
  });

  test.each([
    ['2027-05-01', '2027-05-12'],
    ['2027-05-13', '2027-05-13'],
    ['2027-06-01', '2027-05-14'],
  ])('on %s the picker opens on %s', (today, expectedDate) => {
    expect(chooseDate(['2027-05-12', '2027-05-13', '2027-05-14'], today)).toBe(expectedDate);
  });

  test('a day includes what still runs after its midnight, but not what ends at it', () => {
    const party = buildRange('2027-05-14T23:00+02:00', '2027-05-15T01:00+02:00');
    const dinner = buildRange('2027-05-14T22:00+02:00', '2027-05-15T00:00+02:00');
    expect(filterByDate([dinner, party], '2027-05-15', MADRID)).toEqual([party]);
  });

  test('14 May is day 3 of 6', () => {
    expect(getDayProgress(GAMES, '2027-05-14', MADRID)).toEqual({ dayNumber: 3, dayCount: 6 });
  });

  test('the day after the end has no day number', () => {
    expect(getDayProgress(GAMES, '2027-05-18', MADRID)).toBeNull();
  });
});

describe('now and next', () => {
  const nowMs = Date.parse('2027-05-14T10:00+02:00');
  const activities = [
    buildActivity('ended', 'parachuting', '09:00-10:00'),
    buildActivity('running', 'parachuting', '10:00-11:00'),
    buildActivity('cancelled', 'parachuting', '11:00-12:00', { cancelled: true }),
    buildActivity('later', 'parachuting', '12:00-13:00'),
  ];

  test('a cancelled activity is never next', () => {
    expect(findNowAndNext(activities, nowMs)).toMatchObject({
      current: { id: 'running' },
      next: { id: 'later' },
    });
  });

  test('running activities do not count towards the limit of upcoming ones', () => {
    expect(listIds(listUpNext(activities, nowMs, 1))).toEqual(['running', 'cancelled']);
  });
});

test('a delay covers the later activities of the same sport and venue day', () => {
  const first = buildActivity('first', 'parachuting', '10:00-11:00');
  const afterMidnight = buildRange('2027-05-15T00:30+02:00', '2027-05-15T01:00+02:00');
  const activities = [
    buildActivity('earlier', 'parachuting', '09:00-12:00'),
    first,
    buildActivity('otherSport', 'orienteering', '11:00-12:00'),
    buildActivity('eventWide', null, '12:00-13:00'),
    buildActivity('cancelled', 'parachuting', '13:00-14:00', { cancelled: true }),
    buildActivity('last', 'parachuting', '23:00-23:30'),
    { ...first, id: 'nextDay', ...afterMidnight },
  ];
  expect(listIds(listDelayedActivities(activities, first, MADRID))).toEqual(['first', 'last']);
});

describe('hour rows', () => {
  const jump = buildActivity('jump', 'parachuting', '09:00-12:00');
  const sprint = buildActivity('sprint', 'orienteering', '09:45-10:30');

  test('activities that start in one venue hour share a row', () => {
    const relay = buildActivity('relay', 'orienteering', '10:00-11:00');
    expect(groupByHour([jump, sprint, relay], MADRID, 0).map(listIds)).toEqual([
      ['jump', 'sprint'],
      ['relay'],
    ]);
  });

  test('an event-wide activity has a row of its own', () => {
    const parade = buildActivity('parade', null, '09:30-10:00');
    expect(groupByHour([jump, parade, sprint], MADRID, 0)).toHaveLength(3);
  });

  test('the present time splits its hour', () => {
    expect(groupByHour([jump, sprint], MADRID, Date.parse('2027-05-14T09:20+02:00'))).toHaveLength(2);
  });
});

describe('drafts', () => {
  const nowMs = Date.parse('2027-05-14T10:41+02:00');

  test('a new activity for today starts at the next half hour', () => {
    expect(suggestRange('2027-05-14', nowMs, MADRID)).toEqual(
      buildRange('2027-05-14T11:00+02:00', '2027-05-14T12:00+02:00'),
    );
  });

  test('a new activity for another day starts at 09:00', () => {
    expect(suggestRange('2027-05-16', nowMs, MADRID).startsAt).toBe('2027-05-16T07:00:00.000Z');
  });

  test('a copy keeps its venue time across a clock change', () => {
    const briefing = buildRange('2027-03-27T09:00+01:00', '2027-03-27T09:30+01:00');
    expect(repeatOnNextDay(briefing, MADRID)).toEqual(
      buildRange('2027-03-28T09:00+02:00', '2027-03-28T09:30+02:00'),
    );
  });
});
