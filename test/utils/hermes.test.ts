import { formatZonedTime } from '@/utils/format-time';

test('plurals work without the Intl classes that Hermes lacks', () => {
  const { DateTimeFormat, NumberFormat, Collator, getCanonicalLocales } = Intl;
  const replacement = jest.replaceProperty(globalThis, 'Intl', {
    DateTimeFormat,
    NumberFormat,
    Collator,
    getCanonicalLocales,
  });
  const { t } = jest.requireActual('@/locales/i18n').createI18n();
  const texts = [1, 2].map((count) => t('discover.menCount', { count }));
  replacement.restore();
  expect(texts).toEqual(['1 man', '2 men']);
});

test('a time zone that the phone does not know gives no time', () => {
  expect(formatZonedTime(0, 'Europe/Atlantis')).toBeNull();
});
