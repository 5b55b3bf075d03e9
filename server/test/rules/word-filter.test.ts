import { allLocales } from '@faker-js/faker';
import { expect, test } from 'vitest';
import { getCityTable } from '../../src/modules/cities/city-table.js';
import { containsSlur, requireAllowedText } from '../../src/rules/word-filter.js';

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listStrings) : [];
}

test.each([
  'no niggers',
  'NIGGA',
  'n1gg3r',
  'niiiggerrr',
  'nig\u200bger',
  'nïgger',
  'ｎｉｇｇｅｒ',
  'n\u0456gger',
  'xxniggerxx',
  'no chinks!',
  '(retard)',
  'so retarded',
  'no trannies',
  'tranny',
  'kikes',
  'ching chong',
  'wetback',
  'africoon',
  'arabush',
])('the slur in %j is refused', (text) => {
  expect(containsSlur(text)).toBe(true);
});

test.each([
  'Proud faggot, fag and queer',
  'Homo, fairy, queen, poof, sissy, dyke-adjacent',
  'Bear, otter, twink, daddy, pig, slut, power bottom',
  'Trans man, masc and femme',
  'Maricón, pédé, Schwuchtel, viado, bicha',
  'Fucking love sex and cock',
  'I have spastic cerebral palsy',
])('the self-description %j is allowed', (text) => {
  expect(containsSlur(text)).toBe(false);
});

test.each([
  'Pelo negro y ojos negros',
  'Homem negro de Salvador',
  'Toujours en retard',
  'Sin retardo, flame retardant',
  'Aku tinggal di Bali, nggak merokok, ngga minum',
  'Ich habe ein Abo für die Oper',
  'Un home estrany',
  'Spic and span, no sniggering',
  'From Nigeria, Niger and Montenegro',
  'Kike',
  'Abeed',
  'Schwarzenegger',
  'Nigel from Scunthorpe',
  'Гліб',
])('the ordinary text %j is allowed', (text) => {
  expect(containsSlur(text)).toBe(false);
});

test('every city name is allowed', () => {
  expect(getCityTable().names.filter(containsSlur)).toEqual([]);
});

test("every personal name and word of Faker's locales is allowed", () => {
  const words = listStrings(Object.values(allLocales).map(({ person, word }) => [person, word]));
  expect(words.filter(containsSlur)).toEqual([]);
});

test('a refusal names the parameter and does not repeat the text', () => {
  expect(() => requireAllowedText('bio', 'retard')).toThrow(/^bio contains a slur$/);
});
