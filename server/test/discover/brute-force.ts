import type { Filters } from '../../src/modules/discover/discover.schemas.js';
import { calculateDistanceKm, roundToCell, type Cell } from '../../src/rules/distance.js';
import { calculateAge } from '../../src/utils/age.js';
import { START_TIME } from '../support/test-server.js';
import type { RandomMember } from './arbitraries.js';

export type StoredMember = RandomMember & { id: string };

function matchesFilters(member: StoredMember, filters: Filters): boolean {
  const { minAge = 0, maxAge = 200, minHeightCm, maxHeightCm, tags = [] } = filters;
  const age = calculateAge(member.birthDate, START_TIME);
  const hasAny = (expected: string[] = [], actual: string[]) =>
    expected.length === 0 || expected.some((value) => actual.includes(value));
  const hasOptional = (expected: string[] | undefined, actual: string | string[] | null) => {
    const values = [actual ?? []].flat();
    return hasAny(expected, values) || (values.length === 0 && filters.includeUnspecified);
  };
  const hasHeight =
    member.heightCm === null
      ? filters.includeUnspecified || (!minHeightCm && !maxHeightCm)
      : member.heightCm >= (minHeightCm ?? 0) && member.heightCm <= (maxHeightCm ?? 300);

  return [
    age >= minAge && age <= maxAge,
    hasAny(filters.lookingFor, member.lookingFor),
    !filters.isOnline || member.inactiveMinutes < 5,
    !filters.hasPhoto || member.hasPhoto,
    !filters.isNew || member.joinedDaysAgo < 7,
    filters.tagMatch === 'all'
      ? tags.every((tag) => member.tags.includes(tag))
      : hasAny(tags, member.tags),
    hasHeight,
    hasOptional(filters.bodyTypes, member.bodyType),
    hasOptional(filters.positions, member.position),
    hasOptional(filters.relationships, member.relationship),
    hasOptional(filters.languages, member.languages),
  ].every(Boolean);
}

/** The ids that the grid must list, from a sort of all members in memory. */
export function searchByBruteForce(
  members: StoredMember[],
  search: { mode: 'nearby' | 'explore'; origin: Cell; radiusKm: number; filters: Filters },
): string[] {
  return members
    .filter((member) => member.mode !== 'off' && member.block === null)
    .filter((member) => member.inactiveMinutes < 30 * 24 * 60)
    .filter((member) => search.mode === 'nearby' || member.showInExplore)
    .filter((member) => matchesFilters(member, search.filters))
    .map((member) => ({
      ...member,
      promotionRank:
        member.promotion === (search.mode === 'nearby' ? 'boost' : 'spotlight') ? 0 : 1,
      distanceKm: Math.max(
        member.mode === 'city' ? 5 : 1,
        calculateDistanceKm(search.origin, roundToCell(member.latitude, member.longitude)),
      ),
    }))
    .filter((member) => member.distanceKm <= search.radiusKm)
    .sort(
      (first, second) =>
        first.promotionRank - second.promotionRank ||
        first.distanceKm - second.distanceKm ||
        first.inactiveMinutes - second.inactiveMinutes ||
        (first.id < second.id ? -1 : 1),
    )
    .map((member) => member.id);
}
