import type { MultiSportEvent } from '@loadcall/shared/models/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useJoinedCompetitionIds } from '@/hooks/competition/useJoinedCompetitions';
import { useStatus } from '@/hooks/time/useClock';
import { useFollowStore } from '@/store/followStore';

interface ChooseSportsButtonProps {
  event: MultiSportEvent;
  className: string;
}

/** Shows while `event` is followed without any of its sports, because calls and alerts come from sports. */
export function ChooseSportsButton({ event, className }: ChooseSportsButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const isFollowed = useFollowStore(({ follows }) => follows.some(({ id }) => id === event.id));
  const hasJoinedSport = useJoinedCompetitionIds().some((id) => event.sportIds.includes(id));
  const hasEnded = useStatus(event) === 'ended';
  if (!isFollowed || hasJoinedSport || hasEnded || event.sportIds.length === 0) return null;
  return (
    <Button
      icon="add"
      label={t('event.chooseSports')}
      href={`/events/${event.id}/today`}
      className={`md:self-start ${className}`}
    />
  );
}
