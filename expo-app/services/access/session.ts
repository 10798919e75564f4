import type { SignInResult } from '@loadcall/shared/models/account';
import { api } from '@/services/api/httpClient';
import { getCredentials } from '@/store/credentialsStore';
import { enqueueSignOut } from './signOutQueue';
import { clearSession, storeSession } from './viewer';

export function requestSignInCode(email: string, language: string): Promise<void> {
  return api.post('/auth/code', { email, language });
}

export async function signIn(credentials: { email: string; code: string }): Promise<SignInResult> {
  const result = await api.post<SignInResult>('/auth/login', credentials);
  storeSession(result);
  return result;
}

/** The device signs out even without a connection. */
export async function signOut(): Promise<void> {
  const { token } = getCredentials();
  clearSession();
  if (token) await enqueueSignOut(token);
}
