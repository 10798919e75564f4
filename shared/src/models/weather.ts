import { z } from 'zod';

const windSpeedSchema = z.number().min(0).max(75);

export const windLimitInputSchema = z.object({ windLimitMs: windSpeedSchema.positive().nullable() });
export type WindLimitInput = z.output<typeof windLimitInputSchema>;

export const windReadingInputSchema = z
  .object({
    windMs: windSpeedSchema,
    gustMs: windSpeedSchema.nullable().default(null),
    windFromDeg: z.number().min(0).max(360),
  })
  .refine(({ windMs, gustMs }) => gustMs === null || gustMs >= windMs, {
    path: ['gustMs'],
    error: 'gustMs must not be less than windMs',
  });
export type Wind = z.output<typeof windReadingInputSchema>;

export interface WindReading extends Wind {
  id: string;
  measuredAt: string;
}

export type WeatherSymbol =
  | 'clear'
  | 'clear-night'
  | 'partly-cloudy'
  | 'partly-cloudy-night'
  | 'cloudy'
  | 'fog'
  | 'rain'
  | 'snow'
  | 'thunderstorm';

/** `gustMs` and `precipMm` cover the hour that ends at `time`. */
export interface WeatherPoint extends Wind {
  time: string;
  tempC: number;
  cloudPct: number;
  precipMm: number | null;
  symbol: WeatherSymbol | null;
}

export interface ForecastCredit {
  name: string;
  url: string | null;
}

export interface Forecast {
  source: ForecastCredit;
  fetchedAt: string;
  points: WeatherPoint[];
}

export interface WeatherReport {
  forecast: Forecast | null;
  windLimitMs: number | null;
  /** Newest first. */
  readings: WindReading[];
}
