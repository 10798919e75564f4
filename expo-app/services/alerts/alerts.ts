import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { AppState } from 'react-native';
import { markAlertHandled, useAlertStore, type AlertKind } from '@/store/alertStore';
import { showToast } from '@/store/toastStore';
import { localNotifier } from './localNotifier';
import type { LocalNotification } from './notifier';

export interface Alert extends Omit<LocalNotification, 'category'> {
  kind: AlertKind;
  /** The current screen shows the same information, so a toast would only repeat it. */
  isOnScreen?: boolean;
}

/** Resolves with false when the permission is missing or the system rejects the notification. */
async function tryShowNotification(notification: LocalNotification): Promise<boolean> {
  if (!(await localNotifier.hasPermission())) return false;
  return localNotifier.showNotification(notification).then(
    () => true,
    () => false,
  );
}

/** Shows each alert id once: as a notification, or as a toast when the system does not show it. */
export async function showAlert(t: TFunction, { kind, isOnScreen, ...content }: Alert): Promise<void> {
  // Nobody would see the toast. The alert stays unhandled, for another browser tab or the user's return.
  if (AppState.currentState === 'background' && !(await localNotifier.hasPermission())) return;
  const { disabledKinds, handledIds } = useAlertStore.getState();
  if (handledIds.includes(content.id)) return;
  markAlertHandled(content.id);
  if (disabledKinds.includes(kind)) return;

  const category = { id: kind, name: t(`alerts.kinds.${kind}`) };
  const isNotified = await tryShowNotification({ ...content, category });
  // A call always gets the toast too, because Do Not Disturb hides notifications without an error.
  if (kind !== 'call' && (isNotified || isOnScreen)) return;
  showToast({
    tone: kind === 'call' || kind === 'hold' ? 'warning' : 'info',
    message: `${content.title}\n${content.body}`,
    action: { label: t('alerts.open'), onPress: () => router.navigate(content.path) },
  });
}

/** Call this when the user has done something that leads to alerts. Later requests start from Settings. */
export function requestAlertPermissionOnce(): void {
  if (useAlertStore.getState().hasRequestedPermission) return;
  useAlertStore.setState({ hasRequestedPermission: true });
  void localNotifier.requestPermission();
}
