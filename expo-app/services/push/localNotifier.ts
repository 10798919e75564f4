import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import type { Notifier } from './notifier';

let pressListener: ((path: string) => void) | null = null;
/** A press can start the app, and then arrives before there is a listener. */
let pendingPath: string | null = null;

async function handleEvent({ type, detail }: Event): Promise<void> {
  const path = detail.notification?.data?.path;
  if (type !== EventType.PRESS || typeof path !== 'string') return;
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
      android: { channelId, pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    });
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
