import { z } from 'zod';
import type { Participation } from '../access/viewer';
import { idSchema } from './fields';
import type { EventPass } from './pass';

/** `code` has no format here, because a malformed code is refused and counted like any wrong one. */
export const redemptionSchema = z.object({ code: z.string(), deviceId: z.string().min(1).max(100) });
export type Redemption = z.output<typeof redemptionSchema>;

export interface Access extends Participation {
  competitionId: string;
  deviceId: string;
  grantedAt: string;
  code: string;
  token: string;
  /** Null for a shared code. */
  pass: EventPass | null;
}

export const codeInputSchema = z.object({ athleteId: idSchema.optional() });

export interface InvitationCode {
  id: string;
  code: string;
}

export interface SharedCode extends InvitationCode {
  deviceCount: number;
}

export type InvitationStatus = 'none' | 'issued' | 'redeemed' | 'revoked';

export interface PersonalInvitation {
  athleteId: string;
  name: string;
  bib: string | null;
  delegation: string | null;
  withdrawn: boolean;
  status: InvitationStatus;
  deviceCount: number;
  /** Whether the caller organises every sport that the athlete is entered in. */
  canManage: boolean;
  /** Null without an active code, and when `canManage` is false. */
  activeCode: InvitationCode | null;
}

export interface Invitations {
  sharedCodes: SharedCode[];
  personalInvitations: PersonalInvitation[];
}
