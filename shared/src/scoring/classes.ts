import type { Entrant } from '../models/results';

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

/** The classes that have standings of their own. One that holds every entrant would only repeat the whole. */
export function listClasses(entrants: ClassMember[]): string[] {
  const spellings = [...new Set(entrants.flatMap(({ classes }) => classes))].sort().reverse();
  const namesByKey = new Map(spellings.map((name) => [getClassKey(name), name]));
  return [...namesByKey.values()]
    .filter((name) => filterByClass(entrants, name).length < entrants.length)
    .sort();
}
