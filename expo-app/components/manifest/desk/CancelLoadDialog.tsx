import { MAX_CANCEL_REASON_LENGTH } from '@loadcall/shared/constants/manifest';
import type { Load } from '@loadcall/shared/models/manifest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDesk } from '@/hooks/manifest/useDeskData';
import { useStatusChange } from '@/hooks/manifest/useStatusChange';
import { useGuardedClose } from '@/hooks/navigation/useUnsavedChangesGuard';
import { LoadHeading } from '../LoadHeading';

export function CancelLoadDialog({ load, onClose }: { load: Load; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { zone } = useCompetition();
  const { countdownMode } = useDesk();
  const [cancelReason, setCancelReason] = useState('');
  const { changeStatus, isPending } = useStatusChange();
  const closeDialog = useGuardedClose(cancelReason.trim() !== '', onClose);

  async function cancelLoad(): Promise<void> {
    if (await changeStatus(load, { status: 'cancelled', cancelReason })) onClose();
  }

  return (
    <Dialog
      title={t('manifestDesk.cancelLoad')}
      onClose={closeDialog}
      actions={
        <Button
          variant="danger"
          label={t('manifestDesk.cancelLoad')}
          isLoading={isPending}
          onPress={cancelLoad}
        />
      }
    >
      <LoadHeading load={load} zone={zone} countdownMode={countdownMode} />
      <TextField
        label={t('manifestDesk.reason')}
        hint={t('manifestDesk.reasonHint')}
        maxLength={MAX_CANCEL_REASON_LENGTH}
        value={cancelReason}
        onChangeText={setCancelReason}
      />
    </Dialog>
  );
}
