import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { searchCities } from '../../src/modules/cities/cities.service.js';
import { getCityAt, getCityTable } from '../../src/modules/cities/city-table.js';

function getFirstResult(query: string) {
  const [city] = searchCities(query);
  return city && `${city.name}, ${city.countryCode}`;
}

// prettier-ignore
const queriesByCity = {
  'São Paulo, BR': ['sao paulo', 'SÃO PAULO', 'Sa\u0303o Paulo', 'saopaulo', 'sao-paulo', 'sampa', 'São Paulo - SP', 'sao paulo brasil', 'sao p'],
  'Munich, DE': ['munchen', 'München', 'muenchen', 'Munich', 'Monaco di Baviera', 'München, Deutschland', 'München Bayern', 'munich germany', 'Мюнхен'],
  'New York City, US': ['NYC', 'N.Y.C.', 'new york', '  New   York ', 'newyork', 'New York, NY', 'new york ny usa', 'Nueva York', 'ニューヨーク', 'ｎｅｗ ｙｏｒｋ', 'new york 🗽'],
  'St. Louis, US': ['st louis', 'St. Louis', 'st.louis', 'saint louis', 'Saint-Louis MO', 'STL'],
  'Saint Petersburg, RU': ['st petersburg', 'Sankt Petersburg', 'Санкт-Петербург'],
  'St. Petersburg, US': ['saint petersburg fl', 'St Pete, Florida'],
  'Fort Lauderdale, US': ['ft lauderdale', 'Ft. Lauderdale, FL', 'lauderdale'],
  'Provincetown, US': ['Provincetown', 'provincetown ma', 'P-town, MA'],
  'Tokyo, JP': ['東京', '东京', 'Tōkyō', 'tokio', '도쿄', 'Tokyo, 日本'],
  'Los Angeles, US': ['LA', 'L.A.', 'los angeles ca'],
  'San Francisco, US': ['SF', 'san fran', 'San Fran, CA'],
  'Washington, US': ['DC', 'Washington, D.C.'],
  'Mexico City, MX': ['CDMX', 'Ciudad de México', 'cd de mexico', 'mexico'],
  'Puerto Vallarta, MX': ['PV', 'vallarta', 'pto vallarta'],
  'Rio de Janeiro, BR': ['rio', 'Rio de Janeiro RJ'],
  'Lisbon, PT': ['Lisboa', 'lisbon portugal', 'Lissabon', 'lisb'],
  'Porto, PT': ['porto', 'Oporto'],
  'Köln, DE': ['koln', 'koeln', 'Cologne'],
  'Gießen, DE': ['giessen', 'GIEẞEN'],
  'Łódź, PL': ['lodz', 'ŁÓDŹ'],
  'Tromsø, NO': ['tromso'],
  'Istanbul, TR': ['İSTANBUL', 'ıstanbul', 'istanbul turkey'],
  'Reykjavík, IS': ['reykjavik'],
  'The Hague, NL': ['hague', 'Den Haag', "'s-Gravenhage"],
  "St. John's, CA": ['st johns', 'St. John’s, NL'],
  'Ho Chi Minh City, VN': ['saigon', 'HCMC', 'Thành phố Hồ Chí Minh'],
  'Tel Aviv, IL': ['tel-aviv', 'תל אביב'],
  'Athens, GR': ['ΑΘΗΝΑ', 'Αθήνα', 'athens'],
  'Kyiv, UA': ['kiev', 'Київ'],
  'Cairo, EG': ['القاهرة'],
  'Seoul, KR': ['서울', 'seoul korea'],
  'Bangkok, TH': ['กรุงเทพ', 'BKK', 'Thailand'],
  'Taipei, TW': ['台北', '臺北市'],
  'Mumbai, IN': ['bombay', 'मुंबई'],
  'Sitges, ES': ['sitges', 'Ситжес'],
  'London, GB': ['london', 'London, UK', 'london england', 'ろんどん'],
  'London, CA': ['London, ON', 'london ontario', 'london canada'],
  'Sydney, AU': ['Sydney NSW', 'Sydney NSW 2000'],
  'Paris, FR': ['paris', 'par', 'Paris, France'],
  'Rome, IT': ['roma', 'rome'],
};

describe.each(Object.entries(queriesByCity))('%s', (expectedCity, queries) => {
  test.each(queries)('is the first result for "%s"', (query) => {
    expect(getFirstResult(query)).toBe(expectedCity);
  });
});

test.each([
  ['Paris, TX', 'Texas'],
  ['paris texas', 'Texas'],
  ['paris tenn', 'Tennessee'],
  ['portland', 'Oregon'],
  ['portland me', 'Maine'],
  ['Portland, Maine, United States', 'Maine'],
  ['Springfield, IL 62701', 'Illinois'],
  ['kansas city ks', 'Kansas'],
])('"%s" selects the region %s', (query, expectedRegion) => {
  expect(searchCities(query)[0]?.region).toBe(expectedRegion);
});

test('a sample of all cities is found by name, region and country', () => {
  const sample = getCityTable().ids.flatMap((_id, index) => (index % 37 ? [] : [getCityAt(index)]));
  const missingCities = sample.filter((city) => {
    const query = [city.name, city.region, city.country].filter(Boolean).join(', ');
    return !searchCities(query).some((result) => result.id === city.id);
  });
  expect(missingCities).toEqual([]);
});

test('a city that matches by several names is listed once', () => {
  const cityIds = searchCities('lis').map((city) => city.id);
  expect(cityIds).toEqual([...new Set(cityIds)]);
});

test('a one-letter query returns 20 cities', () => {
  expect(searchCities('s')).toHaveLength(20);
});

test.each(['xqzzyv', 'fire islandq'])('"%s" matches no city', (query) => {
  expect(searchCities(query)).toEqual([]);
});

test('no text makes the search throw', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 100 }), (query) => {
      expect(searchCities(query).length).toBeLessThanOrEqual(20);
    }),
    { seed: 1, numRuns: 500 },
  );
});
