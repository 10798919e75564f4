import { STALE_POLL_INTERVAL_MS } from '@loadcall/shared/constants/manifest';
import { isManifestStale } from '@loadcall/shared/manifest/freshness';
import type { ManifestEvent } from '@loadcall/shared/manifest/revisions';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Manifest } from '@loadcall/shared/models/manifest';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServerEvent, useTopic } from '@/hooks/api/useRealtime';
import { useSectionAccess } from '@/hooks/competition/useSectionQuery';
import { useClockValue } from '@/hooks/time/useClock';
import { useSustainedCondition } from '@/hooks/time/useSustainedCondition';
import { buildManifestQuery, receiveManifestEvent, refreshManifest } from '@/services/manifest/manifestCache';
import { useConnectionStore } from '@/store/connectionStore';

// Covers the socket's first reconnection attempt on a slow network.
const CONNECTION_GRACE_MS = 7000;
const OFFLINE_GRACE_MS = 3000;

/** Countdowns stop during a hold, and turn gray while the manifest may be outdated. */
export type CountdownMode = 'running' | 'unconfirmed' | 'held';

export interface LiveManifest {
  query: UseQueryResult<Manifest>;
  /** Undefined until it is loaded, and while the section is locked or closed. */
  manifest: Manifest | undefined;
  isClosed: boolean;
  isLinkDown: boolean;
  isStale: boolean;
  /** False while stale, and while an outdated cached copy awaits the first response. */
  isFresh: boolean;
}

export function getCountdownMode({ manifest, isFresh }: LiveManifest): CountdownMode {
  if (manifest?.hold) return 'held';
  return isFresh ? 'running' : 'unconfirmed';
}

/** Keeps a competition's manifest current. A locked or closed manifest makes no request. */
export function useManifest(competition: Competition, isEnabled = true): LiveManifest {
  const { id } = competition;
  const { isClosed, topic } = useSectionAccess(competition, 'manifest');
  const isOpen = isEnabled && topic !== null;
  const queryOptions = { ...buildManifestQuery(id), enabled: isOpen };
  const query = useQuery(queryOptions);
  const manifest = isOpen ? query.data : undefined;

  function handleEvent(event: ManifestEvent): void {
    if (isOpen) receiveManifestEvent(id, event);
  }
  useServerEvent('load', handleEvent);
  useServerEvent('hold', handleEvent);
  useServerEvent('check-in', handleEvent);
  const isSubscribed = useTopic(isOpen ? topic : null, () => void refreshManifest(id));
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isSocketDown = useSustainedCondition(isOpen && !isSubscribed, CONNECTION_GRACE_MS);
  const isServerDown = useSustainedCondition(isOpen && !isOnline, OFFLINE_GRACE_MS);
  const isLinkDown = isSocketDown || isServerDown;

  const isOutdated = useClockValue(
    (nowMs) =>
      !!manifest && isManifestStale({ competition, updatedAt: manifest.updatedAt, isLinkDown }, nowMs),
  );
  const isFirstResponseLate = useSustainedCondition(
    isOpen && !query.isFetchedAfterMount,
    CONNECTION_GRACE_MS,
  );
  const isStale = isOutdated && (query.isFetchedAfterMount || isFirstResponseLate);

  // A second observer polls, because the interval depends on the result of the first.
  useQuery({
    ...queryOptions,
    refetchInterval: (isStale || isLinkDown) && STALE_POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
    notifyOnChangeProps: [],
  });

  return { query, manifest, isClosed, isLinkDown, isStale, isFresh: !!manifest && !isOutdated };
}
