import type { Activity } from '@loadcall/shared/models/activity';
import { getVenueTime } from '@loadcall/shared/time/venueTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Flash } from '@/components/ui/motion/Flash';
import { LiveDot } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { ACTIVITY_STYLES } from '@/constants/activityTypes';
import { useStatus } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { joinLabelParts } from '@/utils/text/accessibilityLabel';
import { joinDetails } from '@/utils/text/bidi';
import { useSchedulePresentation } from './scheduleContext';
import { useActivityDetails } from './useActivityDetails';

interface ActivityCardProps {
  activity: Activity;
  /** In its sport's column the card shows its start, and no sport tag. */
  isInColumn?: boolean;
}

export function ActivityCard({ activity, isInColumn = false }: ActivityCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatZonedTime } = useFormat();
  const { isLargeText } = useLayout();
  const { zone, getPressHandler } = useSchedulePresentation();
  const { endText, sportTag, stateTags } = useActivityDetails(activity);
  const status = useStatus(activity);
  const { id, type, title, startsAt, location, provisional, cancelled, version } = activity;
  const isRunning = status === 'live' && !cancelled;
  const tags = sportTag && !isInColumn ? [sportTag, ...stateTags] : stateTags;
  const description = [
    title,
    t(`schedule.types.${type}`),
    formatZonedTime(startsAt, zone),
    endText,
    location,
    sportTag?.label,
    ...stateTags.map(({ label }) => label),
    isRunning && t('schedule.now'),
  ];

  return (
    <Card
      variant={provisional && !cancelled ? 'dashed' : 'plain'}
      isPadded={false}
      label={joinLabelParts(description)}
      onPress={getPressHandler?.(activity)}
      className="gap-2 p-3"
    >
      <View className={`gap-3 ${isLargeText ? '' : 'flex-row items-center'}`}>
        <IconTile {...ACTIVITY_STYLES[type]} />
        <View className="shrink grow gap-0.5">
          <Text
            weight="bold"
            tone={cancelled || status === 'ended' ? 'muted' : 'foreground'}
            className={cancelled ? 'line-through' : ''}
          >
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {isInColumn ? joinDetails(getVenueTime(startsAt, zone), endText) : joinDetails(location, endText)}
          </Text>
          {isInColumn && location ? (
            <Text variant="caption" tone="muted">
              {location}
            </Text>
          ) : null}
        </View>
      </View>
      {(tags.length > 0 || isRunning) && (
        <View className="flex-row flex-wrap gap-2">
          {tags.map((tag) => (
            <Chip key={tag.label} {...tag} />
          ))}
          {isRunning && <Chip label={t('schedule.now')} tone="danger" leading={<LiveDot />} />}
        </View>
      )}
      <Flash itemId={id} value={version} />
    </Card>
  );
}
