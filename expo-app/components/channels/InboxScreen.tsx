import type { ThreadSummary } from '@loadcall/shared/models/channel';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useChannels, useInbox } from '@/hooks/channels/useChannels';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useLayout } from '@/hooks/ui/useLayout';
import { getThreadHref } from '@/utils/channels/links';
import { getChannelName, getParticipantName } from './channelLabels';
import { InboxRow } from './InboxRow';
import { ThreadView } from './ThreadView';

function ThreadPanel({ thread }: { thread: ThreadSummary | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-w-0 flex-[3] border-s border-border">
      {thread ? (
        <>
          <Text role="heading" aria-level={2} variant="heading" className="border-b border-border px-6 py-3">
            {getParticipantName(t, thread)}
          </Text>
          <ThreadView
            channelId={thread.channelId}
            participantId={thread.participantId}
            senderRole="organiser"
            width="full"
          />
        </>
      ) : (
        <EmptyState icon="chatbubbles" tone="muted" title={t('inbox.choose')} />
      )}
    </View>
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { hasSidePanel } = useLayout();
  const selection = useLocalSearchParams<{ channelId?: string; participantId?: string }>();
  const query = useInbox(competition);
  const { data: channels } = useChannels(competition);
  const selectedThread = query.data?.find(
    ({ channelId, participantId }) =>
      channelId === selection.channelId && participantId === selection.participantId,
  );

  function openThread(thread: ThreadSummary): void {
    if (hasSidePanel) router.setParams({ channelId: thread.channelId, participantId: thread.participantId });
    else router.push(getThreadHref(thread));
  }

  function renderThread({ item: thread }: { item: ThreadSummary }): ReactElement {
    const channel = channels?.find(({ id }) => id === thread.channelId);
    return (
      <InboxRow
        thread={thread}
        channelName={channel && getChannelName(t, channel)}
        isSelected={hasSidePanel && thread === selectedThread}
        onPress={() => openThread(thread)}
      />
    );
  }

  return (
    <Screen
      title={t('inbox.title')}
      subtitle={competition.name}
      backHref={`/competitions/${competition.id}/organise`}
      isScrollable={false}
    >
      <QueryView
        query={query}
        hasOfflineBanner={!hasSidePanel || !selectedThread}
        isEmpty={(threads) => threads.length === 0}
        empty={<EmptyState icon="mail" title={t('channels.noMessages')} message={t('inbox.emptyMessage')} />}
      >
        {(threads) => (
          <View className="flex-1 flex-row">
            <View className="min-w-0 flex-[2]">
              <List
                data={threads}
                keyExtractor={getThreadHref}
                renderItem={renderThread}
                width={hasSidePanel ? 'full' : 'regular'}
                onRefresh={query.refetch}
              />
            </View>
            {hasSidePanel && <ThreadPanel thread={selectedThread} />}
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
