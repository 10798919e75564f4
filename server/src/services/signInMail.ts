import type { Language } from '@loadcall/shared/constants/languages';
import type { MailMessage } from './mail';
import textsByLanguage from './signInMailTexts.json' with { type: 'json' };

export function buildSignInMail(to: string, code: string, language: Language): MailMessage {
  const { subject, instruction, validity } = textsByLanguage[language];
  return { to, subject, text: `${instruction}\n\n${code}\n\n${validity}\n` };
}
