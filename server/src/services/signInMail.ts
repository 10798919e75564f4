import type { Language } from '@loadcall/shared/constants/languages';
import type { MailMessage } from './mail';

export function buildSignInMail(to: string, code: string, _language: Language): MailMessage {
  return { to, subject: 'Your Loadcall sign-in code', text: `Enter this code in Loadcall:\n\n${code}\n` };
}
