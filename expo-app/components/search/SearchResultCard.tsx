import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChooseSportsButton } from '@/components/event/ChooseSportsButton';
import { RecordSummary } from '@/components/home/RecordSummary';
import { Card } from '@/components/ui/Card';
import { FollowButton } from '@/components/ui/FollowButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/ui/useLayout';
import { useViewerStore } from '@/store/viewerStore';
import { getCompetitionHref } from '@/utils/competition/links';
import { joinDetails } from '@/utils/text/bidi';

export function SearchResultCard({ record }: { record: Competition | MultiSportEvent }): ReactElement {
  const { isLargeText, hasSidePanel } = useLayout();
  const viewer = useViewerStore();
  const isEvent = 'sports' in record;
  return (
    <Card isPadded={false}>
      <View className={hasSidePanel ? 'flex-row' : ''}>
        <Touchable
          href={isEvent ? `/events/${record.id}` : getCompetitionHref(record, viewer)}
          className="shrink grow p-4"
        >
          <RecordSummary record={record} />
        </Touchable>
        <View
          className={`gap-3 border-border px-4 py-2 ${isLargeText ? '' : 'flex-row items-center'} ${hasSidePanel ? 'w-2/5 border-s' : 'border-t'}`}
        >
          <Text variant="caption" tone="muted" className="min-w-0 shrink grow">
            {isEvent ? joinDetails(...record.sports.map(({ name }) => name)) : record.discipline}
          </Text>
          <FollowButton kind={isEvent ? 'event' : 'competition'} id={record.id} name={record.name} />
        </View>
      </View>
      {isEvent && <ChooseSportsButton event={record} className="mx-4 mb-4 mt-1" />}
    </Card>
  );
}
