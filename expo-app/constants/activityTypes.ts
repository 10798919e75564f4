import type { ActivityType } from '@loadcall/shared/constants/activity';
import type { IconName } from './icons';
import type { Tone } from './tones';

export const ACTIVITY_STYLES: Record<ActivityType, { icon: IconName; tone: Tone }> = {
  briefing: { icon: 'megaphone', tone: 'success' },
  jump: { icon: 'airplane', tone: 'info' },
  competition: { icon: 'trophy', tone: 'accent' },
  training: { icon: 'stopwatch', tone: 'info' },
  ceremony: { icon: 'ribbon', tone: 'danger' },
  meal: { icon: 'restaurant', tone: 'warning' },
  transport: { icon: 'bus', tone: 'muted' },
  other: { icon: 'flag', tone: 'muted' },
};
