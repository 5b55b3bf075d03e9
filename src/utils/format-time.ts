import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isToday } from 'date-fns/isToday';
import type { TFunction } from 'i18next';
import { MINUTE_MS } from '@/constants/durations';

type Instant = Date | string | number;

/** "4 min ago", "2 h ago", "3 days ago". */
export function formatMinutesAgo(t: TFunction, minutes: number): string {
  if (minutes < 1) return t('common.time.justNow');
  if (minutes < 60) return t('common.time.minutesAgo', { count: Math.floor(minutes) });
  if (minutes < 24 * 60) return t('common.time.hoursAgo', { count: Math.floor(minutes / 60) });
  return t('common.time.daysAgo', { count: Math.floor(minutes / (24 * 60)) });
}

export function formatTimeAgo(t: TFunction, instant: Instant, now: number): string {
  return formatMinutesAgo(t, (now - new Date(instant).getTime()) / MINUTE_MS);
}

/** "40 s", "12 min", "23 h 12 min". */
export function formatDuration(t: TFunction, seconds: number): string {
  if (seconds < 60) return t('common.time.seconds', { count: Math.ceil(seconds) });
  const totalMinutes = Math.ceil(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.time.minutes', { count: minutes });
  if (minutes === 0) return t('common.time.hours', { count: hours });
  return t('common.time.hoursAndMinutes', { hours, minutes });
}

/** "6:04 pm" or "18:04", by the device's locale. */
export function formatClockTime(instant: Instant, timeZone?: string): string {
  return new Date(instant)
    .toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit', timeZone })
    .toLowerCase();
}

/** "7 January 2031", by the device's locale. */
export function formatFullDate(instant: Instant): string {
  return new Date(instant).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

/** "Today", "Yesterday", "Thu" within a week, then "3 Jan". */
export function formatDay(t: TFunction, instant: Instant, now: number): string {
  const date = new Date(instant);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return t('common.time.today');
  if (dayCount === 1) return t('common.time.yesterday');
  if (dayCount < 7) return date.toLocaleDateString(undefined, { weekday: 'short' });
  const year = date.getFullYear() === new Date(now).getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year });
}

/** "6:04 pm" for today, else "3 Jan". */
export function formatRecentTime(instant: Instant): string {
  const date = new Date(instant);
  return isToday(date)
    ? formatClockTime(date)
    : date.toLocaleDateString(undefined, { day: 'numeric', month: 'short' });
}

/** The clock time in `timeZone`, or null when the phone's time zone data lacks that name. */
export function formatZonedTime(instant: Instant, timeZone: string): string | null {
  try {
    return formatClockTime(instant, timeZone);
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
