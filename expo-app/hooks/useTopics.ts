import type { Topic } from '@loadcall/shared/protocol/topics';
import { useEffect, useEffectEvent } from 'react';
import { realtimeClient } from '@/services/realtime/realtimeClient';

/** `useTopic` for a varying number of topics. */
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
