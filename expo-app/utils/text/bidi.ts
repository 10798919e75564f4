import { useLanguageStore } from '@/store/languageStore';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200F';
const RTL_LETTER_PATTERN = /[\u0590-\u08FF]/;

/** Keeps `text` in its own direction where the surrounding text may run the other way. */
export function isolateText(text: string): string {
  const canMixDirections = useLanguageStore.getState().isRtl || RTL_LETTER_PATTERN.test(text);
  return canMixDirections ? FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
}

/** Gives `text` the app's direction. Without a mark, a text of isolated values alone runs left to right. */
export function markDirection(text: string): string {
  const needsMark = useLanguageStore.getState().isRtl && text.startsWith(FIRST_STRONG_ISOLATE);
  return needsMark ? RIGHT_TO_LEFT_MARK + text : text;
}

/** Joins independent facts with a middle dot, in reading order, and skips the missing ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.flatMap((detail) => (detail ? markDirection(isolateText(detail)) : [])).join(' · ');
}
