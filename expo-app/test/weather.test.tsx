import { expect, test } from '@jest/globals';
import { HOUR_MS, MINUTE_MS } from '@loadcall/shared/constants/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { WeatherScreen } from '@/components/weather/WeatherScreen';
import { buildCompetition, getTimestampIn } from './support/records';
import { renderScreen } from './support/renderApp';

function buildForecast(ageMs = MINUTE_MS) {
  const values = {
    tempC: 20,
    windMs: 5,
    gustMs: 9,
    windFromDeg: 225,
    cloudPct: 40,
    precipMm: 0.2,
    symbol: 'cloudy',
  };
  const points = Array.from({ length: 24 }, (_, index) => ({
    ...values,
    time: getTimestampIn(index * HOUR_MS - ageMs),
  }));
  return { source: { name: 'Test model', url: null }, fetchedAt: getTimestampIn(-ageMs), points };
}

function buildReading(ageMs: number) {
  return { id: 'reading-1', windMs: 3.2, gustMs: null, windFromDeg: 90, measuredAt: getTimestampIn(-ageMs) };
}

function renderWeather(report, competition = buildCompetition()) {
  const body = { forecast: null, windLimitMs: null, readings: [], ...report };
  return renderScreen(<WeatherScreen />, {
    competition,
    responses: { [`GET /competitions/${competition.id}/weather/report`]: body },
  });
}

test('each of the 24 hours is read as one sentence', async () => {
  await renderWeather({ forecast: buildForecast() });
  const sentence =
    /^\d\d:\d\d · Wind 5.0 m\/s · Gusts 9.0 m\/s · From SW \(225°\) · 20 °C · Cloud cover 40% · Precipitation 0.2 mm$/;
  expect(screen.getAllByLabelText(sentence)).toHaveLength(24);
});

test('a recent reading is shown as measured at the venue', async () => {
  await renderWeather({ forecast: buildForecast(), readings: [buildReading(5 * MINUTE_MS)] });
  expect(screen.getByLabelText(/^Measured at the venue.*Wind 3.2 m\/s/)).toBeOnTheScreen();
});

test('an old reading gives way to the forecast', async () => {
  await renderWeather({ forecast: buildForecast(), readings: [buildReading(HOUR_MS)] });
  expect(screen.getByLabelText(/^Forecast.*Wind 5.0 m\/s/)).toBeOnTheScreen();
});

test('an old forecast is shown with a warning and its age', async () => {
  await renderWeather({ forecast: buildForecast(3.5 * HOUR_MS) });
  expect(screen.getByText(/^Forecast not updating/)).toBeOnTheScreen();
  expect(screen.getByText('Forecast by Test model · 3 h ago')).toBeOnTheScreen();
});

test('a forecast that has run out is not shown', async () => {
  await renderWeather({ forecast: buildForecast(30 * HOUR_MS) });
  expect(screen.getByText('No weather data')).toBeOnTheScreen();
});

test.each([
  ['kt', 'Gusts 17 kt'],
  ['°F', '68 °F'],
])('choosing %s shows "%s"', async (unit, expectedText) => {
  await renderWeather({ forecast: buildForecast() });
  fireEvent.press(screen.getByRole('button', { name: 'Units' }));
  fireEvent.press(screen.getByRole('radio', { name: unit }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('after the end it is closed, with no request or subscription', async () => {
  const { api, socket } = await renderWeather({}, buildCompetition({ endsAt: getTimestampIn(-HOUR_MS) }));
  expect(screen.getByText('Weather closed')).toBeOnTheScreen();
  expect([...api.requests, ...socket.requests]).toEqual([]);
});
