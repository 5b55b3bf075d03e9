import { differenceInYears } from 'date-fns/differenceInYears';
import { isExists } from 'date-fns/isExists';

const MAX_PLAUSIBLE_AGE = 120;

export interface BirthDateFields {
  day: string;
  month: string;
  year: string;
}

export type BirthDateProblem = 'incomplete' | 'nonexistent' | 'implausible';

export function parseBirthDate(
  { day, month, year }: BirthDateFields,
  now: Date,
): { problem: BirthDateProblem } | { date: Date; isoDate: string; age: number } {
  if (!day || !month || year.length < 4) return { problem: 'incomplete' };
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return { problem: 'nonexistent' };

  const date = new Date(Number(year), Number(month) - 1, Number(day));
  const age = differenceInYears(now, date);
  if (date > now || age > MAX_PLAUSIBLE_AGE) return { problem: 'implausible' };
  return { date, isoDate: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`, age };
}
