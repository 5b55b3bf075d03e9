import { readFileSync } from 'node:fs';
import type { Region } from '../../src/modules/cities/data-files.js';
import { roundToCell } from '../../src/rules/distance.js';
import { getElement } from '../../src/utils/arrays.js';
import { createRegionResolver, type DumpCity } from './regions.js';

const MIN_POPULATION = 1000;
/** Sections of a city, and historical, abandoned and destroyed places. */
const EXCLUDED_FEATURE_CODES = new Set(['PPLX', 'PPLH', 'PPLQ', 'PPLW']);

export interface SourceCity extends DumpCity {
  id: number;
  asciiName: string;
  alternateNames: string[];
  population: number;
  featureCode: string;
  timeZone: string;
  region: Region;
}

/** Column positions in the tab-separated `geoname` table. */
const COLUMNS = {
  id: 0,
  name: 1,
  asciiName: 2,
  alternateNames: 3,
  latitude: 4,
  longitude: 5,
  featureCode: 7,
  countryCode: 8,
  admin1Code: 10,
  population: 14,
  timeZone: 17,
};

function parseLine(line: string): Omit<SourceCity, 'region'> {
  const fields = line.split('\t');
  const getField = (column: keyof typeof COLUMNS) => getElement(fields, COLUMNS[column]);
  return {
    id: Number(getField('id')),
    name: getField('name'),
    asciiName: getField('asciiName'),
    alternateNames: getField('alternateNames').split(','),
    center: roundToCell(Number(getField('latitude')), Number(getField('longitude'))),
    featureCode: getField('featureCode'),
    countryCode: getField('countryCode'),
    admin1Code: getField('admin1Code'),
    population: Number(getField('population')),
    timeZone: getField('timeZone'),
  };
}

/** Reads the searchable cities of a GeoNames dump, in ascending id order. */
export function readSourceCities(dumpPath: string): SourceCity[] {
  const cities = readFileSync(dumpPath, 'utf8')
    .trimEnd()
    .split('\n')
    .map(parseLine)
    .filter((city) => city.population >= MIN_POPULATION)
    .filter((city) => !EXCLUDED_FEATURE_CODES.has(city.featureCode))
    .sort((left, right) => left.id - right.id);
  const resolveRegion = createRegionResolver(cities);
  return cities.map((city) => ({ ...city, region: resolveRegion(city) }));
}
