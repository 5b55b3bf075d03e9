import {
  and,
  eq,
  gt,
  gte,
  inArray,
  isNull,
  lte,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { catalog } from '../../catalog.js';
import { searchRows } from '../../database/schema/search.js';
import { limits } from '../../limits.js';
import { getOnlineThreshold } from '../../rules/activity.js';
import { encodeMask } from '../../rules/search-row.js';
import { addDuration, DAY_MS } from '../../utils/time.js';
import type { Filters } from './discover.schemas.js';

const PREMIUM_FILTER_NAMES = [
  'tags',
  'minHeightCm',
  'maxHeightCm',
  'bodyTypes',
  'positions',
  'relationships',
  'languages',
  'isNew',
] as const;

/** The name of the first premium filter that narrows the search. */
export function findPremiumFilter(filters: Filters): string | undefined {
  return PREMIUM_FILTER_NAMES.find((name) => {
    const value = filters[name];
    return Array.isArray(value) ? value.length > 0 : Boolean(value);
  });
}

/** The latest birth date (YYYY-MM-DD) at which `calculateAge` gives at least `age`. */
function getLatestBirthDate(age: number, now: Date): string {
  const birthDate = new Date(now);
  birthDate.setUTCFullYear(now.getUTCFullYear() - age);
  const hasSkippedLeapDay = birthDate.getUTCMonth() !== now.getUTCMonth();
  if (hasSkippedLeapDay) birthDate.setUTCDate(0);
  return birthDate.toISOString().slice(0, 10);
}

function matchesMask<Value>(
  column: Column,
  allValues: readonly Value[],
  values: Value[] = [],
  match: 'any' | 'all' = 'any',
): SQL | undefined {
  if (values.length === 0) return undefined;
  const mask = encodeMask(allValues, values);
  return match === 'all' ? sql`(${column} & ${mask}) = ${mask}` : sql`(${column} & ${mask}) <> 0`;
}

/** The SQL condition on `search_rows` for the filters, or undefined if none narrows the search. */
export function matchesFilters(filters: Filters, now: Date): SQL | undefined {
  const { minAge, maxAge, minHeightCm, maxHeightCm } = filters;
  const orUnspecified = (condition: SQL | undefined, isUnspecified: SQL) =>
    condition && filters.includeUnspecified ? or(condition, isUnspecified) : condition;
  const matchesChoice = (column: Column, values: string[] = []) =>
    values.length > 0 ? orUnspecified(inArray(column, values), isNull(column)) : undefined;

  return and(
    matchesMask(searchRows.tagMask, catalog.tags, filters.tags, filters.tagMatch),
    orUnspecified(
      matchesMask(searchRows.languageMask, catalog.languages, filters.languages),
      eq(searchRows.languageMask, 0n),
    ),
    filters.isNew
      ? gt(searchRows.joinedAt, addDuration(now, -limits.newMemberDays * DAY_MS))
      : undefined,
    filters.isOnline ? gt(searchRows.lastActiveAt, getOnlineThreshold(now)) : undefined,
    orUnspecified(
      and(
        minHeightCm ? gte(searchRows.heightCm, minHeightCm) : undefined,
        maxHeightCm ? lte(searchRows.heightCm, maxHeightCm) : undefined,
      ),
      isNull(searchRows.heightCm),
    ),
    minAge ? lte(searchRows.birthDate, getLatestBirthDate(minAge, now)) : undefined,
    maxAge ? gt(searchRows.birthDate, getLatestBirthDate(maxAge + 1, now)) : undefined,
    matchesChoice(searchRows.bodyType, filters.bodyTypes),
    matchesChoice(searchRows.position, filters.positions),
    matchesChoice(searchRows.relationship, filters.relationships),
    matchesMask(searchRows.lookingForMask, catalog.lookingFor, filters.lookingFor),
    filters.hasPhoto ? eq(searchRows.hasPhoto, true) : undefined,
  );
}
