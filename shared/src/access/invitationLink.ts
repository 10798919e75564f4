import { normalizeCode } from '../text/normalize';

export interface Invitation {
  competitionId: string;
  code: string;
}

const CODE_PATTERN = /^[A-Z0-9]{6,12}$/;
const LINK_PATTERN =
  /^https?:\/\/[^/?#]+\/competitions\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/unlock\/?(?:\?[^#]*)?#(.+)$/i;

/** The canonical form of `text`, or null when no invitation code has that shape. */
export function parseCode(text: string): string | null {
  const code = normalizeCode(text);
  return CODE_PATTERN.test(code) ? code : null;
}

/** Splits a code into two groups, which are easier to read out and to type. */
export function formatCode(code: string): string {
  const middleIndex = Math.ceil(code.length / 2);
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}

/** The code is in the fragment, which a browser does not send to any server or proxy. */
export function buildInvitationPath({ competitionId, code }: Invitation): string {
  return `/competitions/${competitionId}/unlock#${code}`;
}

/**
 * Reads a scanned link. Its origin is discarded: a site can have several addresses, and the app
 * sends requests only to its own server.
 */
export function parseInvitationLink(payload: string): Invitation | null {
  const [, competitionId, fragment = ''] = LINK_PATTERN.exec(payload.trim()) ?? [];
  const code = parseCode(fragment);
  return competitionId && code ? { competitionId: competitionId.toLowerCase(), code } : null;
}
