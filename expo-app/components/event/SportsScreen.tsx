import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Competition } from '@loadcall/shared/models/competition';
import type { SportOverview } from '@loadcall/shared/models/eventViews';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { List } from '@/components/ui/List';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PendingState } from '@/components/ui/PendingState';
import { useEvent } from '@/hooks/event/useEvent';
import { useEventView } from '@/hooks/event/useEventView';
import { useLayout } from '@/hooks/ui/useLayout';
import { splitIntoRows } from '@/utils/arrays';
import { NoSports } from './NoSports';
import { SportCard } from './SportCard';

// The overview holds only each sport's next few activities, which time uses up without any change event.
const OVERVIEW_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
const MIN_CARD_WIDTH = 340;

export function SportsScreen(): ReactElement {
  const { sports, zone } = useEvent();
  const { contentWidth, textScale } = useLayout();
  const query = useEventView<SportOverview[]>('overview', { refetchInterval: OVERVIEW_REFRESH_INTERVAL_MS });
  const columnCount = Math.max(1, Math.floor(contentWidth / (MIN_CARD_WIDTH * textScale)));
  if (sports.length === 0) return <NoSports />;

  function renderRow({ item: rowSports }: { item: Competition[] }): ReactElement {
    return (
      <View className="-mx-1.5 flex-row">
        {rowSports.map((sport) => (
          <View key={sport.id} className="px-1.5" style={{ width: `${100 / columnCount}%` }}>
            <SportCard sport={sport} overview={query.data?.find(({ sportId }) => sportId === sport.id)} />
          </View>
        ))}
      </View>
    );
  }

  // The cards come from the event's record, so every sport can be opened before or without the overview.
  return (
    <>
      {query.data && <OfflineBanner updatedAtMs={query.dataUpdatedAt} zone={zone} />}
      <List
        data={splitIntoRows(sports, columnCount)}
        renderItem={renderRow}
        footer={!query.data && <PendingState query={query} />}
        width="full"
        onRefresh={query.refetch}
      />
    </>
  );
}
