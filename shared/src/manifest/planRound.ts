import { MINUTE_MS } from '../constants/durations';
import type { Aircraft, JumpGroup, RoundPlan, Slot } from '../models/manifest';
import { renumberSlots } from './slots';

export interface PlannedLoad {
  aircraft: string;
  callTime: string;
  slots: Slot[];
}

export interface PlannedRound {
  loads: PlannedLoad[];
  /** The groups that fit in none of the aircraft. An aircraft without a capacity takes nobody. */
  oversizedGroups: JumpGroup[];
}

function canCarry({ capacity }: Aircraft, slotCount: number): boolean {
  return slotCount <= (capacity ?? 0);
}

/** Fills the aircraft in turn with whole groups, in jump order. */
export function planRound(
  groups: JumpGroup[],
  fleet: Aircraft[],
  { firstCallTime, intervalMinutes }: Pick<RoundPlan, 'firstCallTime' | 'intervalMinutes'>,
): PlannedRound {
  const oversizedGroups = groups.filter(
    ({ slots }) => !fleet.some((aircraft) => canCarry(aircraft, slots.length)),
  );
  const queue = groups.filter((group) => !oversizedGroups.includes(group));
  const loads: PlannedLoad[] = [];
  while (queue.length > 0) {
    for (const aircraft of fleet) {
      const slots: Slot[] = [];
      while (queue[0] && canCarry(aircraft, slots.length + queue[0].slots.length)) {
        slots.push(...queue[0].slots);
        queue.shift();
      }
      if (slots.length === 0) continue;
      const callMs = Date.parse(firstCallTime) + loads.length * intervalMinutes * MINUTE_MS;
      loads.push({
        aircraft: aircraft.name,
        callTime: new Date(callMs).toISOString(),
        slots: renumberSlots(slots),
      });
    }
  }
  return { loads, oversizedGroups };
}
