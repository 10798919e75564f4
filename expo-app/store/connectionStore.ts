import type { Topic } from '@loadcall/shared/protocol/topics';
import { create } from 'zustand';

interface ConnectionState {
  /** Whether our server answered the last request. The device's own network state does not count. */
  isOnline: boolean;
  /** The topics that the server has acknowledged on the current connection. */
  liveTopics: Topic[];
}

export const useConnectionStore = create<ConnectionState>(() => ({ isOnline: true, liveTopics: [] }));

/** Calls `listener` each time the server answers again after an outage. Returns a function that removes it. */
export function addOnlineListener(listener: () => void): () => void {
  return useConnectionStore.subscribe(({ isOnline }, previousState) => {
    if (isOnline && !previousState.isOnline) listener();
  });
}
