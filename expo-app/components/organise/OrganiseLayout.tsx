import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { useRole } from '@/hooks/access/useRole';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { OrganiserRequired } from './OrganiserRequired';

export function OrganiseLayout(): ReactElement {
  const { id, name } = useCompetition();
  const role = useRole(id);
  if (role === 'organiser') return <ScreenStack />;
  if (role === 'volunteer') return <Redirect href={`/competitions/${id}/upload`} />;
  return <OrganiserRequired name={name} backHref={`/competitions/${id}`} />;
}
