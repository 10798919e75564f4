import type { TextFieldProps } from '@/components/ui/TextField';

export const CODE_INPUT_PROPS = {
  variant: 'title',
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
  spellCheck: false,
  enterKeyHint: 'go',
  style: { letterSpacing: 2, textAlign: 'center', writingDirection: 'ltr' },
} as const satisfies Partial<TextFieldProps>;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies Partial<TextFieldProps>;
