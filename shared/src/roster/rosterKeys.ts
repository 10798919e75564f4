import { foldText, normalizeDigits } from '../text/normalize';

/** Removes a leading "#", and the decimals and grouping that a spreadsheet adds to a whole number. */
export function parseBib(text: string): string | null {
  const bib = normalizeDigits(text.normalize('NFKC').trim())
    .replace(/^[#'] ?/, '')
    .replace(/(?<=\d)[.,]0{1,2}$/, '')
    .replace(/^(\d{1,3})[., '’](\d{3})$/, '$1$2');
  return bib || null;
}

/** Equal for "007" and "7", because spreadsheets drop leading zeros. */
export function getBibKey(bib: string): string {
  return foldText(parseBib(bib) ?? '').replace(/^0+(?=\d)/, '');
}

/** A delegation fields teams of the same name in several categories. */
export function getTeamKey({ name, category }: { name: string; category: string }): string {
  return `${foldText(name)}\n${foldText(category)}`;
}
