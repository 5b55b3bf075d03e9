import fc from 'fast-check';
import { catalog } from '../../src/catalog.js';
import type { Cell } from '../../src/rules/distance.js';

// The first and last catalog values exercise the lowest and highest bits of each mask.
const TAGS = ['bear', 'cub', 'tennis', 'activism'] as const;
const LANGUAGES = ['en', 'pt', 'ca'] as const;

const createSubsetArbitrary = <Value>(values: readonly Value[]) => fc.subarray([...values]);
const createNullableArbitrary = <Value>(values: readonly Value[]) =>
  fc.constantFrom(null, ...values);

function createRareArbitrary<Value>(rare: fc.Arbitrary<Value>, usual: Value, usualWeight: number) {
  return fc.oneof(
    { arbitrary: fc.constant(usual), weight: usualWeight },
    { arbitrary: rare, weight: 1 },
  );
}

/** Positions at several scales around `center`, so that both ties and empty stretches occur. */
export function createPositionArbitrary(center: Cell) {
  return fc
    .constantFrom(1, 5, 30, 100, 450)
    .chain((spread) =>
      fc.tuple(
        fc.integer({ min: -spread, max: spread }),
        fc.integer({ min: -3 * spread, max: 3 * spread }),
      ),
    )
    .map(([northE2, eastE2]) => ({
      latitude: Math.min(9000, center.latitudeE2 + northE2) / 100,
      longitude: (((center.longitudeE2 + eastE2 + 54_000) % 36_000) - 18_000) / 100,
    }));
}

const attributesArbitrary = fc.record({
  mode: fc.constantFrom('approximate', 'approximate', 'approximate', 'approximate', 'city', 'off'),
  birthDate: fc.constantFrom('1980-02-29', '2000-06-14', '2000-06-15', '2000-06-16', '2011-01-01'),
  inactiveMinutes: fc.constantFrom(0, 4, 5, 600, 20_000, 43_199, 43_200),
  joinedDaysAgo: fc.constantFrom(1, 6, 7, 400),
  showInExplore: createRareArbitrary(fc.constant(false), true, 5),
  hasPhoto: fc.boolean(),
  lookingFor: createSubsetArbitrary(catalog.lookingFor),
  tags: createSubsetArbitrary(TAGS),
  languages: createSubsetArbitrary(LANGUAGES),
  heightCm: createNullableArbitrary([160, 175, 190]),
  bodyType: createNullableArbitrary(catalog.bodyTypes),
  position: createNullableArbitrary(catalog.positions),
  relationship: createNullableArbitrary(catalog.relationships),
  promotion: createRareArbitrary(
    fc.constantFrom<'boost' | 'spotlight' | null>('boost', 'spotlight'),
    null,
    10,
  ),
  block: createRareArbitrary(
    fc.constantFrom<'blocked' | 'blocking' | null>('blocked', 'blocking'),
    null,
    15,
  ),
});

export function createMemberArbitrary(center: Cell) {
  return fc
    .tuple(attributesArbitrary, createPositionArbitrary(center))
    .map(([attributes, position]) => ({ ...attributes, ...position }));
}

export type RandomMember =
  ReturnType<typeof createMemberArbitrary> extends fc.Arbitrary<infer Member> ? Member : never;

const createRareFilterArbitrary = <Value>(value: fc.Arbitrary<Value>) =>
  createRareArbitrary<Value | undefined>(value, undefined, 7);

export const filtersArbitrary = fc.record({
  minAge: createRareFilterArbitrary(fc.constantFrom(18, 29, 30)),
  maxAge: createRareFilterArbitrary(fc.constantFrom(30, 49, 50, 99)),
  lookingFor: createRareFilterArbitrary(createSubsetArbitrary(catalog.lookingFor)),
  isOnline: createRareFilterArbitrary(fc.boolean()),
  hasPhoto: createRareFilterArbitrary(fc.boolean()),
  tags: createRareFilterArbitrary(createSubsetArbitrary(TAGS)),
  tagMatch: fc.constantFrom(undefined, 'any', 'all'),
  minHeightCm: createRareFilterArbitrary(fc.constantFrom(160, 175)),
  maxHeightCm: createRareFilterArbitrary(fc.constantFrom(175, 189)),
  bodyTypes: createRareFilterArbitrary(createSubsetArbitrary(catalog.bodyTypes)),
  positions: createRareFilterArbitrary(createSubsetArbitrary(catalog.positions)),
  relationships: createRareFilterArbitrary(createSubsetArbitrary(catalog.relationships)),
  languages: createRareFilterArbitrary(createSubsetArbitrary(LANGUAGES)),
  includeUnspecified: fc.boolean(),
  isNew: createRareFilterArbitrary(fc.boolean()),
});
