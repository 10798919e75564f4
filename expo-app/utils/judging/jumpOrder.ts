import type { Identity } from '@loadcall/shared/models/results';

/** A random order in which each delegation stays together, because it boards one aircraft. */
export function drawJumpOrder<Item extends Identity>(entrants: Item[]): Item[] {
  const getGroupKey = ({ id, delegation }: Identity): string => delegation ?? id;
  const sortValuesByGroup = new Map(entrants.map((entrant) => [getGroupKey(entrant), Math.random()]));
  return entrants
    .map((entrant) => ({
      entrant,
      groupValue: sortValuesByGroup.get(getGroupKey(entrant)) ?? 0,
      value: Math.random(),
    }))
    .sort((first, second) => first.groupValue - second.groupValue || first.value - second.value)
    .map(({ entrant }) => entrant);
}
