import { expect, test } from 'vitest';
import { buildTimestamp } from '../../../test/manifestBuilders';
import { isManifestStale } from './freshness';

const competition = { startsAt: buildTimestamp('08:00'), endsAt: buildTimestamp('18:00') };

test.each([
  ['fresh at exactly 120 s', '09:00', '09:02:00', false, false],
  ['stale after 120 s', '09:00', '09:02:01', false, true],
  ['stale while the link is down, however recent', '09:00', '09:00:01', true, true],
  ['not stale by age before the start', '06:00', '07:00', false, false],
  ['not stale after the end', '09:00', '18:00', true, false],
])('a manifest is %s', (_title, updatedTime, currentTime, isLinkDown, expected) => {
  const input = { competition, updatedAt: buildTimestamp(updatedTime), isLinkDown };
  expect(isManifestStale(input, Date.parse(buildTimestamp(currentTime)))).toBe(expected);
});
