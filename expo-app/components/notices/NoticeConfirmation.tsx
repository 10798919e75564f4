import type { Notice } from '@loadcall/shared/models/notice';
import type { VenueZone } from '@loadcall/shared/time/venueTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeliveryStatus } from '@/components/outbox/DeliveryStatus';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useConfirmationLookup } from '@/hooks/notices/useNoticeConfirmations';
import { useFormat } from '@/hooks/ui/useFormat';

export function NoticeConfirmation({
  notice,
  zone,
}: {
  notice: Notice;
  zone: VenueZone;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const getConfirmationState = useConfirmationLookup();
  const state = getConfirmationState(notice);
  if (state.status === 'unavailable') return null;
  if (state.status === 'required') {
    return <Button label={t('notices.confirm')} onPress={state.confirmNotice} className="mt-1" />;
  }
  const entry = state.status === 'queued' ? state.entry : null;
  return (
    <View className="mt-1 flex-row flex-wrap items-center gap-2">
      {!entry?.isRefused && (
        <Chip
          tone="success"
          icon="checkmark-circle"
          label={t('notices.read', { time: formatTimestamp(state.confirmedAt, zone) })}
        />
      )}
      {entry && <DeliveryStatus entry={entry} />}
    </View>
  );
}
