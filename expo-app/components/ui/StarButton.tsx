import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addStar, removeStar, useFollowStore } from '@/store/followStore';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface StarButtonProps {
  competitionId: string;
  /** A team's or an athlete's id. */
  id: string;
  name: string;
}

export function StarButton({ competitionId, id, name }: StarButtonProps): ReactElement {
  const { t } = useTranslation();
  const isStarred = useFollowStore(({ starredIds }) => starredIds.includes(id));
  return (
    <Touchable
      role="switch"
      label={t('follow.star', { name })}
      aria-checked={isStarred}
      onPress={() => (isStarred ? removeStar(id) : addStar(competitionId, id))}
      className="min-h-11 min-w-11 items-center justify-center rounded-xl web:hover:bg-raised"
    >
      <Icon name={isStarred ? 'star' : 'star-outline'} size={22} tone={isStarred ? 'info' : 'muted'} />
    </Touchable>
  );
}
