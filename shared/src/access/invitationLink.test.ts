import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildInvitationPath, formatCode, parseCode, parseInvitationLink } from './invitationLink';

const INVITATION = { competitionId: '3f2b8c1e-5a47-4d09-9c63-7e1a2b4c6d8f', code: 'ACDEF34679' };
const LINK = `https://meet.example.org${buildInvitationPath(INVITATION)}`;

test('a link is parsed to the invitation that it was built from', () => {
  expect(parseInvitationLink(LINK)).toEqual(INVITATION);
});

test('the code is only in the fragment of a link', () => {
  const { pathname, search, hash } = new URL(LINK);
  expect(pathname + search).not.toContain(INVITATION.code);
  expect(hash).toBe(`#${INVITATION.code}`);
});

test.each([
  ['upper case', LINK.toUpperCase()],
  ['surrounding whitespace', ` ${LINK}\n`],
  ['a query string', LINK.replace('#', '?source=chat#')],
])('a link with %s is accepted', (_description, link) => {
  expect(parseInvitationLink(link)).toEqual(INVITATION);
});

test.each([
  ['no code', LINK.split('#')[0]],
  ['another protocol', LINK.replace('https', 'javascript')],
  ['path traversal', LINK.replace('/unlock', '/../unlock')],
])('a link with %s is rejected', (_description, link) => {
  expect(parseInvitationLink(link)).toBeNull();
});

test('a formatted code is parsed to the original', () => {
  expect(parseCode(formatCode(INVITATION.code))).toBe(INVITATION.code);
});

test('a mutated link is rejected or leads to an Unlock path', () => {
  const mutatedLinks = fc
    .tuple(fc.nat(LINK.length), fc.nat(3), fc.oneof(fc.string(), fc.string({ unit: 'binary' })))
    .map(([index, deleteCount, text]) => LINK.slice(0, index) + text + LINK.slice(index + deleteCount));
  const paths = fc
    .sample(mutatedLinks, { seed: 1, numRuns: 2000 })
    .flatMap((link) => parseInvitationLink(link) ?? [])
    .map(buildInvitationPath);
  expect(paths).not.toHaveLength(0);
  for (const path of paths) expect(path).toMatch(/^\/competitions\/[0-9a-f-]{36}\/unlock#[A-Z0-9]{6,12}$/);
});
