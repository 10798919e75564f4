import { memo, type ReactElement, type ReactNode } from 'react';
import { StarButton } from '@/components/ui/StarButton';
import { LoadCard, type LoadCardProps } from './LoadCard';
import type { SlotSelection } from './SlotList';

/** Memoized, so that a change of one load renders one card. */
export const FollowerLoadCard = memo(function FollowerLoadCard(props: LoadCardProps): ReactElement {
  function renderStar({ kind, id, name, slots }: SlotSelection): ReactNode {
    const isTeamMember = kind === 'jumper' && slots.some(({ teamId }) => teamId);
    return id && !isTeamMember ? (
      <StarButton competitionId={props.load.competitionId} id={id} name={name} />
    ) : null;
  }
  return <LoadCard {...props} renderSlotAction={renderStar} />;
});
