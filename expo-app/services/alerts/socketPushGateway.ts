import { getI18n } from 'react-i18next';
import { api } from '@/services/api/httpClient';
import { realtimeClient } from '@/services/realtime/realtimeClient';
import type { PushGateway } from './pushGateway';

/** Delivers the alerts of the `alerts` and `thread` topics that the app holds, so only while it runs. */
export const socketPushGateway: PushGateway = {
  register: (deviceId, token) =>
    api.post('/devices', { deviceId, pushToken: token, locale: getI18n().language }),
  onMessage: (handler) => realtimeClient.addEventListener('alert', handler),
};
