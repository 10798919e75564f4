import type { Entrant, ScoreSheet } from '../models/results';
import { isGenderClass } from '../roster/classes';
import { groupBySortKey } from './sortKeys';

type ClassMember = Pick<Entrant, 'classes'>;

function getClassKey(className: string): string {
  return className.toLowerCase();
}

/** `className` ignores case. Null selects everyone. */
export function filterByClass<Item extends ClassMember>(entrants: Item[], className: string | null): Item[] {
  if (className === null) return entrants;
  const classKey = getClassKey(className);
  return entrants.filter(({ classes }) => classes.some((name) => getClassKey(name) === classKey));
}

/** The classes with standings of their own: genders, then the largest. One that holds everyone is left out. */
export function listClasses(entrants: ClassMember[]): string[] {
  const classNames = entrants.flatMap(({ classes }) => classes);
  const sizesByKey = new Map<string, number>();
  for (const key of classNames.map(getClassKey)) sizesByKey.set(key, (sizesByKey.get(key) ?? 0) + 1);

  const spellings = [...new Set(classNames)].sort().reverse();
  const namesByKey = new Map(spellings.map((name) => [getClassKey(name), name]));
  return [...namesByKey.values()]
    .sort()
    .map((name) => ({
      name,
      isGender: isGenderClass(getClassKey(name)),
      size: sizesByKey.get(getClassKey(name)) ?? 0,
    }))
    .filter(({ size }) => size < entrants.length)
    .sort((first, second) => Number(second.isGender) - Number(first.isGender) || second.size - first.size)
    .map(({ name }) => name);
}

/** Whether the classes split the entrants, as men and women do, or only select some, as junior does. */
function isDivided(entrants: ClassMember[]): boolean {
  const classKeys = listClasses(entrants).map(getClassKey);
  if (classKeys.length === 0) return false;
  return (
    classKeys.includes('men') ||
    entrants.every(({ classes }) => classes.some((name) => classKeys.includes(getClassKey(name))))
  );
}

/** Groups divided entrants by gender, or else by their largest class. Undivided entrants are one group. */
export function listDivisions<Item extends ClassMember>(entrants: Item[]): Item[][] {
  if (!isDivided(entrants)) return [entrants];
  const classKeys = listClasses(entrants).map(getClassKey);
  return groupBySortKey(entrants, ({ classes }) => [
    classKeys.findIndex((key) => classes.some((name) => getClassKey(name) === key)),
  ]);
}

/** Divided entrants win their medals in their classes, unless `hasCombinedMedals` adds a podium for all. */
export function awardsMedals({ discipline, entrants }: ScoreSheet, className: string | null): boolean {
  return className !== null || discipline.hasCombinedMedals || !isDivided(entrants);
}

/** The classes with a podium. Null stands for all entrants together. */
export function listMedalClasses(sheet: ScoreSheet): (string | null)[] {
  return [null, ...listClasses(sheet.entrants)].filter((className) => awardsMedals(sheet, className));
}

/** The standings to show first: those of the first class with a podium that `entrantId`, if given, is in. */
export function findMainClass(sheet: ScoreSheet, entrantId?: string): string | null {
  const entrants = sheet.entrants.filter(({ id }) => entrantId === undefined || id === entrantId);
  return listMedalClasses(sheet).find((className) => filterByClass(entrants, className).length > 0) ?? null;
}

/** Someone who competes but belongs to no class with a podium, such as an athlete without a gender. */
export function findEntrantWithoutPodium(sheet: ScoreSheet): Entrant | undefined {
  const podiumEntrants = new Set(
    listMedalClasses(sheet).flatMap((className) => filterByClass(sheet.entrants, className)),
  );
  return sheet.entrants.find((entrant) => !entrant.disqualified && !podiumEntrants.has(entrant));
}
