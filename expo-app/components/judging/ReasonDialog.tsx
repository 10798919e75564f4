import { MAX_REASON_LENGTH } from '@loadcall/shared/constants/scoring';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useGuardedClose } from '@/hooks/navigation/useUnsavedChangesGuard';

interface ReasonDialogProps {
  title: string;
  isSaving?: boolean;
  isDisabled?: boolean;
  onSave: (reason: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ReasonDialog({
  title,
  isSaving,
  isDisabled,
  onSave,
  onClose,
  children,
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reason = text.trim();
  const closeDialog = useGuardedClose(reason !== '', onClose);

  function submitReason(): void {
    setIsSubmitted(true);
    if (reason && !isDisabled) onSave(reason);
  }

  return (
    <Dialog
      title={title}
      onClose={closeDialog}
      actions={
        <>
          <Button variant="secondary" label={t('common.cancel')} onPress={closeDialog} />
          <Button
            label={t('common.save')}
            isLoading={isSaving}
            disabled={isDisabled}
            onPress={submitReason}
          />
        </>
      }
    >
      {children}
      <TextField
        autoFocus={!isDisabled}
        label={t('judging.reason')}
        hint={t('judging.reasonHint')}
        error={isSubmitted && !reason ? t('form.required') : undefined}
        maxLength={MAX_REASON_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitReason}
      />
    </Dialog>
  );
}
