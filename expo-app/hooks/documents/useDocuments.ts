import type { Competition } from '@loadcall/shared/models/competition';
import type { CompetitionDocument } from '@loadcall/shared/models/document';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSectionQuery } from '@/hooks/competition/useSectionQuery';
import { isTransientError } from '@/services/api/requestError';
import { loadDocument, syncSavedDocuments } from '@/services/documents/savedDocuments';
import { shouldRetryTransfer } from '@/services/files/transfer';
import { useSavedDocumentStore } from '@/store/savedDocumentStore';

/** Lists the saved documents when the server does not answer and the cached list has been evicted. */
export function useDocuments(competition: Competition): UseQueryResult<CompetitionDocument[]> {
  const query = useSectionQuery<CompetitionDocument[]>(competition, 'documents');
  const savedDocuments = useSavedDocumentStore((state) => state.documents).filter(
    ({ competitionId }) => competitionId === competition.id,
  );
  // A cached list can predate a document that another browser tab has saved.
  const fetchedDocuments = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  useEffect(() => {
    if (fetchedDocuments) syncSavedDocuments(competition.id, fetchedDocuments);
  }, [competition.id, fetchedDocuments]);

  const [lastSaved] = savedDocuments;
  if (!query.isLoadingError || !isTransientError(query.error) || !lastSaved) return query;
  const dataUpdatedAt = lastSaved.savedAtMs;
  return { ...query, data: savedDocuments, dataUpdatedAt, isLoadingError: false, isRefetchError: true };
}

interface DocumentFile {
  uri: string | undefined;
  error: Error | null;
  progress: number;
  retryDownload: () => void;
}

/** A mutation rather than a query, because queries are persisted and a local URI does not last. */
export function useDocumentFile(document: CompetitionDocument): DocumentFile {
  const [progress, setProgress] = useState(0);
  const { data, error, mutate } = useMutation({
    mutationFn: () => loadDocument(document, setProgress),
    retry: shouldRetryTransfer,
  });
  useEffect(() => mutate(), [mutate, document.url]);
  return { uri: data, error, progress, retryDownload: () => mutate() };
}
