import type { SignInResult } from '@loadcall/shared/models/account';
import { getCredentials } from '@/store/credentialsStore';
import { clearSession, storeSession } from './access/viewer';
import { api } from './api';
import { enqueueSignOut } from './signOutQueue';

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
