import { z } from 'zod';
import type { Role } from '../constants/competition';
import { LANGUAGES } from '../constants/languages';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

export const signInCodeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('en'),
});

export const signInSchema = z.object({ email: emailSchema, code: z.string().min(1).max(64) });

export interface RoleAssignment {
  competitionId: string;
  role: Role;
}

export interface Account {
  id: string;
  email: string;
  isAdministrator: boolean;
  roles: RoleAssignment[];
}

export interface SignInResult extends Account {
  token: string;
}
