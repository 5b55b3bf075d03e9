import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

export const DATA_DIRECTORY = new URL('../../../data/', import.meta.url);
export const CITY_TABLE_URL = new URL('cities.json.gz', DATA_DIRECTORY);
export const NAME_INDEX_URL = new URL('city-names.json.gz', DATA_DIRECTORY);

export interface Region {
  countryCode: string;
  /** The GeoNames admin1 code. */
  code: string;
  name: string | null;
}

/**
 * One array per column, in ascending id order; a `cityIndex` selects the same city in each.
 * Columns take a fraction of the memory and the parse time of one object per city.
 */
export interface CityTable {
  ids: number[];
  names: string[];
  populations: number[];
  latitudesE2: number[];
  longitudesE2: number[];
  regionIndexes: number[];
  timeZoneIndexes: number[];
  regions: Region[];
  timeZones: string[];
}

/** How a search key relates to its city. The index stores the position in this list. */
export const nameKinds = ['primary', 'alternate', 'area'] as const;
export type NameKind = (typeof nameKinds)[number];

/** One entry per search key and city, in ascending key order. */
export interface NameIndexFile {
  /** All keys concatenated. */
  keys: string;
  keyLengths: number[];
  cityIndexes: number[];
  kindIndexes: number[];
}

export function readCompressedJson<Content>(url: URL): Content {
  return JSON.parse(gunzipSync(readFileSync(url)).toString()) as Content;
}
