import { DOCUMENT_TYPES } from '@loadcall/shared/media/documentTypes';
import type { CompetitionDocument } from '@loadcall/shared/models/document';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImageGallery } from '@/components/media/ImageGallery';
import { Picture } from '@/components/media/Picture';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useDocumentFile } from '@/hooks/documents/useDocuments';
import { getDocumentStyle } from './documentDetails';
import { PdfViewer } from './PdfViewer';

export function DocumentContent({
  document,
  onShare,
}: {
  document: CompetitionDocument;
  onShare: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { uri, error, progress, retryDownload } = useDocumentFile(document);
  if (error) return <ErrorState error={error} onRetry={retryDownload} />;
  if (!uri) {
    return (
      <EmptyState {...getDocumentStyle(document)} title={t('common.loading')}>
        <ProgressBar label={t('common.loading')} fraction={progress} />
      </EmptyState>
    );
  }

  const { kind } = DOCUMENT_TYPES[document.mimeType];
  if (kind === 'image') {
    const content = <Picture source={{ uri }} fit="contain" label={document.title} />;
    return <ImageGallery images={[{ id: document.id, content }]} index={0} />;
  }
  const sharePrompt = (
    <EmptyState
      {...getDocumentStyle(document)}
      title={t('documents.noPreview')}
      action={{ label: t('documents.openElsewhere'), icon: 'share-outline', onPress: onShare }}
    />
  );
  return kind === 'pdf' ? <PdfViewer uri={uri} title={document.title} fallback={sharePrompt} /> : sharePrompt;
}
