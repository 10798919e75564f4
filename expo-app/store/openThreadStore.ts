import type { ThreadAddress } from '@loadcall/shared/models/channel';
import { create } from 'zustand';

/** The thread on the focused screen, whose messages need no alert. */
export const useOpenThreadStore = create<{ thread: Omit<ThreadAddress, 'competitionId'> | null }>(() => ({
  thread: null,
}));
