import type { Invitation } from '@loadcall/shared/access/invitationLink';
import type { Access } from '@loadcall/shared/models/access';
import { api } from '@/services/api/httpClient';
import { hasErrorCode } from '@/services/api/requestError';
import { getDeviceId } from '@/store/deviceStore';
import { addFollow, addStar } from '@/store/followStore';
import { useLockoutStore } from '@/store/lockoutStore';
import { savePass } from '@/store/passStore';
import { useViewerStore } from '@/store/viewerStore';
import { storeParticipation } from './viewer';

function storeAccess({ participantId, competitionIds, eventId, athleteId, token, ...access }: Access): void {
  const isStored = useViewerStore
    .getState()
    .participations.some((participation) => participation.participantId === participantId);
  if (!isStored) storeParticipation({ participantId, competitionIds, eventId, athleteId }, token);
  for (const competitionId of competitionIds) addFollow('competition', competitionId);
  if (!access.pass) return;

  savePass(access.pass);
  if (eventId) addFollow('event', eventId);
  for (const starredId of [access.pass.athleteId, ...access.pass.teamIds])
    addStar(access.competitionId, starredId);
}

function mirrorLockout(error: unknown): void {
  if (hasErrorCode(error, 'invalid_code', 'device_locked') && typeof error.details.lockedUntil === 'string') {
    useLockoutStore.setState({ lockedUntilMs: Date.parse(error.details.lockedUntil) });
  }
}

export async function redeemInvitation({ competitionId, code }: Invitation): Promise<Access> {
  try {
    const access = await api.post<Access>(`/competitions/${competitionId}/access`, {
      code,
      deviceId: getDeviceId(),
    });
    storeAccess(access);
    return access;
  } catch (error) {
    mirrorLockout(error);
    throw error;
  }
}
