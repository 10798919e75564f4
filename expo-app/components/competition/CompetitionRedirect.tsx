import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useCompetition } from '@/hooks/useRecords';
import { useViewerStore } from '@/store/viewerStore';
import { getCompetitionHref } from '@/utils/competitionLinks';

export function CompetitionRedirect(): ReactElement {
  return <Redirect href={getCompetitionHref(useCompetition(), useViewerStore())} />;
}
