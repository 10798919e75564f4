/** The masked name of a person without delegation and bib. The app shows its translation. */
export const GUEST_NAME = 'Guest';

/** What followers get in place of a person's name where Teams is reserved. */
export function getMaskedName({
  delegation,
  bib,
}: {
  delegation?: string | null;
  bib?: string | null;
}): string {
  return [delegation, bib && `#${bib}`].filter(Boolean).join(' ') || GUEST_NAME;
}
