import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableState } from '@/components/media/UnavailableState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useSectionAccess } from '@/hooks/competition/useSectionQuery';
import { useDocuments } from '@/hooks/documents/useDocuments';
import { useFormat } from '@/hooks/ui/useFormat';
import { shareDocument } from '@/services/documents/savedDocuments';
import { DocumentContent } from './DocumentContent';
import { describeDocument } from './documentDetails';

export function DocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const competition = useCompetition();
  const format = useFormat();
  const { isLocked } = useSectionAccess(competition, 'documents');
  const query = useDocuments(competition);
  const document = query.data?.find(({ id }) => id === documentId);
  const shareMutation = useServerMutation({ mutationFn: shareDocument });

  function renderDocument(): ReactElement {
    if (!document) return query.isFetching ? <Skeleton /> : <UnavailableState section="documents" />;
    return (
      <DocumentContent
        key={document.url}
        document={document}
        onShare={() => shareMutation.mutate(document)}
      />
    );
  }

  return (
    <Screen
      title={document?.title ?? t('sections.documents')}
      subtitle={document && describeDocument(document, competition.zone, format)}
      backHref={`/competitions/${competition.id}/documents`}
      actions={
        document && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            disabled={shareMutation.isPending}
            onPress={() => shareMutation.mutate(document)}
          />
        )
      }
      isScrollable={false}
    >
      {isLocked ? (
        <UnavailableState section="documents" />
      ) : (
        <QueryView query={query}>{renderDocument}</QueryView>
      )}
    </Screen>
  );
}
