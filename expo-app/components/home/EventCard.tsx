import type { MultiSportEvent } from '@loadcall/shared/models/event';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChooseSportsButton } from '@/components/event/ChooseSportsButton';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { SPORT_STYLES } from '@/constants/sports';
import { useJoinedCompetitions } from '@/hooks/competition/useJoinedCompetitions';
import { useViewerStore } from '@/store/viewerStore';
import { getCompetitionHref } from '@/utils/competition/links';
import { RecordSummary } from './RecordSummary';
import { ToConfirmChip } from './ToConfirmChip';

export function EventCard({ event }: { event: MultiSportEvent }): ReactElement {
  const viewer = useViewerStore();
  const joinedSports = useJoinedCompetitions().filter(({ eventId }) => eventId === event.id);
  const hasJoinedSports = joinedSports.length > 0;
  return (
    <Card isPadded={false} className="grow">
      <Touchable href={`/events/${event.id}`} className={`grow px-4 pt-4 ${hasJoinedSports ? '' : 'pb-4'}`}>
        <RecordSummary record={event} />
      </Touchable>
      <ChooseSportsButton event={event} className="mx-4 mb-4" />
      {hasJoinedSports && (
        <View className="flex-row flex-wrap gap-x-2 px-4 pb-1.5">
          {joinedSports.map((sport) => (
            <Touchable
              key={sport.id}
              href={getCompetitionHref(sport, viewer)}
              className="min-h-11 max-w-full justify-center py-1"
            >
              <Chip label={sport.name} tone={SPORT_STYLES[sport.sport].tone} />
            </Touchable>
          ))}
          <ToConfirmChip competitions={joinedSports} href={`/events/${event.id}/notices`} />
        </View>
      )}
    </Card>
  );
}
