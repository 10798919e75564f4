import { useLanguageStore } from '@/store/languageStore';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RTL_LETTER_PATTERN = /[\u0590-\u08FF]/;

/** Keeps `text` in its own direction where the surrounding text may run the other way. */
export function isolateText(text: string): string {
  const canMixDirections = useLanguageStore.getState().isRtl || RTL_LETTER_PATTERN.test(text);
  return canMixDirections ? FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
}

/** Joins independent facts with a middle dot, in reading order, and skips the missing ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  const directionMark = useLanguageStore.getState().isRtl ? '\u200F' : '';
  return details.flatMap((detail) => (detail ? directionMark + isolateText(detail) : [])).join(' · ');
}
