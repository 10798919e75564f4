import { findRole } from '@loadcall/shared/access/viewer';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { useCompetition } from '@/hooks/useRecords';
import { useViewerStore } from '@/store/viewerStore';
import { OrganiserRequired } from './OrganiserRequired';

export function OrganiseLayout(): ReactElement {
  const { id, name } = useCompetition();
  const role = useViewerStore((viewer) => findRole(viewer, id));
  if (role === 'organiser') return <ScreenStack />;
  if (role === 'volunteer') return <Redirect href={`/competitions/${id}/upload`} />;
  return <OrganiserRequired name={name} backHref={`/competitions/${id}`} />;
}
