import type { CompetitionDocument } from '@loadcall/shared/models/document';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableState } from '@/components/media/UnavailableState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDocuments } from '@/hooks/documents/useDocuments';
import { DocumentForm } from './DocumentForm';

function DocumentEditor({ documentId }: { documentId: string }): ReactElement {
  const query = useDocuments(useCompetition());
  const listedDocument = query.data?.find(({ id }) => id === documentId);
  // The form must outlive its list entry, which disappears before a removal is acknowledged.
  const [document, setDocument] = useState<CompetitionDocument>();
  if (listedDocument && !document) setDocument(listedDocument);
  if (document) return <DocumentForm document={document} />;
  return <QueryView query={query}>{() => <UnavailableState section="documents" />}</QueryView>;
}

export function DocumentFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { documentId } = useLocalSearchParams<{ documentId?: string }>();
  const competition = useCompetition();
  return (
    <Screen
      title={documentId ? t('documents.edit') : t('documents.add')}
      subtitle={competition.name}
      backHref={`/competitions/${competition.id}/documents`}
      isScrollable={false}
    >
      {documentId ? <DocumentEditor key={documentId} documentId={documentId} /> : <DocumentForm />}
    </Screen>
  );
}
