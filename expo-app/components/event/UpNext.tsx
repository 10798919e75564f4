import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Activity } from '@loadcall/shared/models/activity';
import { listUpNext } from '@loadcall/shared/schedule/upcoming';
import { getVenueDate } from '@loadcall/shared/time/venueTime';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityRow } from '@/components/schedule/TimelineRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useEvent } from '@/hooks/event/useEvent';
import { useClashes, useJoinedSports } from '@/hooks/event/useJoinedSports';
import { useNow } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { EventScheduleProvider } from './EventScheduleProvider';
import { ReservedSports } from './ReservedSports';

const UPCOMING_ACTIVITY_COUNT = 6;

function DayDivider({ date }: { date: string }): ReactElement {
  const { formatDay } = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <Text role="heading" aria-level={3} variant="caption" weight="bold" className="min-w-0 shrink">
        {formatDay(date, 'long')}
      </Text>
      <View className="h-px flex-1 bg-outline/40" />
    </View>
  );
}

/** What is running and what follows in the joined sports, on into the next days. */
export function UpNext({ activities }: { activities: Activity[] }): ReactElement {
  const { t } = useTranslation();
  const { id: eventId, zone } = useEvent();
  const { joinedSports } = useJoinedSports();
  const clashes = useClashes(activities);
  const nowMs = useNow(MINUTE_MS);
  const today = getVenueDate(nowMs, zone);
  const rows = listUpNext(activities, nowMs, UPCOMING_ACTIVITY_COUNT).map((activity) => ({
    activity,
    date: getVenueDate(Math.max(nowMs, Date.parse(activity.startsAt)), zone),
  }));
  return (
    <EventScheduleProvider clashes={clashes}>
      <SectionLabel label={t('event.upNext')} />
      {rows.map(({ activity, date }, index) => (
        <Fragment key={activity.id}>
          {date !== (rows[index - 1]?.date ?? today) && <DayDivider date={date} />}
          <ActivityRow activity={activity} date={date} />
        </Fragment>
      ))}
      {rows.length === 0 && (
        <Card>
          <Text tone="muted">{t('event.nothingNext')}</Text>
        </Card>
      )}
      <ReservedSports sports={joinedSports} section="schedule" />
      <Button variant="ghost" label={t('event.fullSchedule')} href={`/events/${eventId}/schedule`} />
    </EventScheduleProvider>
  );
}
