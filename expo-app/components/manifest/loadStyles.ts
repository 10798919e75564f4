import type { LoadStatus } from '@loadcall/shared/constants/manifest';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/tones';
import type { CountdownMode } from '@/hooks/manifest/useManifest';

export const STATUS_STYLES: Record<LoadStatus, { tone: Tone; icon: IconName }> = {
  planned: { tone: 'muted', icon: 'time-outline' },
  boarding: { tone: 'success', icon: 'walk' },
  airborne: { tone: 'info', icon: 'airplane' },
  landed: { tone: 'muted', icon: 'checkmark' },
  cancelled: { tone: 'danger', icon: 'close' },
};

export const COUNTDOWN_TONES: Record<CountdownMode, Tone> = {
  running: 'accent',
  unconfirmed: 'muted',
  held: 'warning',
};
