import { listCountryNames, listRegionNames } from './area-names.js';
import type { Region } from './data-files.js';
import { splitIntoWords } from './search-keys.js';

export type AreaMatch = 'exact' | 'prefix' | 'none';

const keysByCountry = new Map<string, string[]>();
const keysByRegion = new Map<Region, string[]>();

function createKey(name: string): string {
  return splitIntoWords(name).join('');
}

function getCountryKeys(countryCode: string): string[] {
  const keys =
    keysByCountry.get(countryCode) ??
    [countryCode, ...listCountryNames(countryCode)].map(createKey);
  keysByCountry.set(countryCode, keys);
  return keys;
}

function getRegionKeys(region: Region): string[] {
  const keys = keysByRegion.get(region) ?? listRegionNames(region).map(createKey);
  keysByRegion.set(region, keys);
  return keys;
}

/** Compares the text after a city's name with its region, its country, and both in that order. */
export function matchArea(region: Region, areaKey: string): AreaMatch {
  const regionKeys = getRegionKeys(region);
  const countryKeys = getCountryKeys(region.countryCode);
  const combinedKeys = regionKeys
    .filter((regionKey) => areaKey.startsWith(regionKey))
    .flatMap((regionKey) => countryKeys.map((countryKey) => regionKey + countryKey));
  const keys = [...regionKeys, ...countryKeys, ...combinedKeys];
  if (keys.includes(areaKey)) return 'exact';
  return keys.some((key) => key.startsWith(areaKey)) ? 'prefix' : 'none';
}
