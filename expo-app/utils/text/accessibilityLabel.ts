/** Joins facts into one sentence for the screen reader, and skips the missing ones. */
export function joinLabelParts(parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
