import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { processColor, StyleSheet } from 'react-native';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import tokens from '@/constants/tokens.json';
import { startDemoServer } from './support/demoServer';
import { registerNativeStyles } from './support/nativeStyles';
import { advanceTime, renderApp } from './support/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: 'CameraView',
}));
jest.mock('expo-file-system', () => require('./support/fakeFileSystem'));
jest.mock('react-native-webview', () => require('./support/fakeWebView'));
jest.mock('@/services/files/transfer', () => ({
  ...jest.requireActual<object>('@/services/files/transfer'),
  downloadFile: async () => new ArrayBuffer(0),
}));

const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((filePath) => /(^|\/)[^_+/]+\.tsx$/.test(filePath))
  .map((filePath) => `/${filePath.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);

let server;
let viewer;
let routeParams;

registerNativeStyles();

beforeAll(async () => {
  server = await startDemoServer();
  viewer = await server.readPath('/viewer');
  const path = `/competitions/${server.competitionId}`;
  const readFirstRecord = async (list) => (await server.readPath(`${path}/${list}`))[0];
  const team = await readFirstRecord('teams');
  routeParams = {
    competitionId: server.competitionId,
    eventId: (await server.readPath(path)).eventId,
    teamId: team.id,
    entrantId: team.id,
    delegation: team.delegation,
    channelId: (await readFirstRecord('channels')).id,
    disciplineId: (await readFirstRecord('disciplines')).id,
    documentId: (await readFirstRecord('documents')).id,
    photoId: (await readFirstRecord('photos')).id,
  };
});

afterAll(() => server.stop());

async function openRoute(route) {
  const url = route.replace(/\[(\w+)\]/g, (_, name) => routeParams[name]);
  await renderApp(url, { viewer, responses: { '*': server.answerRequest } });
  while (server.startedReads.length > 0) {
    await act(() => Promise.all(server.startedReads.splice(0)));
    await advanceTime(10);
    await advanceTime(10);
  }
}

/** A browser shows such a string, and a phone does not. */
function listStringsOutsideText() {
  return screen.root
    .findAll(({ children }) => children.some((child) => typeof child === 'string'))
    .filter((node) => !hasTextAncestor(node))
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

function hasTextAncestor(node) {
  return node !== null && (node.type === 'Text' || hasTextAncestor(node.parent));
}

test.each(ROUTES)('%s opens with the demo meet', async (route) => {
  const consoleError = jest.spyOn(console, 'error').mockClear();

  await openRoute(route);

  expect(consoleError).not.toHaveBeenCalled();
  expect(
    [Skeleton, ErrorState, NotFoundScreen].filter((type) => screen.UNSAFE_queryAllByType(type)[0]),
  ).toEqual([]);
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(listStringsOutsideText()).toEqual([]);
});

test("a class resolves its CSS variable to the theme's color", async () => {
  await openRoute('/settings');

  const { color } = StyleSheet.flatten(screen.getByRole('heading', { name: 'Settings' }).props.style);

  expect(processColor(color)).toBe(processColor(tokens.light.foreground));
});
