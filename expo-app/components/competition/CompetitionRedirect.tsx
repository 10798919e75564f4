import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useViewerStore } from '@/store/viewerStore';
import { getCompetitionHref } from '@/utils/competition/links';

export function CompetitionRedirect(): ReactElement {
  return <Redirect href={getCompetitionHref(useCompetition(), useViewerStore())} />;
}
