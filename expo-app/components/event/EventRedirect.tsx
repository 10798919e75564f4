import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useEvent } from '@/hooks/event/useEvent';
import { useJoinedSports } from '@/hooks/event/useJoinedSports';

export function EventRedirect(): ReactElement {
  const { id } = useEvent();
  const { joinedSports } = useJoinedSports();
  return <Redirect href={`/events/${id}/${joinedSports.length > 0 ? 'today' : 'sports'}`} />;
}
