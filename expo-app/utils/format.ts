import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@loadcall/shared/constants/durations';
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

function getNumberFormat(locale: string, options?: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify([locale, options]);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, format);
  return format;
}

function getDateFormat(locale: string, style: DateStyle): Intl.DateTimeFormat {
  const key = `${locale} ${style}`;
  const format =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(key, format);
  return format;
}

function formatDateRange(locale: string, { startsAt, endsAt }: TimeRange, zone: VenueZone): string {
  const firstDate = getVenueDate(startsAt, zone);
  const lastDate = getVenueDate(Math.max(Date.parse(startsAt), Date.parse(endsAt) - 1), zone);
  const currentYear = getVenueDate(getServerNow(), zone).slice(0, 4);
  const isCurrentYear = firstDate.startsWith(currentYear) && lastDate.startsWith(currentYear);
  const format = getDateFormat(locale, isCurrentYear ? 'short' : 'medium');
  const first = new Date(firstDate);
  const last = new Date(lastDate);
  if (firstDate === lastDate) return format.format(first);
  if (firstDate.slice(0, 7) !== lastDate.slice(0, 7))
    return `${format.format(first)} – ${format.format(last)}`;
  return format
    .formatToParts(last)
    .map(({ type, value }) => (type === 'day' ? `${first.getUTCDate()}–${value}` : value))
    .join('');
}

/** Every language gets Gregorian dates, the 24-hour clock and the digits that bibs and score sheets use. */
export function createFormatter(language: string, t: TFunction): Formatter {
  const locale = `${REGIONAL_LOCALES[language] ?? language}-u-ca-gregory-nu-latn`;
  const formatter: Formatter = {
    formatNumber: (value, options) => getNumberFormat(locale, options).format(value),
    formatFileSize: (byteCount) =>
      byteCount < 1e6
        ? t('common.kilobytes', { value: formatter.formatNumber(Math.ceil(byteCount / 1e3)) })
        : t('common.megabytes', {
            value: formatter.formatNumber(byteCount / 1e6, { maximumFractionDigits: 1 }),
          }),
    formatDay: (date, style = 'short') => getDateFormat(locale, style).format(new Date(date)),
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
