import { zoneOffsetsQuerySchema, type TimeZoneChoice } from '@loadcall/shared/models/timeZone';
import { buildVenueZone } from '@loadcall/shared/time/buildVenueZone';
import { rawTimeZones } from '@vvo/tzdb';
import { defineRoute, type Route } from '../http/route';
import { SerializedJson } from '../http/serializedJson';
import { requireAccount } from '../managers/policies';
import { assertValidTimeRange } from '../services/timeRanges';

const timeZoneChoices = new SerializedJson(
  rawTimeZones.map(({ name, countryName, mainCities }): TimeZoneChoice => ({
    name,
    countryName,
    mainCities,
  })),
);

/** The forms get zones from the server, because phones cannot list them and reject some valid names. */
export const timeZoneRoutes: Route[] = [
  defineRoute({ method: 'get', path: '/time-zones', policy: requireAccount, handle: () => timeZoneChoices }),
  defineRoute({
    method: 'get',
    path: '/time-zones/offsets',
    policy: requireAccount,
    handle: ({ request }) => {
      const { timeZone, firstDate, lastDate } = zoneOffsetsQuerySchema.parse(request.query);
      const range = { startsAt: `${firstDate}T00:00:00Z`, endsAt: `${lastDate}T23:59:59Z` };
      assertValidTimeRange(range);
      return buildVenueZone(timeZone, range);
    },
  }),
];
