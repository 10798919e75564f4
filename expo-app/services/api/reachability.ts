import NetInfo from '@react-native-community/netinfo';
import { useConnectionStore } from '@/store/connectionStore';
import { api, getServerUrl } from './httpClient';

const PROBE_INTERVAL_MS = 4000;

let pendingProbe: Promise<void> | null = null;

/** Updates `isOnline`, which every request does as a side effect. */
export function probeServer(): Promise<void> {
  function clearPendingProbe(): void {
    pendingProbe = null;
  }
  pendingProbe ??= api.get('/health').then(clearPendingProbe, clearPendingProbe);
  return pendingProbe;
}

/** Probes our server when the device's network changes, and repeatedly while it does not answer. */
export function startReachabilityMonitor(): () => void {
  // NetInfo's own probe goes to a third party by default, and would poll during a closed competition.
  NetInfo.configure({ reachabilityUrl: `${getServerUrl()}/api/health`, reachabilityShouldRun: () => false });
  let previousNetwork: string | null = null;
  const removeListener = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (previousNetwork !== null && network !== previousNetwork) void probeServer();
    previousNetwork = network;
  });
  const timer = setInterval(() => {
    if (!useConnectionStore.getState().isOnline) void probeServer();
  }, PROBE_INTERVAL_MS);

  return () => {
    removeListener();
    clearInterval(timer);
  };
}
