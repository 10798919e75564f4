import { MAX_DOCUMENT_MEGABYTES } from '@loadcall/shared/media/limits';
import { documentFieldsSchema, type CompetitionDocument } from '@loadcall/shared/models/document';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormSwitch, FormTextField } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SaveBar } from '@/components/ui/SaveBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import type { PickedFile } from '@/services/files/pickFile';
import { findSizeError } from '@/services/files/transfer';
import { confirmAction } from '@/store/confirmStore';
import { goBack } from '@/utils/navigation/goBack';
import { DocumentFileField } from './DocumentFileField';

/** Edits `document`, or adds one. */
export function DocumentForm({ document }: { document?: CompetitionDocument }): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const fileSchema = z
    .custom<PickedFile | null>()
    .refine((file) => file ?? document, { error: t('form.required') })
    .refine((file) => !findSizeError(file?.byteCount ?? 0, MAX_DOCUMENT_MEGABYTES), {
      error: t('errors.file_too_large', { maxMegabytes: MAX_DOCUMENT_MEGABYTES }),
    });
  const form = useZodForm(documentFieldsSchema.extend({ file: fileSchema }), {
    title: document?.title ?? '',
    reserved: document?.reserved ?? false,
    file: null,
  });
  const { field: fileField, fieldState: fileState } = useController({ control: form.control, name: 'file' });
  const { isDirty } = form.formState;
  const { allowLeaving } = useUnsavedChangesGuard(isDirty);
  const { saveMutation, removeMutation, uploadProgress } = useDocumentChanges(competition.id, document?.id);

  function leaveForm(): void {
    allowLeaving();
    goBack(`/competitions/${competition.id}/documents`);
  }

  function handleFileChange(file: PickedFile): void {
    form.setValue('file', file, { shouldDirty: true, shouldValidate: true });
    if (!form.getValues('title'))
      form.setValue('title', file.name.replace(/\.\w+$/, ''), { shouldValidate: true });
  }

  async function removeDocument(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('documents.removeTitle'),
      message: t('documents.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeMutation.mutate(undefined, { onSuccess: leaveForm });
  }

  return (
    <>
      <ScrollBody width="narrow">
        <DocumentFileField
          storedDocument={document}
          file={fileField.value}
          error={fileState.error?.message}
          onChange={handleFileChange}
        />
        {saveMutation.isPending && <ProgressBar label={t('upload.uploading')} fraction={uploadProgress} />}
        <FormTextField control={form.control} name="title" label={t('common.title')} />
        <FormSwitch
          control={form.control}
          name="reserved"
          label={t('errors.reserved')}
          hint={t('documents.reservedHint')}
        />
        {document && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('common.remove')}
            isLoading={removeMutation.isPending}
            onPress={removeDocument}
            className="mt-3"
          />
        )}
      </ScrollBody>
      <SaveBar
        isVisible={isDirty}
        isSaving={saveMutation.isPending}
        saveLabel={document ? undefined : t('documents.publish')}
        onSave={form.handleSubmit((draft) => saveMutation.mutate(draft, { onSuccess: leaveForm }))}
      />
    </>
  );
}
