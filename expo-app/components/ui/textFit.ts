import { Dimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '@/store/settingsStore';

// Latin, Greek and Cyrillic. Arabic words are short, and Chinese and Korean break between characters.
const WORD_PATTERN = /[A-Za-z\u00C0-\u052F]+/g;
const AVERAGE_LETTER_WIDTH_EM = 0.58;
/** The horizontal padding of a button in a card on a page. */
const SURROUNDING_PADDING = 84;
/** The 200% that WCAG requires. A word that is too long even for this is broken. */
const MIN_FITTED_SCALE = 2;

/** Estimates the largest text scale at which each word of `text` fits on one line, in either orientation. */
export function getWordFitScale(text: string, fontSize: number): number {
  const { width, height } = Dimensions.get('window');
  const letterCount = Math.max(1, ...(text.match(WORD_PATTERN) ?? []).map((word) => word.length));
  const wordWidth = letterCount * AVERAGE_LETTER_WIDTH_EM * fontSize;
  const scale = (Math.min(width, height) - SURROUNDING_PADDING) / wordWidth;
  return Math.min(MAX_TEXT_SCALE, Math.max(MIN_FITTED_SCALE, scale));
}
