import { describe, expect, jest, test } from '@jest/globals';
import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { ANONYMISED_NAME } from '@loadcall/shared/constants/roster';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { printAsync } from 'expo-print';
import { AppState } from 'react-native';
import { DeskLayout } from '@/components/manifest/desk/DeskLayout';
import { DeskScreen } from '@/components/manifest/desk/DeskScreen';
import { ManifestScreen } from '@/components/manifest/ManifestScreen';
import { NextCallCard } from '@/components/manifest/NextCallCard';
import { Overlays } from '@/components/ui/Overlays';
import { CompetitionContext } from '@/hooks/competition/useCompetition';
import german from '@/locales/de.json';
import { addStar } from '@/store/followStore';
import { useSettingsStore } from '@/store/settingsStore';
import { describeLoad } from '@/utils/manifest/loadText';
import { buildGuestSlots, buildLoad, buildManifest } from '../../test/manifestBuilders';
import { changeAppState, pressButton } from './support/actions';
import { buildCompetition, getTimestampIn } from './support/records';
import { advanceTime, renderRoutes, renderScreen } from './support/renderApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));
// Every render of a load's card calls describeLoad once.
jest.mock('@/utils/manifest/loadText', () => {
  const loadText = jest.requireActual('@/utils/manifest/loadText');
  return { ...loadText, describeLoad: jest.fn(loadText.describeLoad) };
});

const competitionId = 'sierra-open';
const MANIFEST_ROUTE = `GET /competitions/${competitionId}/manifest`;
const CHECK_IN_ROUTE = `POST /competitions/${competitionId}/manifest/check-in`;
const STALE_BANNER_PATTERN = /^Manifest not updating – last update/;

function buildCurrentManifest() {
  const slots = [{ jumperName: 'Ana Ruiz', position: 1, teamId: 'spain', teamName: 'Spain' }];
  const fields = { competitionId, slots, callTime: getTimestampIn(30 * MINUTE_MS) };
  return buildManifest({ updatedAt: getTimestampIn(0), loads: [buildLoad(1, fields), buildLoad(2, fields)] });
}

async function renderManifest(element = <ManifestScreen />, competition = buildCompetition()) {
  const manifest = buildCurrentManifest();
  return {
    manifest,
    ...(await renderScreen(element, { competition, responses: { [MANIFEST_ROUTE]: manifest } })),
  };
}

/** Changes load 2 in the manifest's next revision. */
async function emitLoadChange(socket, manifest, changes) {
  const load = { ...manifest.loads[1], ...changes, version: 2 };
  await socket.emitEvent('load', { revision: manifest.revision + 1, updatedAt: getTimestampIn(0), load });
  await advanceTime(10);
}

