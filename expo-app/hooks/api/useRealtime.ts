import type { ServerEvents } from '@loadcall/shared/protocol/events';
import type { Topic } from '@loadcall/shared/protocol/topics';
import { useEffect, useEffectEvent } from 'react';
import { realtimeClient } from '@/services/realtime/realtimeClient';
import { useConnectionStore } from '@/store/connectionStore';

/** Holds `topics` while mounted, and calls `onChange` whenever a topic's data should be fetched again. */
export function useTopics(topics: Topic[], onChange: (topic: Topic) => void): void {
  const handleChange = useEffectEvent(onChange);
  // Compared by value, because callers build the array on each render.
  const serializedTopics = JSON.stringify(topics);
  useEffect(() => {
    const unsubscribeFunctions = (JSON.parse(serializedTopics) as Topic[]).map((topic) =>
      realtimeClient.subscribe(topic, () => handleChange(topic)),
    );
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [serializedTopics]);
}

/** `useTopics` for one topic. Returns whether its subscription is live. */
export function useTopic(topic: Topic | null, onChange: () => void): boolean {
  useTopics(topic ? [topic] : [], onChange);
  return useConnectionStore(({ liveTopics }) => topic !== null && liveTopics.includes(topic));
}

/** Listens to `event` from all topics that the app holds. */
export function useServerEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: Parameters<ServerEvents[Event]>[0]) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const forwardEvent = (payload: Parameters<ServerEvents[Event]>[0]): void => handleEvent(payload);
    return realtimeClient.addEventListener(event, forwardEvent as ServerEvents[Event]);
  }, [event]);
}
