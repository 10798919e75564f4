import { MINUTE_MS } from '../constants/durations';
import type { Load, Slot } from '../models/manifest';
import { isAwaitingTakeoff, sortLoadsByCall } from './loadOrder';

export interface Call {
  load: Load;
  slot: Slot;
  /** The id and name of the starred athlete or team. */
  starredId: string;
  starredName: string;
}

/** Prefers a starred athlete to a starred team. */
export function findStarredCall(load: Load, starredIds: string[]): Call | null {
  for (const slot of load.slots) {
    if (slot.athleteId && starredIds.includes(slot.athleteId)) {
      return { load, slot, starredId: slot.athleteId, starredName: slot.jumperName };
    }
  }
  for (const slot of load.slots) {
    if (slot.teamId && slot.teamName && starredIds.includes(slot.teamId)) {
      return { load, slot, starredId: slot.teamId, starredName: slot.teamName };
    }
  }
  return null;
}

/** One call for each planned or boarding load with someone starred. Boarding loads come first. */
export function listCalls(loads: Load[], starredIds: string[]): Call[] {
  return sortLoadsByCall(loads.filter(isAwaitingTakeoff))
    .sort((first, second) => Number(second.status === 'boarding') - Number(first.status === 'boarding'))
    .flatMap((load) => findStarredCall(load, starredIds) ?? []);
}

export function findNextCall(loads: Load[], starredIds: string[]): Call | null {
  return listCalls(loads, starredIds)[0] ?? null;
}

/** The difference between the two HH:MM times that a jumper sees, and 0 once the call is due. */
export function getMinutesUntilCall({ callTime }: Pick<Load, 'callTime'>, nowMs: number): number {
  return Math.max(0, Math.floor(Date.parse(callTime) / MINUTE_MS) - Math.floor(nowMs / MINUTE_MS));
}
