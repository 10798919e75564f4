import { STANDARD_CLASSES, type StandardClass } from '../constants/roster';
import { foldText } from '../text/normalize';

// "H" is absent on purpose: where it stands for a man, "M" can stand for a woman.
const CLASS_SPELLINGS: Record<StandardClass, string[]> = {
  men: "m male man men mens men's mannlich herren homme masculin masculino hombre maschio uomo muz м".split(
    ' ',
  ),
  women:
    "f w z female woman women womens women's ladies weiblich damen femme feminin femenino feminino mujer femmina donna zena ж".split(
      ' ',
    ),
  junior: 'j jr jr. jun jun. junior juniors junioren'.split(' '),
};

export function isStandardClass(className: string): className is StandardClass {
  return STANDARD_CLASSES.some((standardClass) => standardClass === className);
}

export function isGenderClass(className: string): boolean {
  return className === 'men' || className === 'women';
}

function findStandardClass(word: string): StandardClass | undefined {
  const spelling = foldText(word);
  return STANDARD_CLASSES.find((className) => CLASS_SPELLINGS[className].includes(spelling));
}

/** Splits a typed list, such as "Women, Junior". */
export function splitList(text: string): string[] {
  return text
    .split(/[,;/+&،，、]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Reads "F" as women and "Junior women" as two classes. Any other class is kept, in lower case. */
export function parseClasses(text: string): string[] {
  const classes = splitList(text).flatMap((item): string[] => {
    const standardClasses = item.split(' ').map(findStandardClass);
    return standardClasses.every((className) => className !== undefined)
      ? standardClasses
      : [item.toLowerCase()];
  });
  return [...new Set(classes)];
}

/** Adds `addedClasses` to `classes`. An added gender replaces the other one. */
export function mergeClasses(classes: string[], addedClasses: string[]): string[] {
  const addedGender = addedClasses.find(isGenderClass);
  const keptClasses = classes.filter(
    (className) => !addedGender || !isGenderClass(className) || className === addedGender,
  );
  return [...new Set([...keptClasses, ...addedClasses])];
}
