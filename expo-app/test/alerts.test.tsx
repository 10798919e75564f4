import { afterEach, describe, expect, test } from '@jest/globals';
import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { AlertSettings } from '@/components/alerts/AlertSettings';
import { MessagingHost } from '@/components/alerts/MessagingHost';
import { addStar } from '@/store/followStore';
import { buildLoad, buildManifest } from '../../test/manifestBuilders';
import { changeAppState } from './support/actions';
import { LocalPushGateway } from './support/localPushGateway';
import { buildCompetition, getTimestampIn } from './support/records';
import { advanceTime, renderScreen } from './support/renderApp';

const [[handleBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;

const getDefaultSettings = notifee.getNotificationSettings.getMockImplementation();

afterEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  notifee.getNotificationSettings.mockImplementation(getDefaultSettings);
  notifee.displayNotification.mockClear();
  notifee.requestPermission.mockClear();
});

function listNotificationTitles() {
  return notifee.displayNotification.mock.calls.map(([{ title }]) => title);
}

/** Spain is starred, and is called for load 15 in 17 minutes. */
async function renderAlerts({ competition = buildCompetition(), children = null } = {}) {
  const pushGateway = new LocalPushGateway();
  const competitionId = competition.id;
  const slots = [{ jumperName: 'Ana', position: 1, teamId: 'spain', teamName: 'Spain' }];
  const load = buildLoad(15, { competitionId, slots, callTime: getTimestampIn(17 * MINUTE_MS) });
  let revision = 1;
  const manifest = buildManifest({ revision, updatedAt: getTimestampIn(0), loads: [load] });
  addStar(competitionId, 'spain');
  const app = await renderScreen(
    <>
      <MessagingHost pushGateway={pushGateway} />
      {children}
    </>,
    { competition, responses: { [`GET /competitions/${competitionId}/manifest`]: manifest } },
  );

  async function emitDeskEvent(event, fields = {}) {
    if (event !== 'check-in') revision += 1;
    await app.socket.emitEvent(event, { competitionId, revision, updatedAt: getTimestampIn(0), ...fields });
    await advanceTime(10);
  }
  async function advanceWithCheckIns(minuteCount) {
    for (let minute = 0; minute < minuteCount; minute += 1) {
      await advanceTime(MINUTE_MS);
      await emitDeskEvent('check-in');
    }
  }
  return { ...app, pushGateway, competitionId, load, emitDeskEvent, advanceWithCheckIns };
}

describe('calls', () => {
  test('a starred team is alerted at 15 minutes, at 5 minutes and at boarding', async () => {
    const { load, emitDeskEvent, advanceWithCheckIns } = await renderAlerts();
    await advanceWithCheckIns(14);
    await emitDeskEvent('load', { load: { ...load, status: 'boarding' } });
    expect(listNotificationTitles()).toEqual([
      'Load 15: call in 15 min',
      'Load 15: call in 5 min',
      'Load 15 is boarding',
    ]);
  });

  test('without permission, a call that falls due in the background is shown on return', async () => {
    const { advanceWithCheckIns } = await renderAlerts();
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
    await changeAppState('background');
    await advanceWithCheckIns(4);
    await changeAppState('active');
    expect(screen.getByText(/Load 15: call in 13 min/)).toBeOnTheScreen();
  });

  test('a hold is alerted, and no call is while it lasts', async () => {
    const { emitDeskEvent, advanceWithCheckIns } = await renderAlerts();
    await emitDeskEvent('hold', { hold: { reason: 'wind', startedAt: getTimestampIn(0), reviewAt: null } });
    await advanceWithCheckIns(3);
    expect(listNotificationTitles()).toEqual(['Jumping is on hold: wind']);
  });

  test('a call that falls due on a stale manifest is alerted only once it is fresh again', async () => {
    const { emitDeskEvent, advanceWithCheckIns } = await renderAlerts();
    await advanceWithCheckIns(3);
    await advanceTime(10 * MINUTE_MS);
    expect(listNotificationTitles()).toHaveLength(1);
    await emitDeskEvent('check-in');
    expect(listNotificationTitles()).toHaveLength(2);
  });
});

describe('notices', () => {
  test('an alert that arrives twice is shown once', async () => {
    const { pushGateway, competitionId } = await renderAlerts();
    await pushGateway.emitNotice(competitionId);
    await pushGateway.emitNotice(competitionId);
    expect(listNotificationTitles()).toEqual(['Notice: Sierra Open']);
  });

  test('pressing the notification opens Notices', async () => {
    const { pushGateway, competitionId, view } = await renderAlerts();
    await pushGateway.emitNotice(competitionId);
    const [notification] = notifee.displayNotification.mock.lastCall;
    await act(() => handleBackgroundEvent({ type: EventType.PRESS, detail: { notification } }));
    expect(view.getPathname()).toBe(`/competitions/${competitionId}/notices`);
  });

  test('markup in a title stays text', async () => {
    const { pushGateway, competitionId } = await renderAlerts();
    await pushGateway.emitNotice(competitionId, { title: 'Wind <b' });
    const [{ body }] = notifee.displayNotification.mock.lastCall;
    expect(body).toBe(Platform.OS === 'android' ? 'Wind &lt;b' : 'Wind <b');
  });

  test('without permission the alert is a toast', async () => {
    const { pushGateway, competitionId } = await renderAlerts();
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.DENIED,
    });
    await pushGateway.emitNotice(competitionId);
    expect(screen.getByText(/Briefing moved/)).toBeOnTheScreen();
  });

  test('a kind that is turned off in Settings is not shown', async () => {
    const { pushGateway, competitionId } = await renderAlerts({ children: <AlertSettings /> });
    fireEvent.press(screen.getByRole('switch', { name: 'New notices' }));
    await pushGateway.emitNotice(competitionId);
    expect(listNotificationTitles()).toEqual([]);
  });
});

test('permission is requested at a new star and not at launch', async () => {
  const { competitionId } = await renderAlerts();
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  await act(async () => addStar(competitionId, 'italy'));
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test('the device registers with the gateway once', async () => {
  const { pushGateway } = await renderAlerts();
  expect(pushGateway.registeredDeviceIds).toEqual([expect.any(String)]);
});

test('an ended competition holds no topic', async () => {
  const { socket } = await renderAlerts({
    competition: buildCompetition({ endsAt: getTimestampIn(MINUTE_MS) }),
  });
  expect(socket.topics).toContain('alerts:sierra-open');
  await advanceTime(2 * MINUTE_MS);
  expect([...socket.topics]).toEqual([]);
});
