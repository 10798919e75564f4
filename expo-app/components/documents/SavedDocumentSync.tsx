import type { Competition } from '@loadcall/shared/models/competition';
import type { ReactNode } from 'react';
import { useCompetitionQuery } from '@/hooks/api/useRecords';
import { useDocuments } from '@/hooks/documents/useDocuments';
import { useSavedDocumentStore } from '@/store/savedDocumentStore';

function DocumentListSync({ competition }: { competition: Competition }): null {
  useDocuments(competition);
  return null;
}

function CompetitionSync({ competitionId }: { competitionId: string }): ReactNode {
  const { data: competition } = useCompetitionQuery(competitionId);
  return competition && <DocumentListSync competition={competition} />;
}

/** Deletes or replaces a saved file when the organisers change its document, whichever screen is open. */
export function SavedDocumentSync(): ReactNode {
  const documents = useSavedDocumentStore((state) => state.documents);
  const competitionIds = new Set(documents.map(({ competitionId }) => competitionId));
  return [...competitionIds].map((id) => <CompetitionSync key={id} competitionId={id} />);
}
