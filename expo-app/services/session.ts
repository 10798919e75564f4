import type { SignInResult } from '@loadcall/shared/models/account';
import { api } from './api';
import { clearSession, storeSession } from './rights';

export function requestSignInCode(email: string, language: string): Promise<void> {
  return api.post('/auth/code', { email, language });
}

export async function signIn(credentials: { email: string; code: string }): Promise<SignInResult> {
  const result = await api.post<SignInResult>('/auth/login', credentials);
  storeSession(result);
  return result;
}

/** The device signs out even without a connection. Nobody then holds the token, and the session expires. */
export async function signOut(): Promise<void> {
  const request = api.post('/auth/logout');
  clearSession();
  await request.catch(() => null);
}
