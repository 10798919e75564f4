import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkedText } from '@/components/notices/LinkedText';
import { DeliveryStatus } from '@/components/outbox/DeliveryStatus';
import { Text } from '@/components/ui/Text';
import type { ThreadItem } from '@/hooks/channels/useThreadMessages';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { joinDetails } from '@/utils/text/bidi';

export function MessageBubble({ message, isOwn }: { message: ThreadItem; isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { zone } = useCompetition();
  const bubbleClasses = isOwn ? 'border-accent/40 bg-accent-tint' : 'border-border bg-surface';
  return (
    <View role="article" className={`gap-1 ${isOwn ? 'items-end ps-10' : 'items-start pe-10'}`}>
      <View className={`max-w-full rounded-2xl border px-3.5 py-2.5 ${bubbleClasses}`}>
        <LinkedText text={message.text} />
      </View>
      {'sentAt' in message ? (
        <Text variant="small" tone="muted" className="px-1">
          {joinDetails(t(`channels.roles.${message.senderRole}`), formatTimestamp(message.sentAt, zone))}
        </Text>
      ) : (
        <DeliveryStatus entry={message} />
      )}
    </View>
  );
}
