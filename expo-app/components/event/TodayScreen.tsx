import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { NextCallCard } from '@/components/manifest/NextCallCard';
import { PassTile } from '@/components/pass/PassTile';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PendingState } from '@/components/ui/PendingState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useEvent } from '@/hooks/event/useEvent';
import { useEventFeed } from '@/hooks/event/useEventFeed';
import { useJoinedSports } from '@/hooks/event/useJoinedSports';
import { useLayout } from '@/hooks/ui/useLayout';
import { JoinedSportList } from './JoinedSportList';
import { NoticesToConfirm } from './NoticesToConfirm';
import { SportChooser } from './SportChooser';
import { UpNext } from './UpNext';

/** The pass and the next call do not wait for the feed, and stay when it fails. */
function Today(): ReactElement {
  const event = useEvent();
  const { hasSidePanel } = useLayout();
  const { joinedSports } = useJoinedSports();
  const query = useEventFeed();
  const feed = query.data;
  const personalCards = (
    <>
      <PassTile eventId={event.id} />
      {joinedSports.map((sport) => sport.hasAircraft && <NextCallCard key={sport.id} competition={sport} />)}
      {feed && <NoticesToConfirm notices={feed.notices} />}
    </>
  );
  const upNext = feed ? <UpNext activities={feed.activities} /> : <PendingState query={query} />;
  return (
    <ScrollBody width={hasSidePanel ? 'full' : 'regular'} onRefresh={query.refetch}>
      {feed && <OfflineBanner updatedAtMs={query.dataUpdatedAt} zone={event.zone} />}
      {hasSidePanel ? (
        <View className="flex-row items-start gap-6">
          <View className="flex-[2] gap-3">
            {personalCards}
            <JoinedSportList />
          </View>
          <View className="flex-[3] gap-3">{upNext}</View>
        </View>
      ) : (
        <>
          {personalCards}
          {upNext}
          <JoinedSportList />
        </>
      )}
    </ScrollBody>
  );
}

export function TodayScreen(): ReactElement {
  const hasJoined = useJoinedSports().joinedSports.length > 0;
  // The chooser stays open after the first sport, so that a second can be chosen.
  const [isChoosing, setIsChoosing] = useState(!hasJoined);
  return isChoosing || !hasJoined ? <SportChooser onDone={() => setIsChoosing(false)} /> : <Today />;
}
