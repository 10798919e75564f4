import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PassTile } from '@/components/access/PassTile';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { Screen } from '@/components/ui/Screen';
import { EventContext } from '@/hooks/useEvent';
import { useEventQuery } from '@/hooks/useRecords';
import { PendingState } from './PendingState';

export function EventLayout(): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useEventQuery(eventId);
  if (!query.data) {
    return (
      <Screen title={t('navigation.myEvent')} backHref="/">
        {query.error && <PassTile />}
        <PendingState query={query} />
      </Screen>
    );
  }
  return (
    <EventContext value={query.data}>
      <ScreenStack />
    </EventContext>
  );
}
