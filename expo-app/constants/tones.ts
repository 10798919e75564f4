import type { IconName } from './icons';

export type Tone = 'muted' | 'accent' | 'info' | 'danger' | 'success' | 'warning';

/** Written out in full, because Tailwind generates only the class names that it finds in the source. */
export const TONE_CLASSES: Record<Tone, { solid: string; tint: string; border: string; softBorder: string }> =
  {
    muted: {
      solid: 'bg-muted',
      tint: 'bg-muted-tint',
      border: 'border-muted',
      softBorder: 'border-muted/40',
    },
    accent: {
      solid: 'bg-accent',
      tint: 'bg-accent-tint',
      border: 'border-accent',
      softBorder: 'border-accent/40',
    },
    info: { solid: 'bg-info', tint: 'bg-info-tint', border: 'border-info', softBorder: 'border-info/40' },
    danger: {
      solid: 'bg-danger',
      tint: 'bg-danger-tint',
      border: 'border-danger',
      softBorder: 'border-danger/40',
    },
    success: {
      solid: 'bg-success',
      tint: 'bg-success-tint',
      border: 'border-success',
      softBorder: 'border-success/40',
    },
    warning: {
      solid: 'bg-warning',
      tint: 'bg-warning-tint',
      border: 'border-warning',
      softBorder: 'border-warning/40',
    },
  };

export const TONE_ICONS: Record<Tone, IconName> = {
  muted: 'information-circle',
  accent: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};
