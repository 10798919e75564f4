import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Activity } from '@loadcall/shared/models/activity';
import { findNowAndNext } from '@loadcall/shared/schedule/upcoming';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, type TextTone } from '@/components/ui/Text';
import { useEvent } from '@/hooks/event/useEvent';
import { useNow } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { joinDetails } from '@/utils/text/bidi';

interface ActivitySummaryProps {
  label: string;
  tone: TextTone;
  activity: Activity;
  timeText: string;
}

function ActivitySummary({ label, tone, activity, timeText }: ActivitySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  return (
    <View className={`gap-0.5 rounded-[10px] bg-page p-3 ${isLargeText ? '' : 'flex-1'}`}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      <Text weight="medium">{activity.title}</Text>
      <Text variant="caption" tone="muted">
        {joinDetails(timeText, activity.provisional && t('common.provisional'))}
      </Text>
    </View>
  );
}

export function SportNowAndNext({ activities }: { activities: Activity[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { isLargeText } = useLayout();
  const { zone } = useEvent();
  const { current, next } = findNowAndNext(activities, useNow(MINUTE_MS));
  if (!current && !next) return null;
  return (
    <View className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
      {current && (
        <ActivitySummary
          label={t('schedule.now')}
          tone="accent"
          activity={current}
          timeText={t('schedule.until', { time: formatTimestamp(current.endsAt, zone) })}
        />
      )}
      {next && (
        <ActivitySummary
          label={t('event.next')}
          tone="muted"
          activity={next}
          timeText={formatTimestamp(next.startsAt, zone)}
        />
      )}
    </View>
  );
}
