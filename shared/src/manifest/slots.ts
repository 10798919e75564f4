import type { Slot } from '../models/manifest';

/** The slots of one team, or of jumpers without one, in one round of one discipline. */
export interface SlotGroup extends Pick<Slot, 'teamId' | 'teamName' | 'disciplineName' | 'round'> {
  key: string;
  slots: Slot[];
}

export function groupSlotsByTeam(slots: Slot[]): SlotGroup[] {
  const groupsByKey = new Map<string, SlotGroup>();
  for (const slot of slots) {
    const { teamId, teamName, disciplineId, disciplineName, round } = slot;
    const key = [teamId, disciplineId, round].join();
    const group = groupsByKey.get(key) ?? { key, teamId, teamName, disciplineName, round, slots: [] };
    group.slots.push(slot);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

export function renumberSlots(slots: Slot[]): Slot[] {
  return slots.map((slot, index) => ({ ...slot, position: index + 1 }));
}
