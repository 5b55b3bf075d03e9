import { createParameterError } from '../../http/api-error.js';
import type { Cell } from '../../rules/distance.js';
import { searchCityIndexes } from './city-search.js';
import { findCityIndex, getCityAt, type City } from './city-table.js';
import { splitIntoWords } from './search-keys.js';
import { findAssignedCityIndex, findNearestCityIndex } from './spatial-index.js';

export type { City };

/** An editorial list, not a count of members, which would reveal where they live. */
const POPULAR_CITY_IDS = Object.values({
  berlin: 2950159,
  saoPaulo: 3448439,
  newYorkCity: 5128581,
  bangkok: 1609350,
  madrid: 3117735,
  sydney: 2147714,
  capeTown: 3369157,
  taipei: 1668341,
  london: 2643743,
  mexicoCity: 3530597,
  lisbon: 2267057,
  tokyo: 1850147,
});

export function getCity(cityId: number): City | undefined {
  const cityIndex = findCityIndex(cityId);
  return cityIndex === undefined ? undefined : getCityAt(cityIndex);
}

/** For a `cityId` that a client sent: an unknown one is a 400 that names the parameter. */
export function requireCity(cityId: number): City {
  const city = getCity(cityId);
  if (!city) throw createParameterError('cityId', `no city has id ${cityId}`);
  return city;
}

/** The city whose name stands for the cell. */
export function findCityForCell(cell: Cell): City {
  return getCityAt(findAssignedCityIndex(cell));
}

/** The nearest place of any size. Near a border, its country can differ from the cell's city's. */
export function findNearestCity(cell: Cell): City {
  return getCityAt(findNearestCityIndex(cell));
}

export function searchCities(query: string): City[] {
  if (splitIntoWords(query).length === 0) return POPULAR_CITY_IDS.map(requireCity);
  return searchCityIndexes(query).map(getCityAt);
}
