import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingRecordScreen } from '@/components/navigation/PendingRecordScreen';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { useEventQuery } from '@/hooks/api/useRecords';
import { EventContext } from '@/hooks/event/useEvent';

export function EventLayout(): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useEventQuery(eventId);
  if (!query.data) return <PendingRecordScreen title={t('navigation.myEvent')} query={query} />;
  return (
    <EventContext value={query.data}>
      <ScreenStack />
    </EventContext>
  );
}
