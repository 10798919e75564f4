import { Outbox, type OutboxEntry } from '@loadcall/shared/messaging/outbox';
import { useConnectionStore } from '@/store/connectionStore';
import {
  useOutboxStore,
  type QueuedConfirmation,
  type QueuedEntry,
  type QueuedMessage,
} from '@/store/outboxStore';
import { generateId } from '@/utils/generateId';
import { deliverEntry } from './delivery';

const RETRY_INTERVAL_MS = 5000;

type EntryContent = Omit<QueuedMessage, keyof OutboxEntry> | Omit<QueuedConfirmation, keyof OutboxEntry>;

const outbox = new Outbox<QueuedEntry>(
  {
    getEntries: () => useOutboxStore.getState().entries,
    setEntries: (entries) => useOutboxStore.setState({ entries }),
  },
  deliverEntry,
);

function flushIfOnline(): void {
  if (useConnectionStore.getState().isOnline) void outbox.flushEntries();
}

export function sendEntry(content: EntryContent): void {
  resendEntry({ ...content, clientId: generateId(), isRefused: false });
}

export function resendEntry(entry: QueuedEntry): void {
  outbox.enqueueEntry(entry);
  void outbox.flushEntries();
}

export function discardEntry(entry: QueuedEntry): void {
  outbox.removeEntry(entry);
}

/** Sends what is queued now, on each reconnection and at an interval. Returns a function that stops it. */
export function startOutbox(): () => void {
  const unsubscribe = useConnectionStore.subscribe(flushIfOnline);
  const timer = setInterval(flushIfOnline, RETRY_INTERVAL_MS);
  flushIfOnline();
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
