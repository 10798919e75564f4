import { MAX_CAPTION_LENGTH } from '@loadcall/shared/media/limits';
import type { Photo } from '@loadcall/shared/models/photo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useGuardedClose } from '@/hooks/navigation/useUnsavedChangesGuard';
import { usePhotoDeletion, usePhotoUpdate } from '@/hooks/photos/usePhotoReview';
import { confirmAction } from '@/store/confirmStore';
import { showToast } from '@/store/toastStore';
import { goBack } from '@/utils/navigation/goBack';

export function PhotoEditDialog({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, competitionId } = photo;
  const [caption, setCaption] = useState(photo.caption);
  const closeDialog = useGuardedClose(caption !== photo.caption, onClose);

  function returnToGrid(): void {
    onClose();
    goBack(`/competitions/${competitionId}/photos`);
  }

  const updateMutation = usePhotoUpdate(competitionId, onClose);
  const republishMutation = usePhotoUpdate(competitionId);
  const unpublishMutation = usePhotoUpdate(competitionId, () => {
    const action = {
      label: t('common.undo'),
      onPress: () => republishMutation.mutate({ id, state: 'published' }),
    };
    showToast({ tone: 'info', message: t('photos.unpublished'), action });
    returnToGrid();
  });
  const deleteMutation = usePhotoDeletion(photo, returnToGrid);

  async function deletePhoto(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('photos.deleteTitle'),
      message: t('documents.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <Dialog
      title={t('photos.edit')}
      onClose={closeDialog}
      actions={
        <Button
          label={t('common.save')}
          isLoading={updateMutation.isPending}
          onPress={() => updateMutation.mutate({ id, caption })}
        />
      }
    >
      <TextField
        label={t('photos.caption')}
        value={caption}
        onChangeText={setCaption}
        maxLength={MAX_CAPTION_LENGTH}
      />
      {photo.state === 'published' ? (
        <Button
          variant="secondary"
          icon="eye-off"
          label={t('photos.unpublish')}
          isLoading={unpublishMutation.isPending}
          onPress={() => unpublishMutation.mutate({ id, caption, state: 'rejected' })}
        />
      ) : (
        <Button
          variant="secondary"
          icon="eye"
          label={t('documents.publish')}
          disabled={updateMutation.isPending}
          onPress={() => updateMutation.mutate({ id, caption, state: 'published' })}
        />
      )}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('common.delete')}
        isLoading={deleteMutation.isPending}
        onPress={deletePhoto}
      />
    </Dialog>
  );
}
