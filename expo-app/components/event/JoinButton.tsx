import { isSportMember } from '@loadcall/shared/event/joinedSports';
import type { Competition } from '@loadcall/shared/models/competition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useJoinedSports } from '@/hooks/event/useJoinedSports';
import { useEvent } from '@/hooks/useEvent';
import { addFollow, removeFollow } from '@/store/followStore';
import { useViewerStore } from '@/store/viewerStore';

/** Follows a sport together with its event, which puts the event on Home. A code or a role has joined already. */
export function JoinButton({ sport: { id, name } }: { sport: Competition }): ReactElement {
  const { t } = useTranslation();
  const event = useEvent();
  const isJoined = useJoinedSports().joinedIds.includes(id);
  const isMember = useViewerStore((viewer) => isSportMember(viewer, id));

  function joinSport(): void {
    addFollow('event', event.id);
    addFollow('competition', id);
  }

  if (isMember) {
    return (
      <View className="min-h-11 max-w-full justify-center px-2">
        <Chip label={t('event.joined')} tone="success" icon="checkmark" />
      </View>
    );
  }
  return (
    <Button
      variant="secondary"
      icon={isJoined ? 'bookmark' : 'bookmark-outline'}
      label={isJoined ? t('follow.following') : t('follow.follow')}
      accessibilityLabel={isJoined ? t('follow.followingName', { name }) : t('follow.followName', { name })}
      onPress={isJoined ? () => removeFollow(id) : joinSport}
    />
  );
}
