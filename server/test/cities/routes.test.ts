import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function getAsMember(path: string, query = {}) {
  const member = await server.createMember();
  return member.api.get(path).query(query);
}

test('a result has its region, country, time zone and center', async () => {
  const response = await getAsMember('/cities', { q: 'Paris, TX' });
  expect(response.body.cities).toEqual([
    {
      id: 4717560,
      name: 'Paris',
      region: 'Texas',
      country: 'United States',
      countryCode: 'US',
      timeZone: 'America/Chicago',
      center: { latitude: 33.66, longitude: -95.56 },
      isCriminalizing: false,
    },
  ]);
});

test.each([undefined, '', '  ', '🌈'])('the query %j lists the popular cities', async (q) => {
  const { cities } = (await getAsMember('/cities', { q })).body;
  expect(cities.slice(0, 3).map((city) => city.name)).toEqual([
    'Berlin',
    'São Paulo',
    'New York City',
  ]);
});

test('no popular city is in a criminalizing country', async () => {
  const { cities } = (await getAsMember('/cities')).body;
  expect(cities.filter((city) => city.isCriminalizing)).toEqual([]);
});

test('a city in a criminalizing country is flagged', async () => {
  expect((await getAsMember('/cities/292223')).body).toMatchObject({
    name: 'Dubai',
    isCriminalizing: true,
  });
});

test.each(['1', 'abc', '-5', '1.5'])('the city id %s is refused by name', async (cityId) => {
  const response = await getAsMember(`/cities/${cityId}`);
  expect([response.status, response.body.details.parameter]).toEqual([400, 'cityId']);
});

test('an overlong query is refused by name', async () => {
  const response = await getAsMember('/cities', { q: 'a'.repeat(201) });
  expect([response.status, response.body.details.parameter]).toEqual([400, 'q']);
});

test('the search text is not logged', async () => {
  await getAsMember('/cities', { q: 'Provincetown' });
  expect(server.logLines.join()).not.toContain('Provincetown');
});
