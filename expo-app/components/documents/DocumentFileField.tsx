import { DOCUMENT_MIME_TYPES } from '@loadcall/shared/media/documentTypes';
import { MAX_DOCUMENT_MEGABYTES } from '@loadcall/shared/media/limits';
import type { CompetitionDocument } from '@loadcall/shared/models/document';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { pickFile, type PickedFile } from '@/services/files/pickFile';
import { joinDetails } from '@/utils/text/bidi';
import { describeDocument } from './documentDetails';

interface DocumentFileFieldProps {
  storedDocument: CompetitionDocument | undefined;
  file: PickedFile | null;
  error: string | undefined;
  onChange: (file: PickedFile) => void;
}

export function DocumentFileField({
  storedDocument,
  file,
  error,
  onChange,
}: DocumentFileFieldProps): ReactElement {
  const { t } = useTranslation();
  const { zone } = useCompetition();
  const format = useFormat();
  const description = file
    ? joinDetails(file.name, format.formatFileSize(file.byteCount))
    : storedDocument && describeDocument(storedDocument, zone, format);

  async function chooseFile(): Promise<void> {
    const pickedFile = await pickFile(DOCUMENT_MIME_TYPES);
    if (pickedFile) onChange(pickedFile);
  }

  return (
    <Field
      label={t('documents.file')}
      hint={t('documents.fileHint', { maxMegabytes: MAX_DOCUMENT_MEGABYTES })}
      error={error}
    >
      <Card variant={description ? 'plain' : 'dashed'} className="items-center gap-3">
        <IconTile icon={description ? 'document-text' : 'cloud-upload'} size="large" />
        {description ? (
          <Text weight="medium" align="center">
            {description}
          </Text>
        ) : null}
        <Button
          variant="secondary"
          label={description ? t('documents.replaceFile') : t('documents.chooseFile')}
          onPress={chooseFile}
        />
      </Card>
    </Field>
  );
}
