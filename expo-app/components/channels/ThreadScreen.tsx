import { findParticipation } from '@loadcall/shared/access/viewer';
import { getZoneLabel } from '@loadcall/shared/time/venueTime';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { useIsOrganiser } from '@/hooks/access/useRole';
import { useChannels, useInbox } from '@/hooks/channels/useChannels';
import { getThreadSeenKey, useOwnThreads } from '@/hooks/channels/useOwnThreads';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useClockValue } from '@/hooks/time/useClock';
import { markSeen } from '@/store/readStore';
import { useViewerStore } from '@/store/viewerStore';
import { joinDetails } from '@/utils/text/bidi';
import { getChannelName, getParticipantName } from './channelLabels';
import { ChannelsLocked } from './ChannelsLocked';
import { ThreadView } from './ThreadView';

type ThreadParams = { channelId: string; participantId?: string };

interface ThreadFrameProps {
  channelId: string;
  /** Who receives an organiser's messages. */
  recipientName?: string;
  children: ReactNode;
}

function ThreadFrame({ channelId, recipientName, children }: ThreadFrameProps): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const channel = useChannels(competition).data?.find(({ id }) => id === channelId);
  const channelName = channel ? getChannelName(t, channel) : t('sections.channels');
  const zoneLabel = useClockValue((nowMs) => getZoneLabel(nowMs, competition.zone));
  return (
    <Screen
      title={recipientName ?? channelName}
      subtitle={joinDetails(recipientName && channelName, competition.name, zoneLabel)}
      backHref={`/competitions/${competition.id}/channels`}
      isScrollable={false}
    >
      {children}
    </Screen>
  );
}

function OrganiserThread({ channelId, participantId }: ThreadParams): ReactElement {
  const { t } = useTranslation();
  const { data: threads } = useInbox(useCompetition());
  const summary = threads?.find(
    (thread) => thread.channelId === channelId && thread.participantId === participantId,
  );
  const participantName = summary ? getParticipantName(t, summary) : t('channels.roles.participant');
  return (
    <ThreadFrame
      channelId={channelId}
      recipientName={participantId ? participantName : t('channels.allParticipants')}
    >
      <ThreadView channelId={channelId} participantId={participantId ?? null} senderRole="organiser" />
    </ThreadFrame>
  );
}

function ParticipantThread({ channelId, participantId }: ThreadParams): ReactElement {
  const competition = useCompetition();
  const participation = useViewerStore((viewer) => findParticipation(viewer, competition.id));
  const threads = useOwnThreads(competition);
  useFocusEffect(
    useCallback(() => {
      markSeen(threads.filter((thread) => thread.channelId === channelId).map(getThreadSeenKey));
    }, [threads, channelId]),
  );
  // A conversation that began under an earlier code of this device continues in its thread.
  const existingThread = threads.find((thread) => thread.channelId === channelId && thread.participantId);
  return (
    <ThreadFrame channelId={channelId}>
      {participation ? (
        <ThreadView
          channelId={channelId}
          participantId={participantId ?? existingThread?.participantId ?? participation.participantId}
          senderRole="participant"
        />
      ) : (
        <ChannelsLocked />
      )}
    </ThreadFrame>
  );
}

export function ThreadScreen(): ReactElement {
  const { id } = useCompetition();
  const { channelId, participantId } = useLocalSearchParams<ThreadParams>();
  const isOrganiser = useIsOrganiser(id);
  const Thread = isOrganiser ? OrganiserThread : ParticipantThread;
  return <Thread channelId={channelId} participantId={participantId} />;
}
