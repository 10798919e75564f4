import type { Competition } from '@loadcall/shared/models/competition';
import type { PushMessage } from '@loadcall/shared/models/push';
import { usePathname } from 'expo-router';
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { showAlert, type Alert } from '@/services/alerts/alerts';
import type { PushGateway } from '@/services/alerts/pushGateway';
import { markAlertHandled } from '@/store/alertStore';
import { useOpenThreadStore } from '@/store/openThreadStore';
import { useViewerStore } from '@/store/viewerStore';
import { getThreadHref } from '@/utils/channels/links';

function buildAlert(t: TFunction, message: PushMessage, { name }: Competition): Alert {
  const { id, kind } = message;
  if (message.kind === 'message') {
    const title =
      message.senderRole === 'organiser' ? t('alerts.organiserMessage') : t('alerts.participantMessage');
    return { id, kind, title, body: name, path: getThreadHref(message) };
  }
  const title = message.priority ? t('alerts.priorityNotice', { name }) : t('alerts.notice', { name });
  return { id, kind, title, body: message.title, path: `/competitions/${message.competitionId}/notices` };
}

/** True for the user's own notice, and for a message in the thread that they are looking at. */
function isAlreadyKnown(message: PushMessage): boolean {
  if (message.kind === 'notice') return message.authorId === useViewerStore.getState().account?.id;
  const { thread } = useOpenThreadStore.getState();
  return (
    AppState.currentState === 'active' &&
    thread?.channelId === message.channelId &&
    (message.participantId === null || thread.participantId === message.participantId)
  );
}

/** Shows the gateway's messages about `competitions` as alerts. */
export function usePushAlerts(pushGateway: PushGateway, competitions: Competition[]): void {
  const { t } = useTranslation();
  const pathname = usePathname();
  const handleMessage = useEffectEvent((message: PushMessage) => {
    const competition = competitions.find(({ id }) => id === message.competitionId);
    if (!competition) return;
    const alert = buildAlert(t, message, competition);
    if (isAlreadyKnown(message)) markAlertHandled(alert.id);
    else void showAlert(t, { ...alert, isOnScreen: alert.kind === 'notice' && alert.path === pathname });
  });
  useEffect(() => pushGateway.onMessage((message) => handleMessage(message)), [pushGateway]);
}
