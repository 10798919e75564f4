import { randomUUID } from 'node:crypto';
import type { Access, InvitationCode } from '@loadcall/shared/models/access';
import type { Athlete } from '@loadcall/shared/models/roster';
import type { ApiClient } from '../dev/apiClient';
import type { TestServer } from './testServer';

interface Sport {
  organiser: ApiClient;
  path: string;
}

/** Enters a new athlete in all `sports`, and issues their personal code. */
export async function inviteAthlete(
  [{ organiser, path }, ...otherSports]: Sport[],
  fields: Partial<Athlete> = {},
) {
  const athlete = await organiser.post<Athlete>(`${path}/athletes`, { name: 'Lucía Ortega', ...fields });
  for (const sport of otherSports)
    await sport.organiser.post(`${sport.path}/athletes`, { athleteId: athlete.id });
  const { id, code } = await organiser.post<InvitationCode>(`${path}/codes`, { athleteId: athlete.id });
  return { athleteId: athlete.id, codeId: id, code };
}

/** Returns the response to an unlock attempt, whatever its status. */
export function submitCode(server: TestServer, path: string, code: unknown, deviceId = randomUUID()) {
  return server.follower.send<Access>('POST', `${path}/access`, { code, deviceId });
}
