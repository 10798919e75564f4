import type { WeatherSymbol } from '@loadcall/shared/models/weather';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/tones';

interface SymbolStyle {
  name: IconName;
  tone: Tone;
  /** Names a condition that the figures for cloud cover and precipitation do not tell. */
  labelKey?: 'weather.fog' | 'weather.snow' | 'weather.thunderstorm';
}

export const SYMBOL_STYLES: Record<WeatherSymbol, SymbolStyle> = {
  clear: { name: 'sunny', tone: 'warning' },
  'clear-night': { name: 'moon', tone: 'muted' },
  'partly-cloudy': { name: 'partly-sunny', tone: 'warning' },
  'partly-cloudy-night': { name: 'cloudy-night', tone: 'muted' },
  cloudy: { name: 'cloudy', tone: 'muted' },
  fog: { name: 'reorder-four', tone: 'muted', labelKey: 'weather.fog' },
  rain: { name: 'rainy', tone: 'info' },
  snow: { name: 'snow', tone: 'info', labelKey: 'weather.snow' },
  thunderstorm: { name: 'thunderstorm', tone: 'danger', labelKey: 'weather.thunderstorm' },
};
