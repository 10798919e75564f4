import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { advanceTime } from './renderApp';

/** Presses a button, and lets the requests that it causes complete. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  // The second step covers the effects of what the first one rendered.
  await advanceTime(10);
  await advanceTime(10);
}

export async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}
