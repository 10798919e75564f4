import { expect, test } from '@jest/globals';
import { DAY_MS, MINUTE_MS } from '@loadcall/shared/constants/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { HomeScreen } from '@/components/home/HomeScreen';
import { SearchScreen } from '@/components/search/SearchScreen';
import { cacheCompetition } from '@/services/api/records';
import { addFollow, useFollowStore } from '@/store/followStore';
import { buildCompetition, getTimestampIn } from './support/records';
import { advanceTime, renderScreen } from './support/renderApp';

test('Home offers Search and Scan code when nothing is followed', async () => {
  await renderScreen(<HomeScreen />);

  expect(screen.getByText('Follow a competition')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan code' })).toBeOnTheScreen();
});

test('an upcoming competition turns live at its start', async () => {
  const competition = buildCompetition({ startsAt: getTimestampIn(MINUTE_MS) });
  addFollow('competition', competition.id);
  await renderScreen(<HomeScreen />, { competition });
  expect(screen.getByText('Upcoming')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS + 1000);

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('Home learns that an ended competition was extended', async () => {
  const competition = buildCompetition();
  cacheCompetition({
    ...competition,
    startsAt: getTimestampIn(-2 * DAY_MS),
    endsAt: getTimestampIn(-DAY_MS),
  });
  addFollow('competition', competition.id);

  await renderScreen(<HomeScreen />, { competition });

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

test('Home shows cached competitions under the offline banner', async () => {
  addFollow('competition', cacheCompetition(buildCompetition()).id);

  await renderScreen(<HomeScreen />, { isOffline: true });

  expect(screen.getByText('Sierra Open')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – updated \d\d:\d\d$/)).toBeOnTheScreen();
});

test('Home omits a followed competition that was deleted', async () => {
  addFollow('competition', cacheCompetition(buildCompetition()).id);

  await renderScreen(<HomeScreen />);

  expect(await screen.findByText('Follow a competition')).toBeOnTheScreen();
});

test('Follow in a search result stores the follow on the device', async () => {
  const competition = buildCompetition();
  await renderScreen(<SearchScreen />, {
    responses: { 'GET /search': { events: [], competitions: [competition] } },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Follow Sierra Open' }));

  expect(useFollowStore.getState().follows).toMatchObject([{ kind: 'competition', id: competition.id }]);
});
