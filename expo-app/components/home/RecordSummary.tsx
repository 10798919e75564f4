import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';

function Detail({ icon, text }: { icon: IconName; text: string | null | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={14} tone="muted" />
      <Text variant="caption" tone="muted" className="min-w-0 shrink">
        {text}
      </Text>
    </View>
  );
}

/** The name, status, dates and venue of a competition or an event. */
export function RecordSummary({ record }: { record: Competition | MultiSportEvent }): ReactElement {
  const { formatDateRange } = useFormat();
  const { isLargeText } = useLayout();
  const isEvent = 'sports' in record;
  return (
    <View className="gap-2">
      <View className={`items-start gap-2 ${isLargeText ? '' : 'flex-row justify-between'}`}>
        <Text variant="heading" className="min-w-0 shrink">
          {record.name}
        </Text>
        <StatusChip range={record} />
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <Detail icon="calendar-outline" text={formatDateRange(record, record.zone)} />
        <Detail icon="location-outline" text={isEvent ? record.sports[0]?.venueName : record.venueName} />
        {!isEvent && <Detail icon="ribbon-outline" text={record.eventName} />}
      </View>
    </View>
  );
}
