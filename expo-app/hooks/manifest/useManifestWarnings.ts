import type { VenueZone } from '@loadcall/shared/time/venueTime';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/tones';
import { useFormat } from '@/hooks/ui/useFormat';
import type { LiveManifest } from './useManifest';

interface ManifestWarning {
  kind: 'stale' | 'hold';
  message: string;
  detail?: string;
  tone: Tone;
  icon: IconName;
}

/** What every view of a manifest must say next to its times. */
export function useManifestWarnings({ manifest, isStale }: LiveManifest, zone: VenueZone): ManifestWarning[] {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const warnings: ManifestWarning[] = [];
  if (manifest && isStale) {
    const message = t('manifest.stale', { time: formatTimestamp(manifest.updatedAt, zone) });
    warnings.push({ kind: 'stale', message, tone: 'danger', icon: 'warning' });
  }
  if (manifest?.hold) {
    const { reason, reviewAt } = manifest.hold;
    const detail = reviewAt ? t('manifest.nextReview', { time: formatTimestamp(reviewAt, zone) }) : undefined;
    warnings.push({
      kind: 'hold',
      message: t(`manifest.holdMessages.${reason}`),
      detail,
      tone: 'warning',
      icon: 'pause-circle',
    });
  }
  return warnings;
}
