import type { Channel } from '@loadcall/shared/models/channel';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { isUnanswered, useChannels, useInbox } from '@/hooks/channels/useChannels';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { ChannelDialog } from './ChannelDialog';
import { getChannelName } from './channelLabels';
import { UndeliveredMessages } from './UndeliveredMessages';

export function OrganiserChannels(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const query = useChannels(competition);
  const { data: threads = [] } = useInbox(competition);
  const [dialog, setDialog] = useState<{ channel?: Channel } | null>(null);

  function renderChannel(channel: Channel): ReactElement {
    const name = getChannelName(t, channel);
    return (
      <ListRow
        key={channel.id}
        icon="chatbubbles"
        tone="info"
        title={name}
        subtitle={t('channels.writeToAll')}
        href={`/competitions/${competition.id}/channels/${channel.id}`}
        actions={
          <IconButton
            icon="create-outline"
            tone="muted"
            label={t('channels.editNamed', { name })}
            onPress={() => setDialog({ channel })}
          />
        }
      />
    );
  }

  return (
    <ScrollBody onRefresh={query.refetch}>
      {query.data && <OfflineBanner updatedAtMs={query.dataUpdatedAt} />}
      <RowGroup>
        <ListRow
          icon="mail"
          tone="accent"
          title={t('inbox.title')}
          subtitle={t('inbox.subtitle')}
          trailing={<CountBadge count={threads.filter(isUnanswered).length} />}
          href={`/competitions/${competition.id}/organise/inbox`}
        />
      </RowGroup>
      <SectionLabel label={t('sections.channels')} />
      <QueryView
        query={query}
        hasOfflineBanner={false}
        isEmpty={(channels) => channels.length === 0}
        empty={<Text tone="muted">{t('channels.emptyTitle')}</Text>}
      >
        {(channels) => <RowGroup>{channels.map(renderChannel)}</RowGroup>}
      </QueryView>
      <Button
        variant="secondary"
        icon="add"
        label={t('channels.new')}
        onPress={() => setDialog({})}
        className="md:self-start"
      />
      <UndeliveredMessages />
      {dialog && <ChannelDialog channel={dialog.channel} onClose={() => setDialog(null)} />}
    </ScrollBody>
  );
}
