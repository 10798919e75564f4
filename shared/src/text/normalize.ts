// Letters whose stroke or ligature Unicode decomposition leaves in place.
const UNDECOMPOSED_LETTERS: Record<string, string> = {
  ł: 'l',
  đ: 'd',
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

/** Removes differences of case, accents, typography and spacing, for searching and for matching names. */
export function foldText(text: string): string {
  return text
    .replace(/[‘’ʼ´`]/g, "'")
    .replace(/\p{Pd}/gu, '-')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[łđøıßæœς]/g, (letter) => UNDECOMPOSED_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** True when every word of `query` occurs in one of `fields`. An empty query matches everything. */
export function matchesQuery(query: string, fields: (string | null | undefined)[]): boolean {
  const searchedText = foldText(fields.join(' '));
  return foldText(query)
    .split(' ')
    .every((word) => searchedText.includes(word));
}

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** The canonical form of a typed invitation or sign-in code. */
export function normalizeCode(code: string): string {
  return normalizeDigits(code.normalize('NFKC'))
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
}
