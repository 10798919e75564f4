import { getMinutesUntilCall, listCalls, type Call } from '../manifest/nextCall';
import type { Load, Manifest } from '../models/manifest';

/** Ascending, so that the first match is the closest to the call. */
const ALERT_THRESHOLD_MINUTES = [5, 15];

export interface CallAlert extends Call {
  /** Changes at each threshold, at boarding, and when the call time moves. */
  id: string;
  minutesUntilCall: number;
}

function getAlertId(load: Load, minutesUntilCall: number): string | null {
  if (load.status === 'boarding') return `call:${load.id}:boarding`;
  const threshold = ALERT_THRESHOLD_MINUTES.find((minutes) => minutesUntilCall <= minutes);
  return threshold ? `call:${load.id}:${load.callTime}:${threshold}` : null;
}

/** The alerts that apply at `nowMs`. The caller shows each id once. */
export function listCallAlerts(
  { hold, loads }: Pick<Manifest, 'hold' | 'loads'>,
  starredIds: string[],
  nowMs: number,
): CallAlert[] {
  if (hold) return [];
  return listCalls(loads, starredIds).flatMap((call) => {
    const minutesUntilCall = getMinutesUntilCall(call.load, nowMs);
    const id = getAlertId(call.load, minutesUntilCall);
    return id ? { ...call, id, minutesUntilCall } : [];
  });
}
