import { describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { PassScreen } from '@/components/pass/PassScreen';
import { useFollowStore } from '@/store/followStore';
import { savePass } from '@/store/passStore';
import { changeAppState } from './support/actions';
import { ErrorResponse } from './support/fakeApi';
import { buildPass } from './support/records';
import { advanceTime, renderScreen } from './support/renderApp';

const mockDisplay = { systemBrightness: 0.4, brightness: 0.4 };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockDisplay.brightness,
  setBrightnessAsync: async (brightness) => {
    mockDisplay.brightness = brightness;
  },
  restoreSystemBrightnessAsync: async () => {
    if (require('react-native').Platform.OS === 'android')
      mockDisplay.brightness = mockDisplay.systemBrightness;
  },
}));

const pass = buildPass('sierra-open');

function renderPass(syncResponse = { passes: [], revokedPayloads: [] }, isOffline = false) {
  savePass(pass);
  return renderScreen(<PassScreen />, { isOffline, responses: { 'POST /passes/sync': syncResponse } });
}

test('the pass shows the holder, event, category and QR code offline', async () => {
  await renderPass(undefined, true);

  for (const text of ['Lucía Ortega', 'Sierra Games', 'Athlete'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByLabelText('QR code of the pass')).toBeOnTheScreen();
});

test('the pass is kept during a server outage', async () => {
  await renderPass(new ErrorResponse(503, 'unavailable'));

  expect(screen.getByText('Lucía Ortega')).toBeOnTheScreen();
});

test('the pass is removed when the server confirms its revocation', async () => {
  await renderPass({ passes: [], revokedPayloads: [pass.qrPayload] });

  expect(screen.getByText('No pass on this device')).toBeOnTheScreen();
});

test('a team that the holder joins later is starred', async () => {
  const { participantId, eventId, athleteId } = pass;
  const participations = [{ participantId, eventId, athleteId, competitionIds: ['sierra-open'] }];
  const passes = [{ ...pass, teamIds: [...pass.teamIds, 'team-2'] }];
  savePass(pass);
  await renderScreen(<PassScreen />, {
    viewer: { account: null, participations },
    responses: { 'POST /passes/sync': { passes, revokedPayloads: [] } },
  });

  expect(useFollowStore.getState().starredIds).toEqual(['team-2']);
});

describe('brightness', () => {
  test('is at its maximum on the pass and restored on leaving', async () => {
    await renderPass();
    expect(mockDisplay.brightness).toBe(1);

    act(() => router.push('/settings'));
    await advanceTime(10);
    expect(mockDisplay.brightness).toBe(mockDisplay.systemBrightness);
  });

  test('is restored when the app goes to the background', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await renderPass();

    await changeAppState('background');
    await advanceTime(10);
    expect(mockDisplay.brightness).toBe(mockDisplay.systemBrightness);
  });
});
