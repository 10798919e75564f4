import type { ForecastCredit, WeatherPoint } from '@loadcall/shared/models/weather';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface ForecastSource {
  credit: ForecastCredit;
  /** Hourly points in order of time. Those beyond 24 hours are shown if the source fails later. */
  fetchForecast: (coordinates: Coordinates) => Promise<WeatherPoint[]>;
}
