import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { BackHandler, Keyboard, Modal, Platform, ScrollView, TextInput } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { Overlays } from '@/components/ui/Overlays';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { confirmAction } from '@/store/confirmStore';
import { showToast } from '@/store/toastStore';
import { renderRoutes, renderScreen } from './support/renderApp';

function ChangedForm() {
  useUnsavedChangesGuard(true);
  return <Overlays />;
}

async function openChangedForm() {
  const { view } = await renderRoutes(
    { _layout: () => <Stack />, index: () => null, form: ChangedForm },
    '/',
  );
  act(() => router.push('/form'));
  return view;
}

/** Shortens the viewport to 300 points around a focused input, and returns the scroll calls. */
async function openKeyboard({ top, height }) {
  await renderScreen(<ScrollBody />);
  const measureLayout = (_content, onSuccess) => onSuccess(0, top, 358, height);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({ measureLayout } as never);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  return scrollView.instance.scrollTo.mock.calls;
}

afterEach(() => {
  jest.clearAllMocks();
});

test('a toast shows inside the open dialog, which would otherwise cover it', async () => {
  await renderScreen(<Dialog title="Aircraft" onClose={jest.fn()} />);

  act(() => showToast({ tone: 'danger', message: 'Not saved' }));

  expect(screen.UNSAFE_getByType(Dialog).findAllByProps({ children: 'Not saved' })).not.toEqual([]);
});

if (Platform.OS === 'android') {
  test('Back closes a dialog', async () => {
    const onClose = jest.fn();
    await renderScreen(<Dialog title="Aircraft" onClose={onClose} />);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('Back on a changed form asks before leaving', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const view = await openChangedForm();

    await act(async () => addBackListener.mock.lastCall![1]());

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
    expect(view.getPathname()).toBe('/form');
  });
}

if (Platform.OS === 'ios') {
  test('a dialog and its confirmation present no view controller', async () => {
    await renderScreen(<Dialog title="Aircraft" onClose={jest.fn()} />);

    act(() => void confirmAction({ title: 'Delete the aircraft?', confirmLabel: 'Delete' }));

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  test('a dialog dismisses the keyboard of the form below it', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await renderScreen(<Dialog title="Aircraft" onClose={jest.fn()} />);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('a swipe back from a changed form is cancelled and asks before leaving', async () => {
    await openChangedForm();
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });

    fireEvent(nativeScreen!, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test.each([
    ['above the keyboard stays in place', { top: 100, height: 48 }, []],
    ['under the keyboard scrolls into view', { top: 500, height: 48 }, [[{ y: 280 }]]],
    ['taller than the viewport shows its start', { top: 500, height: 400 }, [[{ y: 468 }]]],
  ])('a focused input %s', async (_description, frame, expectedScrollCalls) => {
    expect(await openKeyboard(frame)).toEqual(expectedScrollCalls);
  });
}
