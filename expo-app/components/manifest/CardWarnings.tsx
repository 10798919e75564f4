import type { VenueZone } from '@loadcall/shared/time/venueTime';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { LiveManifest } from '@/hooks/manifest/useManifest';
import { useManifestWarnings } from '@/hooks/manifest/useManifestWarnings';

/** The stale and hold banners, for a card that is shown away from the manifest. */
export function CardWarnings({
  liveManifest,
  zone,
}: {
  liveManifest: LiveManifest;
  zone: VenueZone;
}): ReactElement[] {
  return useManifestWarnings(liveManifest, zone).map(({ kind, ...warning }) => (
    <Banner key={kind} {...warning} />
  ));
}
