import { foldText, normalizeDigits } from '../text/normalize';

/** Equal for "007" and "7", because spreadsheets drop leading zeros. */
export function getBibKey(bib: string): string {
  return foldText(normalizeDigits(bib)).replace(/^0+(?=\d)/, '');
}

/** A delegation fields teams of the same name in several categories. */
export function getTeamKey({ name, category }: { name: string; category: string }): string {
  return `${foldText(name)}\n${foldText(category)}`;
}
