import { createPersistedStore } from './persistedStore';

const MAX_HANDLED_ID_COUNT = 300;

export const ALERT_KINDS = ['call', 'hold', 'notice', 'message'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

interface AlertState {
  disabledKinds: AlertKind[];
  handledIds: string[];
  hasRequestedPermission: boolean;
}

export const useAlertStore = createPersistedStore<AlertState>('alerts', {
  disabledKinds: [],
  handledIds: [],
  hasRequestedPermission: false,
});

export function setAlertKindEnabled(kind: AlertKind, isEnabled: boolean): void {
  const otherKinds = useAlertStore.getState().disabledKinds.filter((disabledKind) => disabledKind !== kind);
  useAlertStore.setState({ disabledKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
}

export function markAlertHandled(alertId: string): void {
  useAlertStore.setState(({ handledIds }) => ({
    handledIds: [...handledIds, alertId].slice(-MAX_HANDLED_ID_COUNT),
  }));
}
