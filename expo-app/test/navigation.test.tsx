import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { CompetitionLayout } from '@/components/competition/CompetitionLayout';
import { CompetitionRedirect } from '@/components/competition/CompetitionRedirect';
import { HubLayout } from '@/components/competition/HubLayout';
import { RootLayout } from '@/components/navigation/RootLayout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useServerQuery } from '@/hooks/api/useServerQuery';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { buildQueryKey, queryClient } from '@/services/api/queryClient';
import { cacheCompetition } from '@/services/api/records';
import { addFollow } from '@/store/followStore';
import { buildCompetition } from './support/records';
import { advanceTime, renderRoutes } from './support/renderApp';

const PATH = '/competitions/sierra-open';

function EmptyScreen() {
  return null;
}

function ChangedForm() {
  useUnsavedChangesGuard(true);
  return <Screen title="Form" backHref="/" />;
}

function TeamNames() {
  return useServerQuery<string[]>('/names').data?.map((name) => <Text key={name}>{name}</Text>);
}

const routes = {
  _layout: RootLayout,
  index: EmptyScreen,
  search: EmptyScreen,
  'my-event': EmptyScreen,
  settings: EmptyScreen,
  'competitions/[competitionId]/_layout': CompetitionLayout,
  'competitions/[competitionId]/index': CompetitionRedirect,
  'competitions/[competitionId]/unlock': EmptyScreen,
  'competitions/[competitionId]/form': ChangedForm,
  'competitions/[competitionId]/(hub)/_layout': HubLayout,
  'competitions/[competitionId]/(hub)/manifest': EmptyScreen,
  'competitions/[competitionId]/(hub)/results': EmptyScreen,
  'competitions/[competitionId]/(hub)/teams': TeamNames,
};

test('a competition without aircraft has no Manifest tab and opens on Results', async () => {
  await renderRoutes(routes, PATH, { competition: buildCompetition({ hasAircraft: false }) });

  expect(await screen.findByRole('tab', { name: 'Results' })).toBeSelected();
  expect(screen.queryByRole('tab', { name: 'Manifest' })).toBeNull();
});

test('a locked tab opens Unlock', async () => {
  const competition = buildCompetition({ reservedSections: ['results'] });
  const { view } = await renderRoutes(routes, `${PATH}/manifest`, { competition });

  fireEvent.press(screen.getByRole('tab', { name: 'Results, Reserved for participants' }));

  expect(view.getPathnameWithParams()).toBe(`${PATH}/unlock?section=results`);
});

test('a tab replaces the open screens, and Back from it leads to Home', async () => {
  const { view } = await renderRoutes(routes, `${PATH}/results`, { competition: buildCompetition() });

  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await advanceTime(0);
  expect(view.getPathname()).toBe('/settings');

  act(() => router.back());
  expect(view.getPathname()).toBe('/');
});

test('Back after a deep link leads to Home', async () => {
  const { view } = await renderRoutes(routes, `${PATH}/results`, { competition: buildCompetition() });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(view.getPathname()).toBe('/');
});

test('the hub of a cached, ended competition makes no request', async () => {
  addFollow(
    'competition',
    cacheCompetition(buildCompetition({ endsAt: new Date(Date.now() - 1000).toISOString() })).id,
  );

  const { api, socket } = await renderRoutes(routes, `${PATH}/manifest`);
  await advanceTime(60_000);

  expect(screen.getByText('Ended')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
  expect(socket.connectionCount).toBe(0);
});

test.each([
  ['Keep editing', `${PATH}/form`],
  ['Discard', '/settings'],
])('leaving a changed form by a tab asks first, and %s leads to %s', async (answer, expectedPath) => {
  const { view } = await renderRoutes(routes, `${PATH}/form`, { competition: buildCompetition() });

  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: answer }));
  await advanceTime(0);

  expect(view.getPathname()).toBe(expectedPath);
});

test('Discard leaves a changed form that was opened by a deep link', async () => {
  const { view } = await renderRoutes(routes, `${PATH}/form`, { competition: buildCompetition() });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await advanceTime(0);

  expect(view.getPathname()).toBe('/');
});

test('Retry recovers a screen that a damaged cache entry made throw', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  queryClient.setQueryData(buildQueryKey('/names'), { damaged: true });
  await renderRoutes(routes, `${PATH}/teams`, {
    competition: buildCompetition(),
    responses: { 'GET /names': ['Spain'] },
  });
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  consoleError.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Spain')).toBeOnTheScreen();
});
