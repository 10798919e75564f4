import { getServerNow } from './clockStore';
import { createPersistedStore } from './persistedStore';

export interface Follow {
  kind: 'competition' | 'event';
  id: string;
  followedAt: string;
}

interface FollowState {
  follows: Follow[];
  /** Ids of starred teams and athletes. */
  starredIds: string[];
}

export const useFollowStore = createPersistedStore<FollowState>('follows', { follows: [], starredIds: [] });

export function addFollow(kind: Follow['kind'], id: string): void {
  const { follows } = useFollowStore.getState();
  if (follows.some((follow) => follow.id === id)) return;
  useFollowStore.setState({
    follows: [...follows, { kind, id, followedAt: new Date(getServerNow()).toISOString() }],
  });
}

export function removeFollow(id: string): void {
  useFollowStore.setState(({ follows }) => ({ follows: follows.filter((follow) => follow.id !== id) }));
}

/** Also follows the competition, because Home and the alerts cover followed competitions only. */
export function addStar(competitionId: string, teamOrAthleteId: string): void {
  addFollow('competition', competitionId);
  useFollowStore.setState(({ starredIds }) => ({
    starredIds: [...new Set([...starredIds, teamOrAthleteId])],
  }));
}

export function removeStar(teamOrAthleteId: string): void {
  useFollowStore.setState(({ starredIds }) => ({
    starredIds: starredIds.filter((id) => id !== teamOrAthleteId),
  }));
}
