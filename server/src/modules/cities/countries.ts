import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { DATA_DIRECTORY } from './data-files.js';

const countryListSchema = z.object({ countryCodes: z.array(z.string().length(2)) });
const countryListJson = readFileSync(new URL('criminalizing-countries.json', DATA_DIRECTORY));
const criminalizingCountryCodes = new Set(
  countryListSchema.parse(JSON.parse(countryListJson.toString())).countryCodes,
);

const englishNames = new Intl.DisplayNames('en', { type: 'region' });

/** CLDR's long English names for these are too long for a list row. */
const SHORT_NAMES: Record<string, string> = {
  HK: 'Hong Kong',
  MO: 'Macao',
  PS: 'Palestine',
};

export function isCriminalizingCountry(countryCode: string): boolean {
  return criminalizingCountryCodes.has(countryCode);
}

export function getCountryName(countryCode: string): string {
  return SHORT_NAMES[countryCode] ?? englishNames.of(countryCode) ?? countryCode;
}
