import type { Cell } from '../../rules/distance.js';
import { findLowerBound, getElement } from '../../utils/arrays.js';
import { createLazyGetter } from '../../utils/lazy.js';
import { getCountryName, isCriminalizingCountry } from './countries.js';
import { CITY_TABLE_URL, readCompressedJson, type CityTable, type Region } from './data-files.js';

export interface City {
  /** The GeoNames id. */
  id: number;
  name: string;
  /** Null when it is unknown or only repeats the name, as "State of Berlin" does. */
  region: string | null;
  country: string;
  countryCode: string;
  timeZone: string;
  center: Cell;
  isCriminalizing: boolean;
}

export const getCityTable = createLazyGetter(() => readCompressedJson<CityTable>(CITY_TABLE_URL));

export function getRegionAt(cityIndex: number): Region {
  const table = getCityTable();
  return getElement(table.regions, getElement(table.regionIndexes, cityIndex));
}

export function getCityAt(cityIndex: number): City {
  const table = getCityTable();
  const name = getElement(table.names, cityIndex);
  const { countryCode, name: regionName } = getRegionAt(cityIndex);
  const isAmbiguousWithoutRegion = countryCode === 'US';
  return {
    id: getElement(table.ids, cityIndex),
    name,
    region: regionName?.includes(name) && !isAmbiguousWithoutRegion ? null : regionName,
    country: getCountryName(countryCode),
    countryCode,
    timeZone: getElement(table.timeZones, getElement(table.timeZoneIndexes, cityIndex)),
    center: {
      latitudeE2: getElement(table.latitudesE2, cityIndex),
      longitudeE2: getElement(table.longitudesE2, cityIndex),
    },
    isCriminalizing: isCriminalizingCountry(countryCode),
  };
}

export function findCityIndex(cityId: number): number | undefined {
  const { ids } = getCityTable();
  const cityIndex = findLowerBound(ids.length, (index) => getElement(ids, index) < cityId);
  return ids[cityIndex] === cityId ? cityIndex : undefined;
}
