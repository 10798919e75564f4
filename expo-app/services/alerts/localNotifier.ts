import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import tokens from '@/constants/tokens.json';
import type { Notifier } from './notifier';

let pressListener: ((path: string) => void) | null = null;
/** A press can start the app, and then arrives before there is a listener. */
let pendingPath: string | null = null;

function getPath(notification: Notification | undefined): string | null {
  const path = notification?.data?.path;
  return typeof path === 'string' ? path : null;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  const path = getPath(detail.notification);
  if (type !== EventType.PRESS || !path) return;
  if (pressListener) pressListener(path);
  else pendingPath = path;
}

/** On Android, notifee parses a title or body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

export const localNotifier: Notifier = {
  async hasPermission() {
    return (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async requestPermission() {
    return (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async showNotification({ id, title, body, path, category }) {
    const channelId = await notifee.createChannel({
      ...category,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title: encodeText(title),
      body: encodeText(body),
      data: { path },
      android: {
        channelId,
        smallIcon: 'notification_icon',
        color: tokens.light.accent,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },
  async getLaunchPath() {
    // iOS keeps the press event until the app listens, and Android does not.
    return Platform.OS === 'android' ? getPath((await notifee.getInitialNotification())?.notification) : null;
  },
  addPressListener(listener) {
    pressListener = listener;
    if (pendingPath) listener(pendingPath);
    pendingPath = null;
    return () => {
      pressListener = null;
    };
  },
};
