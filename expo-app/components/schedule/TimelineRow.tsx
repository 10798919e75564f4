import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Activity } from '@loadcall/shared/models/activity';
import { getVenueDate, getVenueTime } from '@loadcall/shared/time/venueTime';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useNow, useStatus } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { ActivityCard } from './ActivityCard';
import { useSchedulePresentation } from './scheduleContext';

const TIME_COLUMN_WIDTH = 56;

/** The time column and the content beside it. The content's label says the time to the screen reader. */
export function TimelineRow({ time, children }: { time?: ReactNode; children: ReactNode }): ReactElement {
  const { isLargeText, textScale } = useLayout();
  return (
    <View className={isLargeText ? 'gap-1' : 'flex-row items-center'}>
      <View aria-hidden style={!isLargeText && { width: TIME_COLUMN_WIDTH * textScale }}>
        {time}
      </View>
      <View className={isLargeText ? '' : 'flex-1'}>{children}</View>
    </View>
  );
}

/** `date` is the day that the row is listed under. An activity that began earlier also shows its own date. */
export function ActivityRow({ activity, date }: { activity: Activity; date: string }): ReactElement {
  const { formatDay } = useFormat();
  const { zone } = useSchedulePresentation();
  const isOver = useStatus(activity) === 'ended' || activity.cancelled;
  const startDate = getVenueDate(activity.startsAt, zone);
  const time = (
    <>
      {startDate !== date && (
        <Text variant="small" tone="muted">
          {formatDay(startDate)}
        </Text>
      )}
      <Text weight="bold" tone={isOver ? 'muted' : 'foreground'} isTabular>
        {getVenueTime(activity.startsAt, zone)}
      </Text>
    </>
  );
  return (
    <TimelineRow time={time}>
      <ActivityCard activity={activity} />
    </TimelineRow>
  );
}

export function NowLine(): ReactElement {
  const { t } = useTranslation();
  const { zone } = useSchedulePresentation();
  const time = getVenueTime(useNow(MINUTE_MS), zone);
  return (
    <View accessible role="group" aria-label={`${t('schedule.now')}, ${time}`}>
      <TimelineRow
        time={
          <Text weight="bold" tone="accent" isTabular>
            {time}
          </Text>
        }
      >
        <View className="flex-row items-center">
          <View className="h-2 w-2 rounded-full bg-accent" />
          <View className="me-2 h-0.5 flex-1 bg-accent" />
          <Text variant="label" tone="accent">
            {t('schedule.now')}
          </Text>
        </View>
      </TimelineRow>
    </View>
  );
}
