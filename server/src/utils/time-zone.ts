import { TZDate } from '@date-fns/tz';
import { addDays, lightFormat, startOfDay } from 'date-fns';
import { z } from 'zod';

/** Also bounds the cache in which `TZDate` keeps a formatter for every spelling that it is given. */
function canonicalizeTimeZone(timeZone: string, refinement: z.RefinementCtx): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    refinement.addIssue('unknown time zone');
    return z.NEVER;
  }
}

const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z][\w/+-]{0,63}$/, 'must be an IANA time zone name')
  .default('UTC')
  .describe("The device's IANA time zone, such as `Europe/Lisbon`.")
  .transform(canonicalizeTimeZone);

export const timeZoneInputSchema = z.object({ timeZone: timeZoneSchema });

export interface LocalDay {
  /** YYYY-MM-DD. */
  date: string;
  startsAt: Date;
}

/** The calendar day in `timeZone` that is `dayOffset` days after the one containing `instant`. */
export function getLocalDay(instant: Date, timeZone: string, dayOffset = 0): LocalDay {
  const dayStart = startOfDay(addDays(new TZDate(instant, timeZone), dayOffset));
  return { date: lightFormat(dayStart, 'yyyy-MM-dd'), startsAt: new Date(dayStart.getTime()) };
}
