import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { markAlertHandled, useAlertStore, type AlertKind } from '@/store/alertStore';
import { showToast } from '@/store/toastStore';
import { localNotifier } from './localNotifier';
import type { LocalNotification } from './notifier';

export interface Alert extends Omit<LocalNotification, 'category'> {
  kind: AlertKind;
  /** The current screen shows the same information, so a toast would only repeat it. */
  isOnScreen?: boolean;
}

/** Shows each alert id once: as a notification, or as a toast when the system does not show it. */
export async function showAlert(t: TFunction, { kind, isOnScreen, ...content }: Alert): Promise<void> {
  const { disabledKinds, handledIds } = useAlertStore.getState();
  if (handledIds.includes(content.id)) return;
  markAlertHandled(content.id);
  if (disabledKinds.includes(kind)) return;

  function showInApp(): void {
    if (isOnScreen) return;
    showToast({
      tone: kind === 'call' || kind === 'hold' ? 'warning' : 'info',
      message: `${content.title}\n${content.body}`,
      action: { label: t('alerts.open'), onPress: () => router.navigate(content.path) },
    });
  }
  if (!(await localNotifier.hasPermission())) return showInApp();
  const category = { id: kind, name: t(`alerts.kinds.${kind}`) };
  await localNotifier.showNotification({ ...content, category }).catch(showInApp);
}

/** Call this when the user has done something that leads to alerts. Later requests start from Settings. */
export function requestAlertPermissionOnce(): void {
  if (useAlertStore.getState().hasRequestedPermission) return;
  useAlertStore.setState({ hasRequestedPermission: true });
  void localNotifier.requestPermission();
}
