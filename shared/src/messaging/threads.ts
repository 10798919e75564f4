import type { Viewer } from '../access/viewer';
import { buildThreadTopic, type Topic } from '../protocol/topics';

/** A device has several participant ids in a competition after it has redeemed several codes. */
export function listOwnParticipantIds(viewer: Viewer, competitionId: string): string[] {
  return viewer.participations
    .filter(({ competitionIds }) => competitionIds.includes(competitionId))
    .map(({ participantId }) => participantId);
}

export function listOwnThreadTopics(viewer: Viewer, competitionId: string): Topic[] {
  return listOwnParticipantIds(viewer, competitionId).map((participantId) =>
    buildThreadTopic(competitionId, participantId),
  );
}
