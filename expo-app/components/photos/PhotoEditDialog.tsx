import { MAX_CAPTION_LENGTH } from '@loadcall/shared/media/limits';
import type { Photo } from '@loadcall/shared/models/photo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { usePhotoDeletion, usePhotoUpdate } from '@/hooks/usePhotos';
import { confirmDiscard } from '@/hooks/useUnsavedChangesGuard';
import { confirmAction } from '@/store/confirmStore';
import { showToast } from '@/store/toastStore';
import { goBack } from '@/utils/navigation';

export function PhotoEditDialog({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, competitionId } = photo;
  const [caption, setCaption] = useState(photo.caption);

  function returnToGrid(): void {
    onClose();
    goBack(`/competitions/${competitionId}/photos`);
  }

  const update = usePhotoUpdate(competitionId, onClose);
  const republishing = usePhotoUpdate(competitionId);
  const unpublishing = usePhotoUpdate(competitionId, () => {
    const action = {
      label: t('common.undo'),
      onPress: () => republishing.mutate({ id, state: 'published' }),
    };
    showToast({ tone: 'info', message: t('photos.unpublished'), action });
    returnToGrid();
  });
  const deletion = usePhotoDeletion(photo, returnToGrid);

  async function deletePhoto(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('photos.deleteTitle'),
      message: t('documents.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  async function closeDialog(): Promise<void> {
    if (caption === photo.caption || (await confirmDiscard(t))) onClose();
  }

  return (
    <Dialog
      title={t('photos.edit')}
      onClose={closeDialog}
      actions={
        <Button
          label={t('common.save')}
          isLoading={update.isPending}
          onPress={() => update.mutate({ id, caption })}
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
          isLoading={unpublishing.isPending}
          onPress={() => unpublishing.mutate({ id, caption, state: 'rejected' })}
        />
      ) : (
        <Button
          variant="secondary"
          icon="eye"
          label={t('documents.publish')}
          disabled={update.isPending}
          onPress={() => update.mutate({ id, caption, state: 'published' })}
        />
      )}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('common.delete')}
        isLoading={deletion.isPending}
        onPress={deletePhoto}
      />
    </Dialog>
  );
}
