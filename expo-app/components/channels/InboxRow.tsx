import type { ThreadSummary } from '@loadcall/shared/models/channel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { isUnanswered } from '@/hooks/channels/useChannels';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { getParticipantName } from './channelLabels';

interface InboxRowProps {
  thread: ThreadSummary;
  channelName: string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function InboxRow({ thread, channelName, isSelected, onPress }: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { zone } = useCompetition();
  return (
    <Card variant={isSelected ? 'highlight' : 'plain'} onPress={onPress} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="bold">{getParticipantName(t, thread)}</Text>
        <Text variant="caption" tone="muted">
          {formatTimestamp(thread.lastSentAt, zone)}
        </Text>
      </View>
      <Text tone={isUnanswered(thread) ? 'foreground' : 'muted'} isUserText>
        {thread.preview}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {isUnanswered(thread) ? (
          <Chip tone="warning" icon="time" label={t('inbox.unanswered')} />
        ) : (
          <Chip tone="success" icon="checkmark" label={t('inbox.answered')} />
        )}
        {channelName && <Chip label={channelName} />}
      </View>
    </Card>
  );
}
