import type { SenderRole } from '@loadcall/shared/constants/messaging';
import type { OutboxEntry } from '@loadcall/shared/messaging/outbox';
import type { ThreadAddress } from '@loadcall/shared/models/channel';
import { createPersistedStore } from './persistedStore';
import type { Confirmation } from './readStore';

export interface QueuedConfirmation extends OutboxEntry, Confirmation {
  kind: 'confirmation';
  competitionId: string;
}

export interface QueuedMessage extends OutboxEntry, ThreadAddress {
  kind: 'message';
  senderRole: SenderRole;
  text: string;
}

export type QueuedEntry = QueuedConfirmation | QueuedMessage;

export const useOutboxStore = createPersistedStore<{ entries: QueuedEntry[] }>('outbox', { entries: [] });
