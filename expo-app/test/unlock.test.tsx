import { describe, expect, jest, test } from '@jest/globals';
import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { ScanScreen } from '@/components/access/ScanScreen';
import { UnlockScreen } from '@/components/access/UnlockScreen';
import { PassCheckScreen } from '@/components/pass/PassCheckScreen';
import { getCredentials } from '@/store/credentialsStore';
import { useFollowStore } from '@/store/followStore';
import { usePassStore } from '@/store/passStore';
import { pressButton } from './support/actions';
import { ErrorResponse } from './support/fakeApi';
import { buildCompetition, buildPass } from './support/records';
import { advanceTime, renderScreen } from './support/renderApp';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
  CameraView: 'CameraView',
}));

const competition = buildCompetition({ id: '3f2b8c1e-5a47-4d09-9c63-7e1a2b4c6d8f' });
const ACCESS_ROUTE = `POST /competitions/${competition.id}/access`;
const CHECK_ROUTE = `POST /competitions/${competition.id}/passes/check`;
const LINK = `https://loadcall.test/competitions/${competition.id}/unlock#ACDEF34679`;
const WRONG_CODE_RESPONSE = new ErrorResponse(403, 'invalid_code');

function renderUnlock(response) {
  return renderScreen(<UnlockScreen />, { competition, responses: { [ACCESS_ROUTE]: response } });
}

async function submitTypedCode() {
  fireEvent.changeText(screen.getByLabelText('Invitation code'), 'acdef-34679');
  await pressButton('Unlock');
}

/** Fires the camera's callback 30 times in one second. */
async function scanPayload(data) {
  const { onBarcodeScanned } = screen.getByTestId('camera').props;
  for (let frameIndex = 0; frameIndex < 30; frameIndex += 1)
    setTimeout(() => onBarcodeScanned({ data }), frameIndex * 33);
  await advanceTime(1000);
}

function refuseCameraOnce() {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false, canAskAgain: false });
}

describe('Unlock', () => {
  test('30 scans of one wrong QR code send one request', async () => {
    const { api } = await renderUnlock(WRONG_CODE_RESPONSE);
    await pressButton('Scan QR code');
    await scanPayload(LINK);

    expect(api.listRequests(ACCESS_ROUTE)).toHaveLength(1);
    expect(screen.getByText('Code not valid for this competition')).toBeOnTheScreen();
  });

  test('a code can be typed after the camera is refused', async () => {
    refuseCameraOnce();
    const { api } = await renderUnlock(WRONG_CODE_RESPONSE);
    await pressButton('Scan QR code');
    await submitTypedCode();

    expect(screen.getByText(/The camera is not available/)).toBeOnTheScreen();
    expect(api.requests.find(({ route }) => route === ACCESS_ROUTE).body.code).toBe('ACDEF34679');
  });

  test('Allow camera opens the system settings after a permanent refusal', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    refuseCameraOnce();
    refuseCameraOnce();
    await renderUnlock(WRONG_CODE_RESPONSE);
    await pressButton('Scan QR code');
    await pressButton('Allow camera');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('a lockout reported by the server disables the form until it ends', async () => {
    const lockedUntil = new Date(Date.now() + MINUTE_MS).toISOString();
    await renderUnlock(new ErrorResponse(429, 'device_locked', { lockedUntil }));
    await submitTypedCode();
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();

    await advanceTime(MINUTE_MS + 1000);
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  });
});

describe('a personal code', () => {
  const pass = buildPass(competition.id);
  const { participantId, eventId, athleteId } = pass;
  const access = {
    participantId,
    eventId,
    athleteId,
    competitionId: competition.id,
    competitionIds: [competition.id],
    token: 'access-token',
    pass,
  };

  test('stores the token and the pass', async () => {
    await renderUnlock(access);
    await submitTypedCode();

    expect(getCredentials().accessTokens).toEqual(['access-token']);
    expect(usePassStore.getState().passes).toEqual([pass]);
  });

  test('stars the holder and their teams, and follows the event', async () => {
    await renderUnlock(access);
    await submitTypedCode();

    expect(useFollowStore.getState()).toMatchObject({
      starredIds: ['athlete-1', 'team-1'],
      follows: [{ id: competition.id }, { kind: 'event', id: eventId }],
    });
  });
});

test('Scan code sends a wrong code once, also when it comes back into view', async () => {
  const { api } = await renderScreen(<ScanScreen />, {
    competition,
    responses: { [ACCESS_ROUTE]: WRONG_CODE_RESPONSE },
  });
  await scanPayload(LINK);
  await advanceTime(5000);
  await scanPayload(LINK);

  expect(api.listRequests(ACCESS_ROUTE)).toHaveLength(1);
  expect(screen.getByText('Code not valid for this competition')).toBeOnTheScreen();
});

describe('pass check', () => {
  const responses = { [CHECK_ROUTE]: { ...buildPass(competition.id), valid: true, isEntered: true } };

  test('a pass is checked once each time it comes into view', async () => {
    const { api } = await renderScreen(<PassCheckScreen />, { competition, responses });
    await scanPayload('loadcall-pass:1');
    await advanceTime(5000);
    await scanPayload('loadcall-pass:1');

    expect(api.listRequests(CHECK_ROUTE)).toHaveLength(2);
  });

  test('a failed request shows neither verdict', async () => {
    const { api } = await renderScreen(<PassCheckScreen />, { competition, responses });
    await scanPayload('loadcall-pass:1');
    expect(screen.getByText('Valid pass')).toBeOnTheScreen();

    api.isOffline = true;
    await scanPayload('loadcall-pass:2');
    expect(screen.queryByText(/valid pass/i)).toBeNull();
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  });
});
