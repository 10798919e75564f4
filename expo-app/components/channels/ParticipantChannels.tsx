import type { Channel } from '@loadcall/shared/models/channel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadDot } from '@/components/notices/UnreadDot';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useChannels } from '@/hooks/channels/useChannels';
import { useOwnThreads, useUnreadThreads } from '@/hooks/channels/useOwnThreads';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { getChannelName } from './channelLabels';
import { UndeliveredMessages } from './UndeliveredMessages';

export function ParticipantChannels(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const query = useChannels(competition);
  const threads = useOwnThreads(competition);
  const unreadThreads = useUnreadThreads(threads);

  function renderChannel(channel: Channel): ReactElement {
    return (
      <ListRow
        key={channel.id}
        icon="chatbubbles"
        tone="info"
        title={getChannelName(t, channel)}
        subtitle={threads.find(({ channelId }) => channelId === channel.id)?.preview ?? t('channels.start')}
        trailing={unreadThreads.some(({ channelId }) => channelId === channel.id) && <UnreadDot />}
        href={`/competitions/${competition.id}/channels/${channel.id}`}
      />
    );
  }

  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryView
        query={query}
        isEmpty={(channels) => channels.length === 0}
        empty={
          <EmptyState
            icon="chatbubbles"
            title={t('channels.emptyTitle')}
            message={t('channels.emptyMessage')}
          />
        }
      >
        {(channels) => (
          <>
            <RowGroup>{channels.map(renderChannel)}</RowGroup>
            <Text variant="caption" tone="muted" align="center">
              {t('channels.privacy')}
            </Text>
          </>
        )}
      </QueryView>
      <UndeliveredMessages />
    </ScrollBody>
  );
}
