import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { foldText } from '@loadcall/shared/text/normalize';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { deleteMeet } from '@/services/meetForm/meetChanges';

interface DeleteDialogProps {
  path: string;
  record: Competition | MultiSportEvent;
  warning: string;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteDialog({ path, record, warning, onDeleted, onClose }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const deletedIds = 'sportIds' in record ? [record.id, ...record.sportIds] : [record.id];
  const deleteMutation = useServerMutation({
    mutationFn: () => deleteMeet(path, typedName, deletedIds),
    onSuccess: onDeleted,
  });
  return (
    <Dialog
      title={t('meetForm.deleteTitle', { name: record.name })}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            variant="danger"
            label={t('common.delete')}
            disabled={foldText(typedName) !== foldText(record.name)}
            isLoading={deleteMutation.isPending}
            onPress={() => deleteMutation.mutate()}
          />
        </>
      }
    >
      <Banner tone="danger" message={warning} isAnnounced={false} />
      <TextField
        label={t('meetForm.typeName')}
        hint={record.name}
        autoCorrect={false}
        value={typedName}
        onChangeText={setTypedName}
      />
    </Dialog>
  );
}
