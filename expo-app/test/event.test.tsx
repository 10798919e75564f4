import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { EventNoticesScreen } from '@/components/event/EventNoticesScreen';
import { EventScheduleScreen } from '@/components/event/EventScheduleScreen';
import { MyEventScreen } from '@/components/event/MyEventScreen';
import { TodayScreen } from '@/components/event/TodayScreen';
import { ActivityFormScreen } from '@/components/schedule/ActivityFormScreen';
import { ScheduleScreen } from '@/components/schedule/ScheduleScreen';
import { EventContext } from '@/hooks/event/useEvent';
import { shareFile } from '@/services/files/shareFile';
import { addFollow, removeFollow } from '@/store/followStore';
import { pressButton } from './support/actions';
import { ErrorResponse } from './support/fakeApi';
import { buildCompetition, buildNotice, buildOrganiser } from './support/records';
import { advanceTime, renderScreen } from './support/renderApp';

jest.mock('@/services/files/shareFile', () => ({ shareFile: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => () => null);

const DATES = { startsAt: '2027-05-11T22:00:00.000Z', endsAt: '2027-05-17T22:00:00.000Z' };
const parachuting = buildCompetition({ id: 'parachuting', name: 'Parachuting', ...DATES });
const orienteering = buildCompetition({ id: 'orienteering', name: 'Orienteering', ...DATES });
const jump = buildActivity('Round 6', parachuting.id, '10:00', '10:01');
const sprint = buildActivity('Sprint', orienteering.id, '11:00', '12:00');

function buildActivity(title: string, sportId: string, start: string, end: string) {
  const [startsAt, endsAt] = [start, end].map((time) => new Date(`2027-05-14T${time}+02:00`).toISOString());
  const state = { provisional: false, cancelled: false, originalStartsAt: null, version: 1 };
  return {
    id: sportId,
    competitionId: sportId,
    sportId,
    type: 'jump',
    title,
    location: '',
    startsAt,
    endsAt,
    ...state,
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-05-14T10:00:58+02:00') });
});

describe('My Event', () => {
  function renderEventScreen(element, sports = [parachuting, orienteering], notices = []) {
    const event = { ...DATES, id: 'games', name: 'Sierra Games', zone: parachuting.zone, sports };
    sports.forEach(({ id }) => addFollow('competition', id));
    return renderScreen(<EventContext value={event}>{element}</EventContext>, {
      responses: {
        'GET /events/games/feed': { activities: [jump, sprint], notices },
        'GET /events/games/calendar': ({ params }) => `Calendar of ${params.sports}`,
      },
    });
  }

  test('offers Search when no event is joined', async () => {
    await renderScreen(<MyEventScreen />);

    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });

  test.each([
    [0, 1],
    [5, 0],
  ])(
    '30 notices of which %i are pinned get %i buttons for older ones',
    async (pinnedCount, expectedCount) => {
      const notices = Array.from({ length: 30 }, (_, index) =>
        buildNotice({ id: `notice-${index}`, competitionId: parachuting.id, pinned: index < pinnedCount }),
      );

      await renderEventScreen(<EventNoticesScreen />, [parachuting], notices);
      await screen.findAllByText('Landing area moved');

      expect(screen.queryAllByRole('button', { name: /older/ })).toHaveLength(expectedCount);
    },
  );

  test('an activity leaves Up next when it ends', async () => {
    await renderEventScreen(<TodayScreen />);
    expect(screen.getByLabelText(/^Round 6, .*Now$/)).toBeOnTheScreen();

    await advanceTime(3000);

    expect(screen.queryByText('Round 6')).toBeNull();
  });

  test("leaving a sport while offline keeps the other sport's schedule", async () => {
    const { api } = await renderEventScreen(<TodayScreen />);
    api.isOffline = true;

    act(() => removeFollow(parachuting.id));
    await advanceTime(10);

    expect(screen.getByText('Offline – updated 10:00')).toBeOnTheScreen();
    expect(screen.getByText('Sprint')).toBeOnTheScreen();
    expect(screen.queryByText('Round 6')).toBeNull();
  });

  test('a followed sport with a reserved schedule is named as reserved', async () => {
    await renderEventScreen(<TodayScreen />, [{ ...parachuting, reservedSections: ['schedule'] }]);

    expect(screen.getByRole('link', { name: /Parachuting · Schedule/ })).toHaveTextContent(
      /Reserved for participants/,
    );
  });

  test("Add to calendar shares the joined sports' file", async () => {
    await renderEventScreen(<EventScheduleScreen />);

    fireEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));
    await advanceTime(10);

    expect(shareFile).toHaveBeenCalledWith({
      fileName: 'Sierra Games.ics',
      mimeType: 'text/calendar',
      content: 'Calendar of parachuting,orienteering',
    });
  });
});

describe('an organiser on a bad connection', () => {
  const LIST_PATH = '/competitions/parachuting/activities';

  function renderAsOrganiser(element, responses) {
    return renderScreen(element, {
      competition: parachuting,
      viewer: buildOrganiser(parachuting.id),
      responses,
    });
  }

  test('a delay that is repeated after a lost response names the old version', async () => {
    let version = 1;
    const { api } = await renderAsOrganiser(<ScheduleScreen />, {
      [`GET ${LIST_PATH}`]: () => [{ ...jump, version }],
      [`POST ${LIST_PATH}/${jump.id}/delay`]() {
        version = 2;
        throw new Error('Network Error');
      },
    });

    await pressButton('Delay the rest of the day');
    await pressButton('Delay 1 activity');
    await pressButton('Delay 1 activity');

    const delays = api.requests.filter(({ route }) => route.endsWith('/delay'));
    expect(delays).toMatchObject([{ body: { version: 1 } }, { body: { version: 1 } }]);
  });

  test('a failed save keeps the typed text', async () => {
    await renderAsOrganiser(<ActivityFormScreen />, {
      [`POST ${LIST_PATH}`]: new ErrorResponse(503, 'unavailable'),
    });

    fireEvent.changeText(screen.getByLabelText('Title'), 'Round 7');
    await pressButton('Save');

    expect(screen.getByText(/The server is unavailable/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Round 7')).toBeOnTheScreen();
  });

  test('an edit made after a lost response is applied to the stored activity', async () => {
    const { api } = await renderAsOrganiser(<ActivityFormScreen />, {
      [`POST ${LIST_PATH}`]: ({ body }) => ({ ...jump, ...body, title: 'First attempt' }),
    });

    fireEvent.changeText(screen.getByLabelText('Title'), 'Round 7');
    await pressButton('Save');

    const update = api.requests.find(({ route }) => route === `PATCH ${LIST_PATH}/${jump.id}`);
    expect(update.body).toEqual({ title: 'Round 7' });
  });
});
