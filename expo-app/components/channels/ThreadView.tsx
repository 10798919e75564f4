import type { SenderRole } from '@loadcall/shared/constants/messaging';
import type { ThreadAddress } from '@loadcall/shared/models/channel';
import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BodyWidth } from '@/components/ui/bodyLayout';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PendingState } from '@/components/ui/PendingState';
import { Text } from '@/components/ui/Text';
import { useThreadMessages, type ThreadItem } from '@/hooks/channels/useThreadMessages';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { requestAlertPermissionOnce } from '@/services/alerts/alerts';
import { sendEntry } from '@/services/outbox/outbox';
import { useOpenThreadStore } from '@/store/openThreadStore';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

interface ThreadViewProps extends Omit<ThreadAddress, 'competitionId'> {
  senderRole: SenderRole;
  width?: BodyWidth;
}

export function ThreadView({ channelId, participantId, senderRole, width }: ThreadViewProps): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const thread = { competitionId: competition.id, channelId, participantId };
  const threadKey = `${channelId}:${participantId}`;
  const { query, items } = useThreadMessages(competition, thread);
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const audienceHint = participantId
    ? senderRole === 'participant' && t('channels.privacy')
    : t('channels.broadcastHint');

  useFocusEffect(
    useCallback(() => {
      useOpenThreadStore.setState({ thread: { channelId, participantId } });
      return () => useOpenThreadStore.setState({ thread: null });
    }, [channelId, participantId]),
  );

  function sendMessage(text: string): void {
    sendEntry({ kind: 'message', ...thread, senderRole, text });
    requestAlertPermissionOnce();
    listRef.current?.scrollToEnd();
  }

  function renderPlaceholder(): ReactElement {
    if (query.data)
      return (
        <EmptyState icon="chatbubbles" title={t('channels.noMessages')} message={audienceHint || undefined} />
      );
    return <PendingState query={query} />;
  }

  const header = query.hasNextPage ? (
    <Button
      variant="ghost"
      label={t('channels.showEarlier')}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  ) : (
    audienceHint && (
      <Text variant="caption" tone="muted" align="center" className="pt-4">
        {audienceHint}
      </Text>
    )
  );

  return (
    <View className="flex-1">
      {query.data && <OfflineBanner updatedAtMs={query.dataUpdatedAt} />}
      <View className="flex-1">
        {items.length === 0 ? (
          renderPlaceholder()
        ) : (
          <List
            key={threadKey}
            ref={listRef}
            data={items}
            keyExtractor={(item) => ('id' in item ? item.id : item.clientId)}
            renderItem={({ item }) => <MessageBubble message={item} isOwn={item.senderRole === senderRole} />}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            header={header}
            width={width}
            onRefresh={query.refetch}
          />
        )}
      </View>
      <Composer threadKey={threadKey} onSend={sendMessage} />
    </View>
  );
}
