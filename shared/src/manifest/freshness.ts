import { STALE_AFTER_MS } from '../constants/manifest';
import { getStatus, type TimeRange } from '../time/status';

interface FreshnessInput {
  competition: TimeRange;
  updatedAt: string;
  isLinkDown: boolean;
}

export function isManifestStale(
  { competition, updatedAt, isLinkDown }: FreshnessInput,
  nowMs: number,
): boolean {
  const status = getStatus(competition, nowMs);
  if (status === 'ended') return false;
  return isLinkDown || (status === 'live' && nowMs - Date.parse(updatedAt) > STALE_AFTER_MS);
}
