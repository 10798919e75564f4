import { describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { QueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useSectionQuery } from '@/hooks/competition/useSectionQuery';
import { signOut } from '@/services/access/session';
import { storeSession } from '@/services/access/viewer';
import { buildQueryKey, queryClient } from '@/services/api/queryClient';
import { QueryPersistence } from '@/services/api/queryPersistence';
import { cacheCompetition } from '@/services/api/records';
import { getServerNow, recordServerTime } from '@/store/clockStore';
import { getCredentials } from '@/store/credentialsStore';
import { useViewerStore } from '@/store/viewerStore';
import { ErrorResponse } from './support/fakeApi';
import { buildCompetition } from './support/records';
import { advanceTime, renderScreen } from './support/renderApp';

const competition = buildCompetition();
const teamsPath = `/competitions/${competition.id}/teams`;
const teamsRoute = `GET ${teamsPath}`;
const topic = `teams:${competition.id}`;
const account = { id: 'account', email: 'clerk@example.org', isAdministrator: false, roles: [] };
const participation = {
  participantId: 'one',
  competitionIds: [competition.id],
  eventId: null,
  athleteId: null,
};

function TeamNames() {
  return (
    <QueryView query={useSectionQuery(competition, 'teams')}>
      {(names) => <Text>{names.join()}</Text>}
    </QueryView>
  );
}

function renderTeamNames(options = {}) {
  return renderScreen(<TeamNames />, { competition, responses: { [teamsRoute]: ['Spain'] }, ...options });
}

async function reportNetworks(...networks) {
  const [listener] = NetInfo.addEventListener.mock.calls.at(-1);
  await act(async () => networks.forEach((network) => listener(network)));
  await advanceTime(10);
}

async function readStorage() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('connectivity', () => {
  test('the app is online when NetInfo reports no network but the server answers', async () => {
    await renderTeamNames();
    await reportNetworks({ type: 'wifi', isConnected: true }, { type: 'none', isConnected: false });
    expect(screen.getByText('Spain')).toBeOnTheScreen();
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test('cached data shows under the banner when NetInfo reports a network but the server is silent', async () => {
    const { api } = await renderTeamNames();
    api.isOffline = true;
    await reportNetworks({ type: 'cellular', isConnected: true }, { type: 'wifi', isConnected: true });
    expect(screen.getByText('Spain')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline – updated/)).toBeOnTheScreen();
  });

  test('a failed read repeats when the server answers again', async () => {
    const { api } = await renderTeamNames({ isOffline: true });
    api.isOffline = false;
    await advanceTime(5000);
    expect(screen.getByText('Spain')).toBeOnTheScreen();
  });

  test('a change that was missed while disconnected is fetched after the reconnect', async () => {
    const { api, socket } = await renderTeamNames();
    await socket.dropConnection();
    api.responses[teamsRoute] = ['Italy'];
    await socket.restoreConnection();
    expect(await screen.findByText('Italy')).toBeOnTheScreen();
  });

  test('a change is fetched within a minute on a network that blocks WebSockets', async () => {
    const { api, socket } = await renderTeamNames();
    await socket.dropConnection();
    api.responses[teamsRoute] = ['Italy'];
    await advanceTime(61_000);
    expect(screen.getByText('Italy')).toBeOnTheScreen();
  });

  test('two readers of a topic share one subscription', async () => {
    const { socket } = await renderScreen(
      <>
        <TeamNames />
        <TeamNames />
      </>,
      { competition },
    );
    expect(socket.requests).toEqual([{ event: 'subscribe', payload: topic }]);
  });
});

describe('rights', () => {
  async function answerNextRead(response) {
    const { api, socket } = await renderTeamNames({ viewer: { account, participations: [participation] } });
    await advanceTime(1000);
    api.responses[teamsRoute] = response;
    await socket.emitEvent('changed', { topic });
    await advanceTime(1000);
  }

  test('a 401 signs the user out', async () => {
    await answerNextRead(new ErrorResponse(401, 'unauthenticated'));
    expect(useViewerStore.getState().account).toBeNull();
  });

  test('a 401 for a queued sign-out keeps the newer session', async () => {
    const { api } = await renderTeamNames({ viewer: { account, participations: [] }, isOffline: true });
    await act(signOut);
    await act(async () => storeSession({ ...account, token: 'newer-token' }));
    api.responses['POST /auth/logout'] = new ErrorResponse(401, 'unauthenticated');
    api.isOffline = false;
    await advanceTime(5000);
    expect(api.requests.map(({ route }) => route)).toContain('POST /auth/logout');
    expect(getCredentials().token).toBe('newer-token');
  });

  test("lifting a reservation refreshes a follower's masked data", async () => {
    cacheCompetition({ ...competition, reservedSections: ['teams'] });
    const { api } = await renderTeamNames();
    api.responses[teamsRoute] = ['Italy'];
    await act(async () => cacheCompetition(competition));
    expect(await screen.findByText('Italy')).toBeOnTheScreen();
  });

  test('a 503 keeps the credentials', async () => {
    await answerNextRead(new ErrorResponse(503, 'unavailable'));
    expect(getCredentials()).toEqual({ token: 'session-token', accessTokens: ['token-one'] });
  });

  test('a 403 removes the section from the screen and from storage', async () => {
    await answerNextRead(new ErrorResponse(403, 'reserved'));
    expect(screen.queryByText('Spain')).toBeNull();
    expect(JSON.stringify(await readStorage())).not.toContain('Spain');
  });
});

describe('the stored cache', () => {
  test('a new process restores it', async () => {
    await renderTeamNames();
    await advanceTime(1000);
    const restoredClient = new QueryClient();
    await new QueryPersistence(restoredClient).start();
    expect(restoredClient.getQueryData(buildQueryKey(teamsPath))).toEqual(['Spain']);
  });

  test('old queries are evicted, and the device id, pass and outbox are not', async () => {
    await renderTeamNames();
    const durableKeys = ['loadcall.device', 'loadcall.passes', 'loadcall.outbox'];
    await AsyncStorage.multiSet(durableKeys.map((key) => [key, '{}']));
    for (let pageIndex = 0; pageIndex < 6; pageIndex += 1) {
      queryClient.setQueryData([`page ${pageIndex}`], Array(100).fill('ж'.repeat(5000)));
      await advanceTime(1000);
    }
    const keys = Object.keys(await readStorage());
    expect(keys).toEqual(expect.arrayContaining(durableKeys));
    expect(keys.join().match(/page \d/g)).toEqual(['page 4', 'page 5']);
  });

  test('a value that Android could not read back is not stored', async () => {
    await renderTeamNames();
    queryClient.setQueryData(['notices'], Array(600).fill('x'.repeat(5000)));
    await advanceTime(1000);
    expect(Object.keys(await readStorage()).join()).not.toContain('notices');
  });
});

test('a slow response does not worsen the clock offset', () => {
  jest.useFakeTimers();
  const nowMs = Date.now();
  recordServerTime(nowMs + 600_000, nowMs, nowMs);
  recordServerTime(nowMs + 590_000, nowMs - 10_000, nowMs);
  expect(getServerNow()).toBe(nowMs + 600_000);
});
