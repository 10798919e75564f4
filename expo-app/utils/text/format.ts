import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@loadcall/shared/constants/durations';
import { normalizeDigits } from '@loadcall/shared/text/normalize';
import type { TimeRange } from '@loadcall/shared/time/status';
import {
  getVenueDate,
  getVenueTime,
  getZoneLabel,
  type Instant,
  type VenueZone,
} from '@loadcall/shared/time/venueTime';
import type { TFunction } from 'i18next';
import { getServerNow } from '@/store/clockStore';

const DATE_STYLES = {
  /** 12 May */
  short: { day: 'numeric', month: 'short' },
  /** 12 May 2026 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Tuesday 12 May */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Tue */
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const REGIONAL_LOCALES: Record<string, string> = { en: 'en-GB', pt: 'pt-PT' };

export interface Formatter {
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  formatFileSize: (byteCount: number) => string;
  /** Formats a `YYYY-MM-DD` date. */
  formatDay: (date: string, style?: DateStyle) => string;
  formatDate: (instant: Instant, zone: VenueZone, style?: DateStyle) => string;
  /** "12–17 May", with the year unless it is the current one. */
  formatDateRange: (range: TimeRange, zone: VenueZone) => string;
  formatDateTime: (instant: Instant, zone: VenueZone) => string;
  /** "10:41 CEST" */
  formatZonedTime: (instant: Instant, zone: VenueZone) => string;
  /** "10:41", with the date unless it is today at the venue. */
  formatTimestamp: (instant: Instant, zone: VenueZone) => string;
  /** "4 s ago". An `instant` after `nowMs` counts as now. */
  formatAge: (instant: Instant, nowMs: number) => string;
  /** "4 s ago" or "in 14 min" */
  formatRelativeTime: (instant: Instant, nowMs: number) => string;
}

function formatElapsedTime(t: TFunction, elapsedMs: number): string {
  if (elapsedMs < MINUTE_MS) return t('time.secondsAgo', { value: Math.floor(elapsedMs / SECOND_MS) });
  if (elapsedMs < HOUR_MS) return t('time.minutesAgo', { value: Math.floor(elapsedMs / MINUTE_MS) });
  if (elapsedMs < DAY_MS) return t('time.hoursAgo', { value: Math.floor(elapsedMs / HOUR_MS) });
  return t('time.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
}

function formatRemainingTime(t: TFunction, remainingMs: number): string {
  if (remainingMs < 2 * HOUR_MS) return t('time.inMinutes', { value: Math.ceil(remainingMs / MINUTE_MS) });
  if (remainingMs < DAY_MS) return t('time.inHours', { value: Math.floor(remainingMs / HOUR_MS) });
  return t('time.inDays', { count: Math.floor(remainingMs / DAY_MS) });
}

// Constructing an Intl formatter costs far more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Hermes on iOS ignores the numbering system that a locale requests. */
function convertToLatinNumerals(text: string): string {
  return normalizeDigits(text).replaceAll('٫', '.').replaceAll('٬', ',').replaceAll('٪', '%');
}

function formatNumber(locale: string, value: number, options?: Intl.NumberFormatOptions): string {
  const key = JSON.stringify([locale, options]);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, format);
  return convertToLatinNumerals(format.format(value));
}

function formatDay(locale: string, date: string, style: DateStyle): string {
  const key = `${locale} ${style}`;
  const format =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(key, format);
  return convertToLatinNumerals(format.format(new Date(date)));
}

function formatDateRange(locale: string, { startsAt, endsAt }: TimeRange, zone: VenueZone): string {
  const firstDate = getVenueDate(startsAt, zone);
  const lastDate = getVenueDate(Math.max(Date.parse(startsAt), Date.parse(endsAt) - 1), zone);
  const currentYear = getVenueDate(getServerNow(), zone).slice(0, 4);
  const isCurrentYear = firstDate.startsWith(currentYear) && lastDate.startsWith(currentYear);
  const style = isCurrentYear ? 'short' : 'medium';
  const lastText = formatDay(locale, lastDate, style);
  if (firstDate === lastDate) return lastText;
  if (firstDate.slice(0, 7) !== lastDate.slice(0, 7))
    return `${formatDay(locale, firstDate, style)} – ${lastText}`;
  // Hermes on iOS mislabels the parts of `formatToParts`. Every month has a 28th, and none is numbered 28.
  const template = formatDay(locale, `${lastDate.slice(0, 7)}-28`, style);
  const [firstDay, lastDay] = [firstDate, lastDate].map((date) => new Date(date).getUTCDate());
  // `$1` is the dot of an ordinal, as in "12.–17. Mai".
  return template.replace(/\b28\b(\.?)/, `${firstDay}$1–${lastDay}$1`);
}

/** Every language gets Gregorian dates, the 24-hour clock and the digits that bibs and score sheets use. */
export function createFormatter(language: string, t: TFunction): Formatter {
  const locale = `${REGIONAL_LOCALES[language] ?? language}-u-ca-gregory-nu-latn`;
  const formatter: Formatter = {
    formatNumber: (value, options) => formatNumber(locale, value, options),
    formatFileSize: (byteCount) =>
      byteCount < 1e6
        ? t('common.kilobytes', { value: formatter.formatNumber(Math.ceil(byteCount / 1e3)) })
        : t('common.megabytes', {
            value: formatter.formatNumber(byteCount / 1e6, { maximumFractionDigits: 1 }),
          }),
    formatDay: (date, style = 'short') => formatDay(locale, date, style),
    formatDate: (instant, zone, style) => formatter.formatDay(getVenueDate(instant, zone), style),
    formatDateRange: (range, zone) => formatDateRange(locale, range, zone),
    formatDateTime: (instant, zone) =>
      t('time.dateAndTime', { date: formatter.formatDate(instant, zone), time: getVenueTime(instant, zone) }),
    formatZonedTime: (instant, zone) => `${getVenueTime(instant, zone)} ${getZoneLabel(instant, zone)}`,
    formatTimestamp: (instant, zone) =>
      getVenueDate(instant, zone) === getVenueDate(getServerNow(), zone)
        ? getVenueTime(instant, zone)
        : formatter.formatDateTime(instant, zone),
    formatAge: (instant, nowMs) => formatElapsedTime(t, Math.max(0, nowMs - new Date(instant).getTime())),
    formatRelativeTime(instant, nowMs) {
      const elapsedMs = nowMs - new Date(instant).getTime();
      return elapsedMs < 0 ? formatRemainingTime(t, -elapsedMs) : formatElapsedTime(t, elapsedMs);
    },
  };
  return formatter;
}
