import type { DeliveryOutcome } from '@loadcall/shared/messaging/outbox';
import { getI18n } from 'react-i18next';
import { api } from '@/services/api/httpClient';
import { refreshPath } from '@/services/api/queryClient';
import { hasErrorCode, isTransientError } from '@/services/api/requestError';
import { buildMessagesPath, cacheSentMessage } from '@/services/channels/threadCache';
import { getServerNow } from '@/store/clockStore';
import type { QueuedConfirmation, QueuedEntry, QueuedMessage } from '@/store/outboxStore';
import { recordConfirmation } from '@/store/readStore';
import { showToast } from '@/store/toastStore';
import { realtimeClient } from '../realtime/realtimeClient';

async function deliverConfirmation(confirmation: QueuedConfirmation): Promise<void> {
  const noticesPath = `/competitions/${confirmation.competitionId}/notices`;
  try {
    await api.post(`${noticesPath}/${confirmation.noticeId}/read`, { version: confirmation.version });
    recordConfirmation(confirmation);
  } catch (error) {
    // The version that was read is gone, so there is nothing to retry.
    if (!hasErrorCode(error, 'notice_amended', 'notice_not_priority', 'not_found')) throw error;
    void refreshPath(noticesPath);
  }
}

async function deliverMessage(message: QueuedMessage): Promise<void> {
  const { channelId, participantId, senderRole, text, clientId } = message;
  const payload = { channelId, participantId, senderRole, text, clientId };
  const { id } = await realtimeClient
    .sendRequest<{ id: string }>('message', payload)
    .catch((error: unknown) => {
      // An ended competition has no socket, and some networks block WebSockets.
      if (!hasErrorCode(error, 'offline')) throw error;
      return api.post<{ id: string }>(buildMessagesPath(message), payload);
    });
  cacheSentMessage(message, {
    id,
    clientId,
    senderRole,
    text,
    sentAt: new Date(getServerNow()).toISOString(),
  });
}

export async function deliverEntry(entry: QueuedEntry): Promise<DeliveryOutcome> {
  try {
    await (entry.kind === 'message' ? deliverMessage(entry) : deliverConfirmation(entry));
    return 'settled';
  } catch (error) {
    // A 401 removes the expired session, and the device's access tokens may still be valid.
    if (isTransientError(error) || hasErrorCode(error, 'unauthenticated')) return 'deferred';
    // The user may be on another screen by now.
    const { t } = getI18n();
    showToast({ tone: 'danger', message: t(`outbox.refused.${entry.kind}`) });
    return 'refused';
  }
}
