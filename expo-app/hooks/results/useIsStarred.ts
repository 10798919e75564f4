import type { Entrant } from '@loadcall/shared/models/results';
import { useFollowStore } from '@/store/followStore';

/** A team also counts as starred when one of its members is. */
export function useIsStarred(): (entrant: Entrant) => boolean {
  const starredIds = useFollowStore((state) => state.starredIds);
  return (entrant) => [entrant, ...entrant.members].some(({ id }) => starredIds.includes(id));
}
