import type { CityTable } from '../../src/modules/cities/data-files.js';
import type { SourceCity } from './source-cities.js';

/** Dictionary encoding: each distinct value once, and for each input the index of its value. */
function encodeColumn<Value>(column: Value[]): { values: Value[]; indexes: number[] } {
  const values: Value[] = [];
  const indexByJson = new Map<string, number>();
  const indexes = column.map((value) => {
    const json = JSON.stringify(value);
    const index = indexByJson.get(json) ?? values.push(value) - 1;
    indexByJson.set(json, index);
    return index;
  });
  return { values, indexes };
}

export function buildCityTable(cities: SourceCity[]): CityTable {
  const regions = encodeColumn(cities.map((city) => city.region));
  const timeZones = encodeColumn(cities.map((city) => city.timeZone));
  return {
    ids: cities.map((city) => city.id),
    names: cities.map((city) => city.name),
    populations: cities.map((city) => city.population),
    latitudesE2: cities.map((city) => city.center.latitudeE2),
    longitudesE2: cities.map((city) => city.center.longitudeE2),
    regionIndexes: regions.indexes,
    timeZoneIndexes: timeZones.indexes,
    regions: regions.values,
    timeZones: timeZones.values,
  };
}
