import type { Competition } from '@loadcall/shared/models/competition';
import type { HourRow } from '@loadcall/shared/schedule/hourRows';
import { getVenueTime } from '@loadcall/shared/time/venueTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityCard } from '@/components/schedule/ActivityCard';
import { TimelineRow } from '@/components/schedule/TimelineRow';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPORT_STYLES } from '@/constants/sports';
import { TONE_CLASSES } from '@/constants/tones';
import type { ColumnPage } from '@/hooks/event/useColumnPage';
import { useEvent } from '@/hooks/event/useEvent';

export function ColumnPager({ pageIndex, pageCount, setPageIndex }: ColumnPage): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-end gap-2">
      <Text variant="caption" tone="muted">
        {t('event.sportsPage', { number: pageIndex + 1, total: pageCount })}
      </Text>
      <IconButton
        variant="secondary"
        icon="chevron-back"
        label={t('common.previous')}
        disabled={pageIndex === 0}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
      <IconButton
        variant="secondary"
        icon="chevron-forward"
        label={t('common.next')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
    </View>
  );
}

function ColumnHeading({ sport }: { sport: Competition }): ReactElement {
  const { icon, tone } = SPORT_STYLES[sport.sport];
  const { tint, border } = TONE_CLASSES[tone];
  return (
    <View className={`flex-1 flex-row items-center gap-2 rounded-t-xl border-b-2 p-3 ${tint} ${border}`}>
      <Icon name={icon} tone={tone} size={18} />
      <Text role="heading" aria-level={3} weight="bold" tone={tone} className="min-w-0 shrink">
        {sport.name}
      </Text>
    </View>
  );
}

export function SportColumnHeadings({ sports }: { sports: Competition[] }): ReactElement {
  return (
    <TimelineRow>
      <View className="flex-row gap-3">
        {sports.map((sport) => (
          <ColumnHeading key={sport.id} sport={sport} />
        ))}
      </View>
    </TimelineRow>
  );
}

export function SportColumnsRow({ sports, row }: { sports: Competition[]; row: HourRow }): ReactElement {
  const { zone } = useEvent();
  const time = (
    <Text weight="bold" tone="muted" isTabular>
      {getVenueTime(row[0].startsAt, zone)}
    </Text>
  );
  return (
    <TimelineRow time={time}>
      <View className="absolute inset-x-0 top-1/2 h-px bg-border" />
      <View className="flex-row gap-3">
        {sports.map((sport) => (
          <View key={sport.id} className="flex-1 justify-center gap-3">
            {row
              .filter(({ sportId }) => sportId === sport.id)
              .map((activity) => (
                <ActivityCard key={activity.id} activity={activity} isInColumn />
              ))}
          </View>
        ))}
      </View>
    </TimelineRow>
  );
}
