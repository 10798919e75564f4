import { findParticipation, findRole, type Viewer } from '../access/viewer';
import type { Competition } from '../models/competition';

/** True when a code or a role joins the viewer to the sport, whether or not they follow it. */
export function isSportMember(viewer: Viewer, sportId: string): boolean {
  return findParticipation(viewer, sportId) !== null || findRole(viewer, sportId) !== null;
}

export function listJoinedSports(
  sports: Competition[],
  viewer: Viewer,
  followedIds: string[],
): Competition[] {
  return sports.filter(({ id }) => followedIds.includes(id) || isSportMember(viewer, id));
}
