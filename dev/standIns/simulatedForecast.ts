import type { ForecastSource } from '../../server/src/services/forecast';

export const simulatedForecastSource: ForecastSource | null = null;
