import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Activity } from '@loadcall/shared/models/activity';
import { filterByDate } from '@loadcall/shared/schedule/days';
import { groupByHour, type HourRow } from '@loadcall/shared/schedule/hourRows';
import { getStatus } from '@loadcall/shared/time/status';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBodyPadding } from '@/components/ui/bodyLayout';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import type { ScheduleDay } from '@/hooks/schedule/useScheduleDay';
import { useNow } from '@/hooks/time/useClock';
import { useLayout } from '@/hooks/ui/useLayout';
import { DayHeading } from './DayHeading';
import { DayPicker } from './DayPicker';
import { useSchedulePresentation } from './scheduleContext';
import { ActivityRow, NowLine } from './TimelineRow';

// More ended activities than this would push the present off a phone's screen.
const MAX_ENDED_ACTIVITY_COUNT = 3;
const HEADINGS_INDICES = [0];

type TimelineItem = HourRow | 'now' | 'headings';

export interface TimelineColumns {
  pager: ReactNode;
  /** Stays in view while the rows scroll. */
  headings: ReactNode;
  renderRow: (row: HourRow) => ReactElement;
}

interface DayTimelineProps {
  /** Of all days, in order of start. */
  activities: Activity[];
  day: ScheduleDay;
  /** Filters or actions, placed with the day picker. */
  controls?: ReactNode;
  /** Lays each hour out in columns. */
  columns?: TimelineColumns;
  footer?: ReactNode;
  onRefresh: () => unknown;
}

function insertNowLine(rows: HourRow[], nowMs: number): TimelineItem[] {
  const startedCount = rows.filter(([first]) => getStatus(first, nowMs) !== 'upcoming').length;
  return [...rows.slice(0, startedCount), 'now', ...rows.slice(startedCount)];
}

export function DayTimeline({
  activities,
  day,
  controls,
  columns,
  footer,
  onRefresh,
}: DayTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { hasSidePanel } = useLayout();
  const { paddingHorizontal } = useBodyPadding('full');
  const { zone } = useSchedulePresentation();
  const nowMs = useNow(MINUTE_MS);
  const [isExpanded, setIsExpanded] = useState(false);

  const isToday = day.date === day.today;
  const dayActivities = filterByDate(activities, day.date, zone);
  const remainingActivities = dayActivities.filter((activity) => getStatus(activity, nowMs) !== 'ended');
  const endedCount = dayActivities.length - remainingActivities.length;
  const isCollapsed =
    isToday && !isExpanded && endedCount > MAX_ENDED_ACTIVITY_COUNT && remainingActivities.length > 0;
  const shownActivities = isCollapsed ? remainingActivities : dayActivities;
  const rows = columns
    ? groupByHour(shownActivities, zone, nowMs)
    : shownActivities.map((activity): HourRow => [activity]);

  const items = isToday && rows.length > 0 ? insertNowLine(rows, nowMs) : rows;
  const hasHeadings = columns !== undefined && rows.length > 0;

  function renderItem({ item, target }: ListRenderItemInfo<TimelineItem>): ReactElement {
    if (item === 'headings') {
      // The sticky copy is drawn outside the list's padding.
      return (
        <View className="bg-page" style={target === 'StickyHeader' && { paddingHorizontal }}>
          {columns?.headings}
        </View>
      );
    }
    if (item === 'now') return <NowLine />;
    if (columns && item[0].sportId !== null) return columns.renderRow(item);
    return <ActivityRow activity={item[0]} date={day.date} />;
  }

  const header = (
    <>
      <View className={hasSidePanel ? 'flex-row flex-wrap items-center justify-between gap-3' : 'gap-2'}>
        <DayPicker {...day} />
        {controls}
      </View>
      <DayHeading date={day.date} zone={zone} />
      {columns?.pager}
      {isCollapsed && (
        <Button
          variant="ghost"
          icon="chevron-up"
          label={t('schedule.showEarlier', { count: endedCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
  return (
    <List<TimelineItem>
      data={hasHeadings ? ['headings', ...items] : items}
      stickyHeaderIndices={hasHeadings ? HEADINGS_INDICES : undefined}
      keyExtractor={(item) => (typeof item === 'string' ? item : item[0].id)}
      getItemType={(item) => (typeof item === 'string' ? item : 'row')}
      renderItem={renderItem}
      header={header}
      footer={footer}
      empty={
        activities.length > 0 ? (
          <EmptyState
            icon="calendar-clear"
            title={t('schedule.emptyDayTitle')}
            message={t('schedule.emptyDayMessage')}
          />
        ) : (
          <EmptyState icon="calendar" title={t('schedule.emptyTitle')} message={t('schedule.emptyMessage')} />
        )
      }
      width={columns ? 'full' : 'regular'}
      onRefresh={onRefresh}
    />
  );
}
