import type { AxiosAdapter } from 'axios';
import { AppState } from 'react-native';
import { addOnlineListener } from '@/store/connectionStore';
import { getCredentials, useCredentialsStore } from '@/store/credentialsStore';
import { getDeviceId } from '@/store/deviceStore';
import { waitForPersistedStores } from '@/store/persistedStore';
import { startRightsMonitor } from './access/rights';
import { configureApi } from './api/httpClient';
import { queryClient, refetchStaleQueries } from './api/queryClient';
import { QueryPersistence } from './api/queryPersistence';
import { startReachabilityMonitor } from './api/reachability';
import { startFileCache } from './files/fileCache';
import { startScoreSync } from './judging/scoreSync';
import { startPassSync } from './pass/passSync';
import { realtimeClient } from './realtime/realtimeClient';
import type { SocketFactory } from './realtime/socket';

export interface DataServices {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  createSocket: SocketFactory;
  httpAdapter?: AxiosAdapter;
}

/** A suspended app's socket can be dead without having closed. */
function reconnectOnForeground(): () => void {
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInBackground = true;
    if (state !== 'active' || !wasInBackground) return;
    wasInBackground = false;
    realtimeClient.reconnect();
    void refetchStaleQueries();
  });
  return () => subscription.remove();
}

function reconnectOnNewCredentials(): () => void {
  let previousCredentials = JSON.stringify(getCredentials());
  return useCredentialsStore.subscribe(() => {
    const credentials = JSON.stringify(getCredentials());
    if (credentials !== previousCredentials) realtimeClient.reconnect();
    previousCredentials = credentials;
  });
}

/** Loads what the device has stored and connects it to the server. Returns a function that stops it. */
export async function startDataLayer(services: DataServices): Promise<() => void> {
  configureApi(services.serverUrl, services.httpAdapter);
  await waitForPersistedStores();
  getDeviceId();
  const stopFunctions = [
    await new QueryPersistence(queryClient).start(),
    startReachabilityMonitor(),
    startFileCache(),
    startRightsMonitor(),
    startPassSync(),
    startScoreSync(),
    realtimeClient.start(services.createSocket),
    reconnectOnForeground(),
    reconnectOnNewCredentials(),
    addOnlineListener(() => void refetchStaleQueries()),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
