import type { Competition } from '@loadcall/shared/models/competition';
import { windLimitInputSchema, windReadingInputSchema } from '@loadcall/shared/models/weather';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../context';
import { defineRoute, type Route } from '../http/route';
import { getCachedJson, type SerializedJson } from '../http/serializedJson';
import { getCurrentMinute, getForecast, getLocationKey } from '../managers/weather/forecasts';
import { parseIdParam, requireOrganiserWhileOpen, requireSection } from '../managers/policies';
import {
  addWindReading,
  deleteWindReading,
  getWeatherReport,
  setWindLimit,
} from '../managers/weather/weather';

const WEATHER_PATH = '/competitions/:competitionId/weather';

function getWeatherJson(
  context: ServerContext,
  competition: Competition,
  bodyName: string,
  load: () => Promise<unknown>,
): Promise<SerializedJson> {
  const topic = buildTopic('weather', competition.id);
  const locationKey = getLocationKey(competition);
  const key = `${topic}:${bodyName}:${locationKey}:${getCurrentMinute(context)}`;
  return getCachedJson(context, key, [topic, locationKey], load);
}

export const weatherRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: WEATHER_PATH,
    policy: requireSection('weather'),
    handle: ({ context, competition }) =>
      getWeatherJson(context, competition, 'points', async () => {
        const forecast = await getForecast(context, competition);
        return forecast?.points ?? [];
      }),
  }),
  defineRoute({
    method: 'get',
    path: `${WEATHER_PATH}/report`,
    policy: requireSection('weather'),
    handle: ({ context, competition }) =>
      getWeatherJson(context, competition, 'report', () => getWeatherReport(context, competition)),
  }),
  defineRoute({
    method: 'put',
    path: `${WEATHER_PATH}/limit`,
    policy: requireOrganiserWhileOpen('weather'),
    handle: ({ context, competition, request }) =>
      setWindLimit(context, competition.id, windLimitInputSchema.parse(request.body).windLimitMs),
  }),
  defineRoute({
    method: 'post',
    path: `${WEATHER_PATH}/readings`,
    policy: requireOrganiserWhileOpen('weather'),
    status: 201,
    handle: ({ context, competition, request }) =>
      addWindReading(context, competition.id, windReadingInputSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'delete',
    path: `${WEATHER_PATH}/readings/:readingId`,
    policy: requireOrganiserWhileOpen('weather'),
    handle: ({ context, competition, params }) =>
      deleteWindReading(context, competition.id, parseIdParam(params, 'readingId')),
  }),
];
