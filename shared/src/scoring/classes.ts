import type { Entrant, ScoreSheet } from '../models/results';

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

/** The classes with standings of their own, largest first. One that holds everyone would repeat the whole. */
export function listClasses(entrants: ClassMember[]): string[] {
  const classNames = entrants.flatMap(({ classes }) => classes);
  const sizesByKey = new Map<string, number>();
  for (const key of classNames.map(getClassKey)) sizesByKey.set(key, (sizesByKey.get(key) ?? 0) + 1);

  const spellings = [...new Set(classNames)].sort().reverse();
  const namesByKey = new Map(spellings.map((name) => [getClassKey(name), name]));
  return [...namesByKey.values()]
    .sort()
    .map((name) => ({ name, size: sizesByKey.get(getClassKey(name)) ?? 0 }))
    .filter(({ size }) => size < entrants.length)
    .sort((first, second) => second.size - first.size)
    .map(({ name }) => name);
}

export function awardsMedals({ discipline, entrants }: ScoreSheet, className: string | null): boolean {
  return className !== null || discipline.hasCombinedMedals || listClasses(entrants).length === 0;
}
