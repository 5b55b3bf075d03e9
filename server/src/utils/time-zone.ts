import { TZDate } from '@date-fns/tz';
import { addDays, format, startOfDay } from 'date-fns';
import { z } from 'zod';

function isKnownTimeZone(timeZone: string): boolean {
  return !Number.isNaN(new TZDate(0, timeZone).getTime());
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .regex(/^[A-Za-z][\w/+-]*$/, { error: 'must be an IANA time zone name', abort: true })
  .refine(isKnownTimeZone, 'unknown time zone')
  .describe("The device's IANA time zone, such as `Europe/Lisbon`.");

export const timeZoneInputSchema = z.object({ timeZone: timeZoneSchema.default('UTC') });

export interface LocalDay {
  /** YYYY-MM-DD. */
  date: string;
  startsAt: Date;
  endsAt: Date;
}

/** The calendar day in `timeZone` that is `dayOffset` days after the one containing `instant`. */
export function getLocalDay(instant: Date, timeZone: string, dayOffset = 0): LocalDay {
  const localTime = addDays(new TZDate(instant, timeZone), dayOffset);
  return {
    date: format(localTime, 'yyyy-MM-dd'),
    startsAt: new Date(startOfDay(localTime).getTime()),
    endsAt: new Date(startOfDay(addDays(localTime, 1)).getTime()),
  };
}
