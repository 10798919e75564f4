import { MAX_CHANNEL_NAME_LENGTH } from '@loadcall/shared/constants/messaging';
import type { Channel } from '@loadcall/shared/models/channel';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useGuardedClose } from '@/hooks/navigation/useUnsavedChangesGuard';
import { api } from '@/services/api/httpClient';
import { confirmAction } from '@/store/confirmStore';
import { getErrorMessage } from '@/utils/text/errorMessage';

/** Creates a channel, or renames or deletes `channel`. */
export function ChannelDialog({
  channel,
  onClose,
}: {
  channel?: Channel;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const channelsPath = `/competitions/${useCompetition().id}/channels`;
  const initialName = channel?.name ?? '';
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const closeDialog = useGuardedClose(name !== initialName, onClose);
  const mutationOptions = { changedPaths: [channelsPath], onSuccess: onClose };
  const saveMutation = useServerMutation({
    mutationFn: () =>
      channel ? api.patch(`${channelsPath}/${channel.id}`, { name }) : api.post(channelsPath, { name }),
    onError: (error) => setErrorMessage(getErrorMessage(t, error)),
    ...mutationOptions,
  });
  const deleteMutation = useServerMutation({
    mutationFn: (channelId: string) => api.delete(`${channelsPath}/${channelId}`),
    ...mutationOptions,
  });

  function saveChannel(): void {
    if (name.trim() === '') setErrorMessage(t('form.required'));
    else saveMutation.mutate();
  }

  async function deleteChannel(channelId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('channels.deleteTitle'),
      message: t('channels.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(channelId);
  }

  return (
    <Dialog
      title={channel ? t('channels.edit') : t('channels.new')}
      onClose={closeDialog}
      actions={
        <>
          {channel && (
            <Button
              variant="danger"
              label={t('common.delete')}
              isLoading={deleteMutation.isPending}
              onPress={() => deleteChannel(channel.id)}
            />
          )}
          <Button label={t('common.save')} isLoading={saveMutation.isPending} onPress={saveChannel} />
        </>
      }
    >
      <TextField
        label={t('common.name')}
        value={name}
        error={errorMessage}
        maxLength={MAX_CHANNEL_NAME_LENGTH}
        autoFocus
        onChangeText={setName}
        onSubmitEditing={saveChannel}
      />
    </Dialog>
  );
}
