import type { PushMessage } from '@loadcall/shared/models/push';

export interface PushGateway {
  /** Stores the Device record on the server. `token` is for a gateway that has a push token. */
  register: (deviceId: string, token?: string) => Promise<void>;
  /** A message can arrive more than once, with the same `id`. Returns a function that removes `handler`. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
}
