import { getCountryName } from './countries.js';
import type { Region } from './data-files.js';

const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CD: ['DRC', 'DR Congo'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'Britain'],
  KR: ['Korea'],
  MM: ['Burma', 'Myanmar'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America', 'America'],
};

/** Postal abbreviations by country and admin1 code. In the US the code is the abbreviation. */
// prettier-ignore
const REGION_ABBREVIATIONS: Record<string, Record<string, string>> = {
  AU: {
    '01': 'ACT', '02': 'NSW', '03': 'NT', '04': 'QLD', '05': 'SA', '06': 'TAS', '07': 'VIC',
    '08': 'WA',
  },
  BR: {
    '01': 'AC', '02': 'AL', '03': 'AP', '04': 'AM', '05': 'BA', '06': 'CE', '07': 'DF', '08': 'ES',
    '11': 'MS', '13': 'MA', '14': 'MT', '15': 'MG', '16': 'PA', '17': 'PB', '18': 'PR', '20': 'PI',
    '21': 'RJ', '22': 'RN', '23': 'RS', '24': 'RO', '25': 'RR', '26': 'SC', '27': 'SP', '28': 'SE',
    '29': 'GO', '30': 'PE', '31': 'TO',
  },
  CA: {
    '01': 'AB', '02': 'BC', '03': 'MB', '04': 'NB', '05': 'NL', '07': 'NS', '08': 'ON', '09': 'PE',
    '10': 'QC', '11': 'SK', '12': 'YT', '13': 'NT', '14': 'NU',
  },
};

/** The country's names in English and in its most spoken language. */
export function listCountryNames(countryCode: string): string[] {
  const { language } = new Intl.Locale('und', { region: countryCode }).maximize();
  const localName = new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode);
  const aliases = COUNTRY_ALIASES[countryCode] ?? [];
  return [getCountryName(countryCode), localName ?? countryCode, ...aliases];
}

export function listRegionNames({ countryCode, code, name }: Region): string[] {
  const abbreviation = REGION_ABBREVIATIONS[countryCode]?.[code];
  const letterCode = /^[A-Z]+$/.test(code) ? code : undefined;
  return [name, abbreviation, letterCode].filter((text) => typeof text === 'string');
}
