import { z } from 'zod';

export const MAX_WIND_SPEED_MS = 75;

export interface Wind {
  windMs: number;
  gustMs: number | null;
  windFromDeg: number;
}

export interface WindLimitInput {
  windLimitMs: number | null;
}

/** A form validates speeds before it converts them, and passes `maxSpeed` in the user's unit. */
export function createWindLimitSchema(maxSpeed: number): z.ZodType<WindLimitInput, WindLimitInput> {
  return z.object({ windLimitMs: z.number().min(0.1).max(maxSpeed).nullable() });
}

export function createWindReadingSchema(
  maxSpeed: number,
  lowGustMessage: string,
): z.ZodType<Wind, Partial<Wind>> {
  const speedSchema = z.number().min(0).max(maxSpeed);
  return z
    .object({
      windMs: speedSchema,
      gustMs: speedSchema.nullable().default(null),
      windFromDeg: z.number().min(0).max(360),
    })
    .refine(({ windMs, gustMs }) => gustMs === null || gustMs >= windMs, {
      path: ['gustMs'],
      error: lowGustMessage,
    });
}

export const windLimitInputSchema = createWindLimitSchema(MAX_WIND_SPEED_MS);
export const windReadingInputSchema = createWindReadingSchema(
  MAX_WIND_SPEED_MS,
  'Must not be less than windMs',
);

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
