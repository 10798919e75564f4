import { isSportMember } from '@loadcall/shared/event/joinedSports';
import type { Competition } from '@loadcall/shared/models/competition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { FollowButton } from '@/components/ui/FollowButton';
import { useEvent } from '@/hooks/event/useEvent';
import { addFollow } from '@/store/followStore';
import { useViewerStore } from '@/store/viewerStore';

/** Follows a sport together with its event, which puts the event on Home. A code or a role has joined already. */
export function JoinButton({ sport: { id, name } }: { sport: Competition }): ReactElement {
  const { t } = useTranslation();
  const event = useEvent();
  const isMember = useViewerStore((viewer) => isSportMember(viewer, id));

  if (isMember) {
    return (
      <View className="min-h-11 max-w-full justify-center px-2">
        <Chip label={t('event.joined')} tone="success" icon="checkmark" />
      </View>
    );
  }
  return (
    <FollowButton kind="competition" id={id} name={name} onFollow={() => addFollow('event', event.id)} />
  );
}
