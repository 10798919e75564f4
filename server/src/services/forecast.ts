export interface ForecastSource {
  fetchForecast: (location: { lat: number; lon: number }) => Promise<unknown>;
}
