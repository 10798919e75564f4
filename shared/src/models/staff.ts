import { z } from 'zod';
import { ROLES } from '../constants/competition';
import { emailSchema } from './account';

export const staffInputSchema = z.object({ email: emailSchema, role: z.enum(ROLES) });
export type StaffInput = z.output<typeof staffInputSchema>;

export interface StaffMember extends StaffInput {
  accountId: string;
}

export const emailInputSchema = z.object({ email: emailSchema });
export type EmailInput = z.output<typeof emailInputSchema>;

export interface IssuedSignInCode extends EmailInput {
  code: string;
}
