import type { Activity, ActivityChanges } from '@loadcall/shared/models/activity';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useActivityEditing } from '@/hooks/schedule/useActivityEditing';
import { api } from '@/services/api/httpClient';
import { confirmAction } from '@/store/confirmStore';

interface ActivityActionsDialogProps {
  activity: Activity;
  onDelay: () => void;
  onClose: () => void;
}

export function ActivityActionsDialog({
  activity,
  onDelay,
  onClose,
}: ActivityActionsDialogProps): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { getActivityPath, changedPaths } = useActivityEditing();
  const { id, title, provisional, cancelled, version } = activity;
  const path = getActivityPath(activity);
  const updateMutation = useServerMutation({
    mutationFn: (changes: ActivityChanges) => api.patch(path, { ...changes, version }),
    changedPaths,
    onSuccess: onClose,
  });
  const deleteMutation = useServerMutation({
    mutationFn: () => api.delete(path),
    changedPaths,
    onSuccess: onClose,
  });

  function openForm(paramName: 'activityId' | 'copyId'): void {
    onClose();
    router.push(`/competitions/${competition.id}/organise/activity?${paramName}=${id}`);
  }

  function confirmRemoval(label: string, message: string): Promise<boolean> {
    return confirmAction({
      title: label,
      message,
      confirmLabel: label,
      cancelLabel: t('common.back'),
      isDestructive: true,
    });
  }

  async function cancelActivity(): Promise<void> {
    const isConfirmed = await confirmRemoval(t('activity.cancel'), t('activity.cancelMessage', { title }));
    if (isConfirmed) updateMutation.mutate({ cancelled: true });
  }

  async function deleteActivity(): Promise<void> {
    if (await confirmRemoval(t('activity.delete'), t('activity.deleteMessage', { title })))
      deleteMutation.mutate();
  }

  const actions: (ButtonProps | false)[] = [
    provisional &&
      !cancelled && {
        label: t('activity.confirm'),
        icon: 'checkmark-circle',
        variant: 'primary',
        onPress: () => updateMutation.mutate({ provisional: false }),
      },
    { label: t('common.edit'), icon: 'create-outline', onPress: () => openForm('activityId') },
    { label: t('common.copy'), icon: 'copy-outline', onPress: () => openForm('copyId') },
    !cancelled && { label: t('activity.delayDay'), icon: 'time-outline', onPress: onDelay },
    cancelled
      ? {
          label: t('activity.restore'),
          icon: 'refresh',
          onPress: () => updateMutation.mutate({ cancelled: false }),
        }
      : { label: t('activity.cancel'), icon: 'close-circle-outline', onPress: cancelActivity },
    { label: t('activity.delete'), icon: 'trash-outline', variant: 'danger', onPress: deleteActivity },
  ];
  return (
    <Dialog title={title} onClose={onClose}>
      {actions
        .filter((action) => action !== false)
        .map((action) => (
          <Button
            key={action.label}
            variant="secondary"
            disabled={updateMutation.isPending || deleteMutation.isPending}
            {...action}
          />
        ))}
    </Dialog>
  );
}