describe('the manifest', () => {
  test('a change of one load renders one card', async () => {
    const { manifest, socket } = await renderManifest();
    await screen.findByRole('button', { name: /^Load 1, CASA 212, Planned/ });
    describeLoad.mockClear();

    await emitLoadChange(socket, manifest, { aircraft: 'Porter' });

    expect(new Set(describeLoad.mock.calls.map(([, { number }]) => number))).toEqual(new Set([2]));
  });

  test("an anonymised jumper is named in the user's language", async () => {
    useSettingsStore.setState({ language: 'de' });
    const { manifest, socket } = await renderManifest();

    await emitLoadChange(socket, manifest, { slots: [{ jumperName: ANONYMISED_NAME, position: 1 }] });

    expect(screen.getByText(german.roster.anonymous)).toBeOnTheScreen();
  });

  test('a change of one load needs no request', async () => {
    const { manifest, api, socket } = await renderManifest();
    const initialRequestCount = api.requests.length;

    await emitLoadChange(socket, manifest, { status: 'boarding' });

    expect(screen.getByRole('button', { name: /^Load 2, CASA 212, Boarding/ })).toBeOnTheScreen();
    expect(api.requests).toHaveLength(initialRequestCount);
  });

  test('the device keeps the open loads of a manifest that is too large to store', async () => {
    const slots = buildGuestSlots(200);
    const landedLoads = Array.from({ length: 300 }, (_, index) =>
      buildLoad(index + 1, { status: 'landed', slots }),
    );
    const responses = { [MANIFEST_ROUTE]: buildManifest({ loads: [...landedLoads, buildLoad(301)] }) };
    await renderScreen(<ManifestScreen />, { competition: buildCompetition(), responses });

    await advanceTime(1000);

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(storedEntries.some(([, value]) => value.includes('load-301'))).toBe(true);
  });

  test('a slow response does not undo an event that overtook it', async () => {
    const { manifest, api, socket } = await renderManifest();
    api.responses[MANIFEST_ROUTE] = () => new Promise((resolve) => setTimeout(resolve, 2000, manifest));
    await socket.emitEvent('changed', { topic: `manifest:${competitionId}` });

    await emitLoadChange(socket, manifest, { status: 'boarding' });
    await advanceTime(3000);

    expect(screen.getByRole('button', { name: /^Load 2, CASA 212, Boarding/ })).toBeOnTheScreen();
  });

  test('it is polled every 30 s while stale, and not before', async () => {
    const { api } = await renderManifest();
    const initialRequestCount = api.listRequests(MANIFEST_ROUTE).length;
    await advanceTime(122_000);
    expect(api.listRequests(MANIFEST_ROUTE)).toHaveLength(initialRequestCount);

    await advanceTime(95_000);

    expect(api.listRequests(MANIFEST_ROUTE)).toHaveLength(initialRequestCount + 3);
  });

  test('after ten minutes asleep on a silent socket: banner at once, new socket, full refetch', async () => {
    AppState.addEventListener.mockClear();
    const { api, socket } = await renderManifest();
    const initialRequestCount = api.listRequests(MANIFEST_ROUTE).length;
    api.responses[MANIFEST_ROUTE] = () => new Promise(() => {});

    await changeAppState('background');
    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    await changeAppState('active');
    await advanceTime(10);

    expect(screen.getByText(STALE_BANNER_PATTERN)).toBeOnTheScreen();
    expect(socket.connectionCount).toBe(2);
    expect(api.listRequests(MANIFEST_ROUTE).length).toBeGreaterThan(initialRequestCount);
  });

  test('it closes at endsAt and releases its subscription', async () => {
    const { socket } = await renderManifest(
      <ManifestScreen />,
      buildCompetition({ endsAt: getTimestampIn(MINUTE_MS) }),
    );

    await advanceTime(MINUTE_MS + 1000);

    expect(screen.getByText('Manifest closed')).toBeOnTheScreen();
    expect([...socket.topics]).toEqual([]);
  });
});

describe('the next-call card', () => {
  test('it makes no request while nothing is starred', async () => {
    const { api } = await renderManifest(<NextCallCard competition={buildCompetition()} />);

    expect(api.listRequests(MANIFEST_ROUTE)).toHaveLength(0);
  });

  test('it says when the link is down', async () => {
    addStar(competitionId, 'spain');
    const { socket } = await renderManifest(<NextCallCard competition={buildCompetition()} />);

    await socket.dropConnection();
    await advanceTime(8000);

    expect(screen.getByText('Your next call')).toBeOnTheScreen();
    expect(screen.getByText(STALE_BANNER_PATTERN)).toBeOnTheScreen();
  });
});

describe('the desk', () => {
  function renderDesk() {
    const competition = buildCompetition();
    const manifest = buildCurrentManifest();
    function TestLayout() {
      return (
        <CompetitionContext value={competition}>
          <DeskLayout />
          <Overlays />
        </CompetitionContext>
      );
    }
    const responses = {
      [MANIFEST_ROUTE]: manifest,
      [CHECK_IN_ROUTE]: () => ({ competitionId, revision: manifest.revision, updatedAt: getTimestampIn(0) }),
      [`GET /competitions/${competitionId}/still-to-jump`]: [],
    };
    return renderRoutes({ _layout: TestLayout, index: DeskScreen }, '/', { responses });
  }

  test('it checks in on opening and every 30 s', async () => {
    const { api } = await renderDesk();

    await advanceTime(61_000);

    expect(api.listRequests(CHECK_IN_ROUTE)).toHaveLength(3);
  });

  test('closing the cancel dialog asks before it discards a typed reason', async () => {
    await renderDesk();
    await pressButton('Cancel load, Load 1');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Refuelling');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('it reports a load sheet that failed to print', async () => {
    printAsync.mockRejectedValueOnce(new Error('No print service'));
    await renderDesk();

    await pressButton('Print load sheet');

    expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  test('it keeps the screen awake', async () => {
    activateKeepAwakeAsync.mockClear();

    await renderDesk();

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  });
});
