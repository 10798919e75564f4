import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { getStatus } from '@loadcall/shared/time/status';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EventCard } from '@/components/home/EventCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PendingState } from '@/components/ui/PendingState';
import { Screen } from '@/components/ui/Screen';
import { useJoinedEvents } from '@/hooks/event/useJoinedEvents';
import { getServerNow } from '@/store/clockStore';

/** The only event, or the only one that has not ended. */
function findOnlyEvent(events: MultiSportEvent[]): MultiSportEvent | undefined {
  const openEvents = events.filter((event) => getStatus(event, getServerNow()) !== 'ended');
  const candidates = openEvents.length > 0 ? openEvents : events;
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Opens the user's event, or lists them where there is a choice. */
export function MyEventScreen(): ReactElement {
  const { t } = useTranslation();
  const { events, unresolvedQueries } = useJoinedEvents();
  const [unresolvedQuery] = unresolvedQueries;
  const onlyEvent = findOnlyEvent(events);
  if (onlyEvent && !unresolvedQueries.some(({ isPending }) => isPending)) {
    return <Redirect href={`/events/${onlyEvent.id}/today`} />;
  }
  return (
    <Screen title={t('navigation.myEvent')}>
      {events.map((event) => (
        <View key={event.id}>
          <EventCard event={event} />
        </View>
      ))}
      {unresolvedQuery && <PendingState query={unresolvedQuery} />}
      {!unresolvedQuery && events.length === 0 && (
        <EmptyState
          icon="ribbon"
          title={t('event.noEvent')}
          message={t('event.noEventMessage')}
          action={{ label: t('common.search'), icon: 'search', href: '/search' }}
        >
          <Button variant="secondary" icon="qr-code-outline" label={t('common.scanCode')} href="/scan" />
        </EmptyState>
      )}
    </Screen>
  );
}
