export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a press opens. */
  path: string;
  /** Android lists each category under `name` in the system's settings. */
  category: { id: string; name: string };
}

export interface Notifier {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** The path of a notification whose press launched the app and reaches no listener. */
  getLaunchPath: () => Promise<string | null>;
  /** Returns a function that removes `listener`. */
  addPressListener: (listener: (path: string) => void) => () => void;
}
