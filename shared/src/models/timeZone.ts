import { z } from 'zod';
import { timeZoneSchema } from './fields';

export interface TimeZoneChoice {
  /** The IANA name. */
  name: string;
  /** In English. */
  countryName: string;
  mainCities: string[];
}

export const zoneOffsetsQuerySchema = z.object({
  timeZone: timeZoneSchema,
  firstDate: z.iso.date(),
  lastDate: z.iso.date(),
});
