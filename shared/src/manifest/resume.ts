import { HOUR_MS, MINUTE_MS } from '../constants/durations';
import { MAX_SHIFT_MINUTES } from '../constants/manifest';
import type { Hold, Load } from '../models/manifest';
import { sortLoadsByCall } from './loadOrder';

const OVERNIGHT_GAP_MS = 6 * HOUR_MS;
export const SHIFT_STEP_MINUTES = 5;

export interface ShiftedCall {
  load: Load;
  callTime: string;
}

/** The new time of every waiting call. Loads after an overnight gap belong to the next day and stay. */
export function shiftWaitingCalls(loads: Load[], shiftMinutes: number, nowMs: number): ShiftedCall[] {
  const shiftedCalls: ShiftedCall[] = [];
  let previousCallMs = nowMs;
  for (const load of sortLoadsByCall(loads.filter(({ status }) => status === 'planned'))) {
    const callMs = Date.parse(load.callTime);
    if (callMs - previousCallMs > OVERNIGHT_GAP_MS) break;
    const shiftedCallMs = callMs + shiftMinutes * MINUTE_MS;
    shiftedCalls.push({ load, callTime: new Date(shiftedCallMs).toISOString() });
    previousCallMs = Math.max(nowMs, shiftedCallMs);
  }
  return shiftedCalls;
}

/** The length of the hold rounded up, so that nobody gets less notice than they had when it began. */
export function suggestShiftMinutes(hold: Hold, nowMs: number): number {
  const heldMinutes = Math.max(0, nowMs - Date.parse(hold.startedAt)) / MINUTE_MS;
  return Math.min(MAX_SHIFT_MINUTES, Math.ceil(heldMinutes / SHIFT_STEP_MINUTES) * SHIFT_STEP_MINUTES);
}
