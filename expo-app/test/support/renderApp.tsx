import { afterEach, jest } from '@jest/globals';
import type { Viewer } from '@loadcall/shared/access/viewer';
import type { Competition } from '@loadcall/shared/models/competition';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { AppProvider } from '@/components/navigation/AppProvider';
import { Overlays } from '@/components/ui/Overlays';
import { CompetitionContext } from '@/hooks/competition/useCompetition';
import type { PushGateway } from '@/services/alerts/pushGateway';
import { socketPushGateway } from '@/services/alerts/socketPushGateway';
import { queryClient } from '@/services/api/queryClient';
import { resolveConfirmation } from '@/store/confirmStore';
import { useConnectionStore } from '@/store/connectionStore';
import { useCredentialsStore } from '@/store/credentialsStore';
import { resetPersistedStores } from '@/store/persistedStore';
import { useToastStore } from '@/store/toastStore';
import { useViewerStore } from '@/store/viewerStore';
import { FakeApi, type FakeResponses } from './fakeApi';
import { FakeSocket } from './fakeSocket';

interface RenderOptions {
  responses?: FakeResponses;
  /** Is served at its path and, for `renderScreen`, returned by `useCompetition`. */
  competition?: Competition;
  /** Gives the device credentials for these rights. */
  viewer?: Viewer;
  isOffline?: boolean;
  pushGateway?: PushGateway;
}

/** Advances Jest's fake clock, which every render turns on, and lets the app react. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function storeViewer(viewer: Viewer) {
  const tokenEntries = viewer.participations.map(({ participantId }) => [
    participantId,
    `token-${participantId}`,
  ]);
  useCredentialsStore.setState({
    sessionToken: viewer.account && 'session-token',
    accessTokensByParticipantId: Object.fromEntries(tokenEntries),
  });
  useViewerStore.setState(viewer);
}

/** Renders `routes` of expo-router's `renderRouter` on the real data layer, with a fake API and socket. */
export async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  initialUrl: string,
  { responses, competition, viewer, isOffline = false, pushGateway = socketPushGateway }: RenderOptions = {},
) {
  const socket = new FakeSocket();
  const api = new FakeApi({
    'GET /health': { ok: true },
    'GET /viewer': () => useViewerStore.getState(),
    'POST /devices': {},
    ...(competition && { [`GET /competitions/${competition.id}`]: competition }),
    ...responses,
  });
  api.isOffline = isOffline;
  socket.isDropped = isOffline;
  if (viewer) storeViewer(viewer);

  const services = {
    serverUrl: 'https://loadcall.test',
    httpAdapter: api.httpAdapter,
    createSocket: socket.createSocket,
    pushGateway,
  };
  const view = renderRouter(routes, {
    initialUrl,
    wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>,
  });
  // The first step lets the data layer start, and the second delivers the first responses.
  await advanceTime(0);
  await advanceTime(10);
  return { api, socket, view };
}

/** Renders the whole app at `url`. */
export function renderApp(url: string, options?: RenderOptions) {
  return renderRoutes('./app', url, options);
}

/** Renders one component, which is much faster than loading every route. */
export function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  function TestScreen() {
    return (
      <CompetitionContext value={options.competition ?? null}>
        {element}
        <Overlays />
      </CompetitionContext>
    );
  }
  return renderRoutes({ index: TestScreen, '[...path]': () => null }, '/', options);
}

afterEach(async () => {
  cleanup();
  await act(async () => queryClient.clear());
  jest.clearAllTimers();
  resetPersistedStores();
  resolveConfirmation(false);
  useToastStore.setState(useToastStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  await AsyncStorage.clear();
});
