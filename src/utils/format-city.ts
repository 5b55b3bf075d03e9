import type { City } from '@/services/generated/api';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** "Texas, United States", or the country alone. */
export function formatCityArea({ region, country }: Pick<City, 'region' | 'country'>): string {
  return region && region !== country ? `${region}, ${country}` : country;
}

export function getFlagEmoji(countryCode: string): string {
  return String.fromCodePoint(
    ...Array.from(countryCode, (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}
