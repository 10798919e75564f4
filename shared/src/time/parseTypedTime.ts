import { normalizeDigits } from '../text/normalize';

const TYPED_TIME_PATTERN = /^([01]?\d|2[0-3])(?:[:.,h ]?([0-5]\d))?$/;

/** Returns `HH:MM` for a 24-hour time such as "9", "930", "9:30" or "09.30", and null for any other `text`. */
export function parseTypedTime(text: string): string | null {
  const [, hours, minutes = '00'] = TYPED_TIME_PATTERN.exec(normalizeDigits(text).trim()) ?? [];
  return hours === undefined ? null : `${hours.padStart(2, '0')}:${minutes}`;
}
