import { getAudience } from '@loadcall/shared/access/viewer';
import type { ReactElement } from 'react';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useViewerStore } from '@/store/viewerStore';
import { ChannelsLocked } from './ChannelsLocked';
import { OrganiserChannels } from './OrganiserChannels';
import { ParticipantChannels } from './ParticipantChannels';

export function ChannelsScreen(): ReactElement {
  const { id } = useCompetition();
  const audience = useViewerStore((viewer) => getAudience(viewer, id));
  if (audience === 'follower') return <ChannelsLocked />;
  return audience === 'organiser' ? <OrganiserChannels /> : <ParticipantChannels />;
}
