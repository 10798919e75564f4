import type { ServerEvents } from '@loadcall/shared/protocol/events';
import type { Topic } from '@loadcall/shared/protocol/topics';
import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import { realtimeClient } from '@/services/realtime/realtimeClient';
import { useConnectionStore } from '@/store/connectionStore';

function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}

/**
 * Holds `topic` while mounted, and calls `onChange` whenever its data should be fetched again.
 * Returns whether the subscription is live right now.
 */
export function useTopic(topic: Topic | null, onChange: () => void): boolean {
  const onChangeRef = useLatestRef(onChange);
  useEffect(
    () => (topic ? realtimeClient.subscribe(topic, () => onChangeRef.current()) : undefined),
    [topic, onChangeRef],
  );
  return useConnectionStore(({ liveTopics }) => topic !== null && liveTopics.includes(topic));
}

/** Listens to `event` from all topics that the app holds. */
export function useServerEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: Parameters<ServerEvents[Event]>[0]) => void,
): void {
  const listenerRef = useLatestRef(listener);
  useEffect(() => {
    const forwardEvent = (payload: Parameters<ServerEvents[Event]>[0]): void => listenerRef.current(payload);
    return realtimeClient.addEventListener(event, forwardEvent as ServerEvents[Event]);
  }, [event, listenerRef]);
}
