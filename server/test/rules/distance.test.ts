import { expect, test } from 'vitest';
import { calculateDistanceKm, roundToCell } from '../../src/rules/distance.js';

test('the same cell is 1 km away', () => {
  expect(calculateDistanceKm(roundToCell(38.721, -9.139), roundToCell(38.724, -9.141))).toBe(1);
});

test('longitudes 179.99 and -179.99 on the equator are 3 km apart', () => {
  expect(calculateDistanceKm(roundToCell(0, 179.99), roundToCell(0, -179.99))).toBe(3);
});

test('a distance of 1.11 km is rounded up', () => {
  expect(calculateDistanceKm(roundToCell(0, 0), roundToCell(0.01, 0))).toBe(2);
});
