import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useStatus } from '@/hooks/time/useClock';
import { sendMeetChange } from '@/services/meetForm/meetChanges';
import { confirmAction } from '@/store/confirmStore';
import { showToast } from '@/store/toastStore';
import { DeleteDialog } from './DeleteDialog';
import { ExtendDialog } from './ExtendDialog';

interface LifecycleActionsProps {
  path: string;
  record: Competition | MultiSportEvent;
  deleteWarning: string;
  allowLeaving: () => void;
}

/** Extends, closes or deletes an event or a competition. */
export function LifecycleActions({
  path,
  record,
  deleteWarning,
  allowLeaving,
}: LifecycleActionsProps): ReactElement {
  const { t } = useTranslation();
  const status = useStatus(record);
  const [openDialog, setOpenDialog] = useState<'extend' | 'delete' | null>(null);
  const closeMutation = useServerMutation({
    mutationFn: () => sendMeetChange(path, { method: 'POST', url: `${path}/close` }),
  });

  async function closeEarly(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('meetForm.closeTitle', { name: record.name }),
      message: t('meetForm.closeHint'),
      confirmLabel: t('meetForm.closeEarly'),
      isDestructive: true,
    });
    if (isConfirmed) closeMutation.mutate();
  }

  function handleDeleted(): void {
    setOpenDialog(null);
    allowLeaving();
    router.dismissTo('/');
    showToast({ tone: 'success', message: t('meetForm.deleted', { name: record.name }) });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar"
          tone="info"
          title={t('meetForm.extend')}
          subtitle={t('meetForm.extendHint')}
          onPress={() => setOpenDialog('extend')}
        />
        {status !== 'ended' && (
          <ListRow
            icon="flag"
            tone="warning"
            title={t('meetForm.closeEarly')}
            subtitle={t('meetForm.closeHint')}
            onPress={() => void closeEarly()}
          />
        )}
        <ListRow
          icon="trash"
          tone="danger"
          title={t('common.delete')}
          subtitle={deleteWarning}
          onPress={() => setOpenDialog('delete')}
        />
      </RowGroup>
      {openDialog === 'extend' && (
        <ExtendDialog
          path={path}
          endsAt={record.endsAt}
          zone={record.zone}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'delete' && (
        <DeleteDialog
          path={path}
          record={record}
          warning={deleteWarning}
          onDeleted={handleDeleted}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
