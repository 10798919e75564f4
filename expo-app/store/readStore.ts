import { createPersistedStore } from './persistedStore';

const MAX_RECORD_COUNT = 2000;

export interface Confirmation {
  noticeId: string;
  version: number;
  participantId: string;
  confirmedAt: string;
}

interface ReadState {
  /** Keys of the notice versions and thread messages that have been on screen, oldest first. */
  seenKeys: string[];
  /** The confirmations that the server has stored, oldest first. */
  confirmations: Confirmation[];
}

export const useReadStore = createPersistedStore<ReadState>('read', { seenKeys: [], confirmations: [] });

export function markSeen(keys: string[]): void {
  const { seenKeys } = useReadStore.getState();
  const allKeys = new Set([...seenKeys, ...keys]);
  if (allKeys.size > seenKeys.length)
    useReadStore.setState({ seenKeys: [...allKeys].slice(-MAX_RECORD_COUNT) });
}

export function recordConfirmation({ noticeId, version, participantId, confirmedAt }: Confirmation): void {
  const otherConfirmations = useReadStore
    .getState()
    .confirmations.filter((other) => other.noticeId !== noticeId);
  const confirmations = [...otherConfirmations, { noticeId, version, participantId, confirmedAt }];
  useReadStore.setState({ confirmations: confirmations.slice(-MAX_RECORD_COUNT) });
}
