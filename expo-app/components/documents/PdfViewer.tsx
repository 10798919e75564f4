import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ZoomButtons } from '@/components/media/ZoomButtons';
import { ErrorState } from '@/components/ui/ErrorState';
import { Text } from '@/components/ui/Text';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import { isTransientError } from '@/services/api/requestError';
import { PdfPages } from './PdfPages';

interface PdfViewerProps {
  uri: string;
  title: string;
  /** Shown for a file that the renderer cannot open, such as one with a password. */
  fallback: ReactElement;
}

export function PdfViewer({ uri, title, fallback }: PdfViewerProps): ReactElement {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(1);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [error, setError] = useState<Error | null>(null);
  if (error)
    return isTransientError(error) ? <ErrorState error={error} onRetry={() => setError(null)} /> : fallback;
  return (
    <>
      <View className="flex-1">
        <PdfPages uri={uri} title={title} zoom={zoom} onOpen={setPageCount} onError={setError} />
      </View>
      <View className="flex-row items-center justify-between gap-3 border-t border-border bg-surface px-4 py-1.5 md:px-6">
        <Text variant="caption" tone="muted" maxScale={MAX_HEADER_TEXT_SCALE} className="shrink">
          {pageCount === null ? t('common.loading') : t('documents.pageCount', { count: pageCount })}
        </Text>
        <ZoomButtons zoom={zoom} onChange={setZoom} />
      </View>
    </>
  );
}
