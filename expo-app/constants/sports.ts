import type { Sport } from '@loadcall/shared/constants/competition';
import type { IconName } from './icons';
import type { Tone } from './tones';

export const SPORT_STYLES: Record<Sport, { icon: IconName; tone: Tone }> = {
  parachuting: { icon: 'airplane', tone: 'info' },
  orienteering: { icon: 'compass', tone: 'success' },
  shooting: { icon: 'locate', tone: 'accent' },
  running: { icon: 'walk', tone: 'warning' },
  swimming: { icon: 'water', tone: 'info' },
  cycling: { icon: 'bicycle', tone: 'warning' },
  sailing: { icon: 'boat', tone: 'info' },
  pentathlon: { icon: 'barbell', tone: 'accent' },
  football: { icon: 'football', tone: 'success' },
  other: { icon: 'trophy', tone: 'muted' },
};
