import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addFollow, removeFollow, useFollowStore, type Follow } from '@/store/followStore';
import { Button } from './Button';
import { IconButton } from './IconButton';

interface FollowButtonProps extends Pick<Follow, 'kind' | 'id'> {
  name: string;
  /** Shows only an icon. */
  isCompact?: boolean;
  onFollow?: () => void;
}

export function FollowButton({ kind, id, name, isCompact, onFollow }: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const isFollowed = useFollowStore(({ follows }) => follows.some((follow) => follow.id === id));
  const description = isFollowed ? t('follow.followingName', { name }) : t('follow.followName', { name });
  const icon = isFollowed ? 'bookmark' : 'bookmark-outline';

  function toggleFollow(): void {
    if (isFollowed) return removeFollow(id);
    onFollow?.();
    addFollow(kind, id);
  }

  if (isCompact)
    return (
      <IconButton
        icon={icon}
        tone={isFollowed ? 'accent' : 'foreground'}
        label={description}
        onPress={toggleFollow}
      />
    );
  return (
    <Button
      variant="secondary"
      icon={icon}
      label={isFollowed ? t('follow.following') : t('follow.follow')}
      accessibilityLabel={description}
      onPress={toggleFollow}
    />
  );
}
