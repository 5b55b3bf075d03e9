import fc from 'fast-check';
import { expect, test } from 'vitest';
import { coverRing, getCellKey } from '../../src/rules/cell-key.js';
import { calculateDistanceKm } from '../../src/rules/distance.js';

const originArbitrary = fc.record({
  latitudeE2: fc.integer({ min: -9000, max: 9000 }),
  longitudeE2: fc.integer({ min: -18_000, max: 18_000 }),
});

test('the key of the northeast corner fits a signed 32-bit column', () => {
  expect(getCellKey({ latitudeE2: 9000, longitudeE2: 18_000 })).toBeLessThan(2 ** 31);
});

test('the ranges of the thinnest ring through a cell hold its key', () => {
  const offsetArbitrary = fc.integer({ min: -450, max: 450 });

  fc.assert(
    fc.property(originArbitrary, offsetArbitrary, offsetArbitrary, (origin, northE2, eastE2) => {
      const cell = {
        latitudeE2: Math.max(-9000, Math.min(9000, origin.latitudeE2 + northE2)),
        longitudeE2: ((origin.longitudeE2 + eastE2 + 54_000) % 36_000) - 18_000,
      };
      const outerKm = calculateDistanceKm(origin, cell);
      const key = getCellKey(cell);

      const ranges = coverRing({ origin, innerKm: outerKm - 1, outerKm });

      expect(ranges.some(({ firstKey, lastKey }) => firstKey <= key && key <= lastKey)).toBe(true);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('a ring at the pole needs no more ranges than the limit on squares', () => {
  const ranges = coverRing({
    origin: { latitudeE2: 9000, longitudeE2: 0 },
    innerKm: 0,
    outerKm: 2,
  });

  expect(ranges.length).toBeLessThanOrEqual(200);
});
