import type { CompetitionDocument } from '@loadcall/shared/models/document';
import { createPersistedStore } from './persistedStore';

export interface SavedDocument extends CompetitionDocument {
  /** On the device's clock. */
  savedAtMs: number;
}

/** The documents whose file is on the device. Removing an entry deletes its file. */
export const useSavedDocumentStore = createPersistedStore<{ documents: SavedDocument[] }>('savedDocuments', {
  documents: [],
});

export function removeSavedDocuments(shouldRemove: (document: SavedDocument) => boolean): void {
  const { documents } = useSavedDocumentStore.getState();
  if (!documents.some(shouldRemove)) return;
  useSavedDocumentStore.setState({ documents: documents.filter((document) => !shouldRemove(document)) });
}

/** Replaces the entry of the document's previous file. */
export function addSavedDocument(document: CompetitionDocument): void {
  useSavedDocumentStore.setState(({ documents }) => ({
    documents: [{ ...document, savedAtMs: Date.now() }, ...documents.filter(({ id }) => id !== document.id)],
  }));
}

/** Copies the current title and reservation to the entries whose file is unchanged. */
export function updateSavedDocuments(currentDocuments: CompetitionDocument[]): void {
  useSavedDocumentStore.setState(({ documents }) => ({
    documents: documents.map((saved) => ({
      ...saved,
      ...currentDocuments.find(({ url }) => url === saved.url),
    })),
  }));
}
