const METERS_PER_SECOND_BY_UNIT = { ms: 1, kt: 1852 / 3600, kmh: 1000 / 3600, mph: 1609.344 / 3600 };

export type WindUnit = keyof typeof METERS_PER_SECOND_BY_UNIT;
export type TemperatureUnit = 'celsius' | 'fahrenheit';

export function convertFromMetersPerSecond(speedMs: number, unit: WindUnit): number {
  return speedMs / METERS_PER_SECOND_BY_UNIT[unit];
}

export function convertToMetersPerSecond(speed: number, unit: WindUnit): number {
  return speed * METERS_PER_SECOND_BY_UNIT[unit];
}

export function convertFromCelsius(tempC: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? tempC : tempC * 1.8 + 32;
}
