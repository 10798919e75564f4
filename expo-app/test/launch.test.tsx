import { afterEach, describe, expect, jest, test } from '@jest/globals';
import notifee, { EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import * as nativeIntent from '@/app/+native-intent';
import { UnlockScreen } from '@/components/access/UnlockScreen';
import { CompetitionLayout } from '@/components/competition/CompetitionLayout';
import { RootLayout } from '@/components/navigation/RootLayout';
import { forgetDevice } from '@/services/device/deviceData';
import { secureStorage } from '@/services/device/secureStorage';
import { changeAppState } from './support/actions';
import { ErrorResponse } from './support/fakeApi';
import { buildCompetition } from './support/records';
import { advanceTime, renderRoutes } from './support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  createURL: (path: string) => `loadcall://${path}`,
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-file-system', () => require('./support/fakeFileSystem'));
jest.mock('@/services/media/imageCache');

const PATH = '/competitions/sierra-open';
const ACCESS_ROUTE = `POST ${PATH}/access`;
const UNLOCK_PATH = `${PATH}/unlock#ACDEF34679`;
const [[handleNotificationEvent]] = notifee.onForegroundEvent.mock.calls;

const routes = {
  '+native-intent': nativeIntent,
  _layout: RootLayout,
  index: () => null,
  search: () => null,
  'my-event': () => null,
  settings: () => null,
  'competitions/[competitionId]/_layout': CompetitionLayout,
  'competitions/[competitionId]/unlock': UnlockScreen,
  'competitions/[competitionId]/notices': () => null,
};

async function launchApp(url) {
  const responses = { [ACCESS_ROUTE]: new ErrorResponse(403, 'invalid_code') };
  const app = await renderRoutes(routes, url, { competition: buildCompetition(), responses });
  await advanceTime(10);
  return app;
}

function listSentCodes(api) {
  return api.listRequests(ACCESS_ROUTE).map(({ body }) => body.code);
}

afterEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});

test('an Unlock link that launches the app sends its code', async () => {
  const { api } = await launchApp(`https://loadcall.test${UNLOCK_PATH}`);

  expect(listSentCodes(api)).toEqual(['ACDEF34679']);
});

test.each([`https://loadcall.test${UNLOCK_PATH}`, `loadcall:/${UNLOCK_PATH}`])(
  '%s sends its code when the app is already running',
  async (url) => {
    const { api } = await launchApp('/');
    const [, handleLink] = Linking.addEventListener.mock.lastCall;

    await act(() => handleLink({ url }));
    await advanceTime(10);

    expect(listSentCodes(api)).toEqual(['ACDEF34679']);
  },
);

test('the restart after erasing the device does not send the code of the launch link again', async () => {
  await launchApp(UNLOCK_PATH);
  await act(() => forgetDevice());
  screen.unmount();

  const { api, view } = await launchApp(UNLOCK_PATH);

  expect(view.getPathname()).toBe('/');
  expect(listSentCodes(api)).toEqual([]);
});

test('a notification that launches the app opens its screen', async () => {
  const notification = { data: { path: `${PATH}/notices` } };
  if (Platform.OS === 'android') notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  else await handleNotificationEvent({ type: EventType.PRESS, detail: { notification } });

  const { view } = await launchApp('/');

  expect(view.getPathname()).toBe(`${PATH}/notices`);
});

test.each([
  ['background', 2],
  ['inactive', 1],
])('after a return from the %s state, the app has made %i connections', async (state, expectedCount) => {
  const { socket } = await launchApp(`${PATH}/notices`);

  for (const nextState of [state, 'active']) {
    await changeAppState(nextState);
  }

  expect(socket.connectionCount).toBe(expectedCount);
});

describe('secure storage', () => {
  test('returns what this installation stored', async () => {
    await secureStorage.setItem('token', 'secret');

    expect(await secureStorage.getItem('token')).toBe('secret');
  });

  test('deletes what an earlier installation left in the keychain', async () => {
    await secureStorage.setItem('token', 'secret');
    await AsyncStorage.clear();

    expect(await secureStorage.getItem('token')).toBeNull();
    expect(await SecureStore.getItemAsync('token')).toBeNull();
  });
});
