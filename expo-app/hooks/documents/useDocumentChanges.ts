import type { DocumentFields } from '@loadcall/shared/models/document';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { api } from '@/services/api/httpClient';
import { appendFile } from '@/services/files/fileContent';
import type { PickedFile } from '@/services/files/pickFile';
import { shouldRetryTransfer, uploadForm } from '@/services/files/transfer';
import { generateId } from '@/utils/generateId';

type DocumentDraft = DocumentFields & { file: PickedFile | null };

interface DocumentMutations {
  saveMutation: UseMutationResult<unknown, Error, DocumentDraft>;
  removeMutation: UseMutationResult<unknown, Error, void>;
  uploadProgress: number;
}

/** Without a `documentId`, saving creates a document. */
export function useDocumentChanges(competitionId: string, documentId: string | undefined): DocumentMutations {
  const [clientId] = useState(generateId);
  const [uploadProgress, onProgress] = useState(0);
  const listPath = `/competitions/${competitionId}/documents`;
  const documentPath = `${listPath}/${documentId}`;

  async function saveDocument({ title, reserved, file }: DocumentDraft): Promise<unknown> {
    const form = new FormData();
    form.append('title', title);
    form.append('reserved', String(reserved));
    if (file) await appendFile(form, 'document', file);
    if (documentId) return uploadForm('PATCH', documentPath, form, { onProgress });
    form.append('clientId', clientId);
    return uploadForm('POST', listPath, form, { onProgress });
  }

  const changedPaths = [listPath];
  return {
    saveMutation: useServerMutation({ changedPaths, mutationFn: saveDocument, retry: shouldRetryTransfer }),
    removeMutation: useServerMutation({ changedPaths, mutationFn: () => api.delete(documentPath) }),
    uploadProgress,
  };
}
