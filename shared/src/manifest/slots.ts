import type { Slot } from '../models/manifest';

/** The slots of one team, or of jumpers without one, in one round of one discipline. */
export interface SlotGroup extends Pick<
  Slot,
  'teamId' | 'teamName' | 'disciplineName' | 'round' | 'isJumpOff'
> {
  key: string;
  slots: Slot[];
}

/** Identifies one round or jump-off of one discipline. */
export function getJumpKey({
  disciplineId,
  round,
  isJumpOff,
}: Pick<Slot, 'disciplineId' | 'round' | 'isJumpOff'>): string {
  return [disciplineId, isJumpOff ? 'jump-off' : 'round', round].join('_');
}

export function groupSlotsByTeam(slots: Slot[]): SlotGroup[] {
  const groupsByKey = new Map<string, SlotGroup>();
  for (const slot of slots) {
    const { teamId, teamName, disciplineName, round, isJumpOff } = slot;
    const key = `${teamId} ${getJumpKey(slot)}`;
    const group = groupsByKey.get(key) ?? {
      key,
      teamId,
      teamName,
      disciplineName,
      round,
      isJumpOff,
      slots: [],
    };
    group.slots.push(slot);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

export function renumberSlots(slots: Slot[]): Slot[] {
  return slots.map((slot, index) => ({ ...slot, position: index + 1 }));
}
