import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();

/** An idempotency key chosen by the client. */
export const clientIdSchema = z.string().min(1).max(100);

export const nameSchema = z.string().trim().min(1).max(120);

/** An ISO 8601 timestamp with any offset, normalized to UTC so that timestamps sort as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(/^(19[7-9]\d|2\d\d\d)-/, 'The year must be between 1970 and 2999')
  .transform((value) => new Date(value).toISOString());

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Not an IANA time zone name');

export function hasDistinctItems(items: unknown[]): boolean {
  return new Set(items).size === items.length;
}
