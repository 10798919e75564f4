import type { Notifier } from './notifier';

// Browsers expose these only to secure origins, and Safari on iOS only to an installed web app.
const isSupported = 'Notification' in window;
const serviceWorker: ServiceWorkerContainer | undefined = navigator.serviceWorker;

let pressListener: ((path: string) => void) | null = null;

// public/notificationClick.js posts this message.
serviceWorker?.addEventListener('message', ({ data }: MessageEvent<{ notificationPath?: string }>) => {
  if (data.notificationPath) pressListener?.(data.notificationPath);
});

export const localNotifier: Notifier = {
  hasPermission: async () => isSupported && Notification.permission === 'granted',
  requestPermission: async () => isSupported && (await Notification.requestPermission()) === 'granted',
  async showNotification({ id, title, body, path }) {
    const options = { body, tag: id, data: { path } };
    // Mobile browsers show notifications only through a service worker.
    const registration = await serviceWorker?.getRegistration();
    if (registration?.active) return registration.showNotification(title, options);
    const notification = new Notification(title, options);
    notification.addEventListener('click', () => {
      notification.close();
      window.focus();
      pressListener?.(path);
    });
  },
  getLaunchPath: async () => null,
  addPressListener(listener) {
    pressListener = listener;
    return () => {
      pressListener = null;
    };
  },
};
