import { buildMe } from './factories';

export const LISBON = {
  id: 2267057,
  name: 'Lisbon',
  region: null,
  country: 'Portugal',
  countryCode: 'PT',
  timeZone: 'Europe/Lisbon',
  center: { latitude: 38.72, longitude: -9.13 },
  isCriminalizing: false,
};

export const PORTO = { ...LISBON, id: 2735943, name: 'Porto' };

export const OFF_IN_DUBAI = {
  mode: 'off',
  cityName: 'Dubai',
  protectedCountryCode: 'AE',
  protectedCountryName: 'United Arab Emirates',
};

export function buildMeWithLocation(location, overrides = {}) {
  return buildMe({ location: { ...buildMe().location, ...location }, ...overrides });
}

export function createGeolocation({ permission = 'granted', ...overrides } = {}) {
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => permission),
    getCoordinates: jest.fn(async () => ({ latitude: 38.727431, longitude: -9.148216 })),
    openSettings: jest.fn(async () => undefined),
    ...overrides,
  };
}
