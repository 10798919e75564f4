import { getDayRange } from '@loadcall/shared/schedule/days';
import { getZoneLabel, type VenueZone } from '@loadcall/shared/time/venueTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/useFormat';

/** "CEST", or "CET/CEST" on the day of a clock change. */
function getDayZoneLabel(date: string, zone: VenueZone): string {
  const { startsAt, endsAt } = getDayRange(date, zone);
  return [...new Set([getZoneLabel(startsAt, zone), getZoneLabel(Date.parse(endsAt) - 1, zone)])].join('/');
}

export function DayHeading({ date, zone }: { date: string; zone: VenueZone }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <SectionLabel
      label={formatDay(date, 'long')}
      trailing={
        <Text variant="caption" tone="muted">
          {t('schedule.timesIn', { zone: getDayZoneLabel(date, zone) })}
        </Text>
      }
    />
  );
}
