import { getVenueDayEnd } from '@loadcall/shared/time/meetDates';
import { getVenueDate, type VenueZone } from '@loadcall/shared/time/venueTime';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Dialog } from '@/components/ui/Dialog';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useClockValue } from '@/hooks/time/useClock';
import { sendMeetChange } from '@/services/meetForm/meetChanges';
import { showToast } from '@/store/toastStore';

interface ExtendDialogProps {
  path: string;
  endsAt: string;
  zone: VenueZone;
  onClose: () => void;
}

export function ExtendDialog({ path, endsAt, zone, onClose }: ExtendDialogProps): ReactElement {
  const { t } = useTranslation();
  const earliestDate = useClockValue((nowMs) => getVenueDate(Math.max(Date.parse(endsAt), nowMs), zone));
  const [lastDate, setLastDate] = useState(earliestDate);
  const isValid = lastDate >= earliestDate;
  const extendMutation = useServerMutation({
    mutationFn: () =>
      sendMeetChange(path, { method: 'PATCH', data: { endsAt: getVenueDayEnd(lastDate, zone) } }),
    onSuccess() {
      onClose();
      showToast({ tone: 'success', message: t('common.saved') });
    },
  });
  return (
    <Dialog
      title={t('meetForm.extend')}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            label={t('meetForm.extend')}
            disabled={!isValid}
            isLoading={extendMutation.isPending}
            onPress={() => extendMutation.mutate()}
          />
        </>
      }
    >
      <DateTimeField
        mode="date"
        label={t('meetForm.lastDay')}
        error={isValid ? null : t('meetForm.extendHint')}
        value={lastDate}
        onChange={setLastDate}
      />
    </Dialog>
  );
}
