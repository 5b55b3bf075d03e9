import { listCountryNames } from '../../src/modules/cities/area-names.js';
import {
  nameKinds,
  type NameIndexFile,
  type NameKind,
} from '../../src/modules/cities/data-files.js';
import { createSearchKeys, splitIntoWords } from '../../src/modules/cities/search-keys.js';
import { NICKNAMES } from './nicknames.js';
import type { SourceCity } from './source-cities.js';

/** The name of a region or a country finds this many of its largest cities. */
const CITIES_PER_AREA = 8;
const MIN_POPULATION_FOR_SUFFIXES = 20_000;
const MIN_SUFFIX_WORD_LENGTH = 4;

interface Entry {
  key: string;
  cityIndex: number;
  kind: NameKind;
}

/** "Puerto Vallarta" is also found as "Vallarta". */
function listNameSuffixes({ name, population }: SourceCity): string[] {
  if (population < MIN_POPULATION_FOR_SUFFIXES) return [];
  const words = splitIntoWords(name);
  return words.flatMap((word, index) =>
    index > 0 && word.length >= MIN_SUFFIX_WORD_LENGTH ? [words.slice(index).join(' ')] : [],
  );
}

function mapAreaNames(cities: SourceCity[]): Map<SourceCity, string[]> {
  const cityCounts = new Map<string, number>();
  const isAmongLargest = (areaId: string) => {
    const cityCount = (cityCounts.get(areaId) ?? 0) + 1;
    cityCounts.set(areaId, cityCount);
    return cityCount <= CITIES_PER_AREA;
  };

  const areaNames = new Map<SourceCity, string[]>();
  for (const city of cities.toSorted((left, right) => right.population - left.population)) {
    const { countryCode, code, name } = city.region;
    areaNames.set(city, [
      ...(isAmongLargest(countryCode) ? listCountryNames(countryCode) : []),
      ...(name && isAmongLargest(`${countryCode}.${code}`) ? [name] : []),
    ]);
  }
  return areaNames;
}

function listEntries(city: SourceCity, cityIndex: number, areaNames: string[]): Entry[] {
  const namesByKind: Record<NameKind, string[]> = {
    primary: [city.name, city.asciiName, ...(NICKNAMES[city.id] ?? [])],
    alternate: [...city.alternateNames, ...listNameSuffixes(city)],
    area: areaNames,
  };
  // A key keeps the first kind that produces it, which is the one with the highest weight.
  const entryByKey = new Map<string, Entry>();
  for (const kind of nameKinds) {
    for (const key of namesByKind[kind].flatMap((name) => createSearchKeys(splitIntoWords(name)))) {
      if (key !== '' && !entryByKey.has(key)) entryByKey.set(key, { key, cityIndex, kind });
    }
  }
  return [...entryByKey.values()];
}

/** Code unit order, which is the order of the `<` operator that the binary search uses. */
function compareKeys(left: Entry, right: Entry): number {
  if (left.key === right.key) return 0;
  return left.key < right.key ? -1 : 1;
}

export function buildNameIndex(cities: SourceCity[]): NameIndexFile {
  const areaNames = mapAreaNames(cities);
  const entries = cities
    .flatMap((city, cityIndex) => listEntries(city, cityIndex, areaNames.get(city) ?? []))
    .sort(compareKeys);
  return {
    keys: entries.map((entry) => entry.key).join(''),
    keyLengths: entries.map((entry) => entry.key.length),
    cityIndexes: entries.map((entry) => entry.cityIndex),
    kindIndexes: entries.map((entry) => nameKinds.indexOf(entry.kind)),
  };
}
