import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { discardEntry, resendEntry } from '@/services/outbox/outbox';
import type { QueuedEntry } from '@/store/outboxStore';

export function DeliveryStatus({ entry }: { entry: QueuedEntry }): ReactElement {
  const { t } = useTranslation();
  if (!entry.isRefused) return <Chip icon="time-outline" label={t('outbox.sending')} />;
  return (
    <View className="max-w-full flex-row flex-wrap items-center">
      <Chip icon="alert-circle" tone="danger" label={t('outbox.notDelivered')} />
      <Button variant="ghost" label={t('common.retry')} onPress={() => resendEntry(entry)} />
      <Button variant="ghost" label={t('common.discard')} onPress={() => discardEntry(entry)} />
    </View>
  );
}
