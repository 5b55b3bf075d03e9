import { createI18n } from '@/locales/i18n';
import { formatLookingFor, formatProfileLocation } from '@/utils/format-profile';

const { t } = createI18n();

test.each([
  ['approximate', 1, null, '1 km away'],
  ['approximate', 8700, 'Mexico City', 'Mexico City · 8,700 km from you'],
  ['approximate', null, 'Porto', 'Porto'],
  ['approximate', null, null, null],
  ['city', 3, null, '3 km from the center of Lisbon'],
  ['off', 8700, 'Mexico City', 'Mexico City · 8,700 km from Lisbon'],
])('a reader in mode %s sees %s km and city %s as %s', (mode, distanceKm, cityName, expected) => {
  expect(formatProfileLocation(t, { distanceKm, cityName }, { mode, cityName: 'Lisbon' })).toBe(
    expected,
  );
});

test.each([
  [[], null],
  [['dates'], 'Looking for dates'],
  [['friends', 'chat', 'dates'], 'Looking for friends, chat and dates'],
])('looking for %j reads %s', (values, expected) => {
  expect(formatLookingFor(t, values)).toBe(expected);
});
