import { expect, test } from 'vitest';
import { findCityForCell, getCity } from '../../src/modules/cities/cities.service.js';
import { getCityTable } from '../../src/modules/cities/city-table.js';
import { roundToCell } from '../../src/rules/distance.js';

test.each([
  ['Alcântara', 38.71, -9.18, 'Lisbon'],
  ['Williamsburg', 40.71, -73.96, 'New York City'],
  ['Schöneberg', 52.49, 13.35, 'Berlin'],
  ['Le Marais', 48.86, 2.36, 'Paris'],
  ['Vauxhall', 51.49, -0.12, 'London'],
  ['Shinjuku', 35.69, 139.71, 'Tokyo'],
  ['West Hollywood', 34.09, -118.36, 'Los Angeles'],
])('a cell in %s gets the name of the whole city', (_district, latitude, longitude, expected) => {
  expect(findCityForCell(roundToCell(latitude, longitude)).name).toBe(expected);
});

test('a town outside the metropolis keeps its own name', () => {
  expect(findCityForCell(roundToCell(41.24, 1.81)).name).toBe('Sitges');
});

test('a village of under 5,000 is never assigned', () => {
  expect(findCityForCell(roundToCell(42.05, -70.19)).name).not.toBe('Provincetown');
});

test.each([
  [-16.8, -179.99, 'FJ'],
  [-16.8, 180, 'FJ'],
])('the remote cell %d, %d gets the nearest city', (latitude, longitude, expectedCountryCode) => {
  expect(findCityForCell(roundToCell(latitude, longitude)).countryCode).toBe(expectedCountryCode);
});

test('a region that was renumbered after the dump has its current name', () => {
  const nhaTrangId = 1572151;
  expect(getCity(nhaTrangId)?.region).toMatch(/^Kh[aá]nh H[oò]a/);
});

test('every time zone is one that Intl knows', () => {
  for (const timeZone of getCityTable().timeZones) {
    expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
  }
});
