import type { Load, Slot } from '@loadcall/shared/models/manifest';
import { getVenueTime, type VenueZone } from '@loadcall/shared/time/venueTime';
import type { TFunction } from 'i18next';
import { getPersonName } from '@/utils/roster/athleteText';
import { joinLabelParts } from '@/utils/text/accessibilityLabel';
import { joinDetails } from '@/utils/text/bidi';

/** "Accuracy · Round 6" */
export function formatRound(
  t: TFunction,
  { disciplineName, round, isJumpOff }: Pick<Slot, 'disciplineName' | 'round' | 'isJumpOff'>,
): string {
  if (isJumpOff) return joinDetails(disciplineName, t('results.jumpOff', { round }));
  return joinDetails(disciplineName, round !== undefined && t('manifest.round', { round }));
}

/** Each team once, and each jumper who has no team. */
export function formatTeams(t: TFunction, slots: Slot[]): string {
  return joinDetails(...new Set(slots.map((slot) => slot.teamName ?? getPersonName(t, slot.jumperName))));
}

export function formatCall(t: TFunction, { status, callTime }: Load, zone: VenueZone): string {
  const time = getVenueTime(callTime, zone);
  return status === 'planned' || status === 'cancelled'
    ? t('manifest.call', { time })
    : t('manifest.called', { time });
}

/** A load as one sentence for the screen reader. It has no countdown, so it does not change every minute. */
export function describeLoad(t: TFunction, load: Load, zone: VenueZone): string {
  const parts = [
    t('manifest.loadNumber', { number: load.number }),
    load.aircraft,
    t(`manifest.statuses.${load.status}`),
    load.cancelReason,
    formatCall(t, load, zone),
    load.previousCallTime && t('manifest.previousCall', { time: getVenueTime(load.previousCallTime, zone) }),
    t('manifest.jumperCount', { count: load.slots.length }),
    ...new Set(load.slots.map(({ teamName }) => teamName)),
  ];
  return joinLabelParts(parts);
}
