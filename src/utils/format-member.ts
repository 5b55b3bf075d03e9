import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import type { MemberSummary } from '@/services/generated/api';
import { formatMinutesAgo } from './format-time';

const CM_PER_INCH = 2.54;

export function formatNameAndAge(
  t: TFunction,
  { displayName, age }: Pick<MemberSummary, 'displayName' | 'age'>,
): string {
  return t('common.member.nameAndAge', { displayName, age });
}

/** "2 km", the city's name, or null, according to the member's location mode. */
export function formatLocation(
  t: TFunction,
  { distanceKm, cityName }: Pick<MemberSummary, 'distanceKm' | 'cityName'>,
): string | null {
  return distanceKm === null ? cityName : t('common.member.distance', { distanceKm });
}

/** "Online now" or "2 h ago". */
export function formatLastActive(
  t: TFunction,
  member: Pick<MemberSummary, 'isOnline' | 'inactiveMinutes'>,
): string {
  return member.isOnline ? t('common.member.online') : formatMinutesAgo(t, member.inactiveMinutes);
}

/** Centimeters, or feet and inches where the device's region uses them. */
export function formatHeight(t: TFunction, heightCm: number): string {
  const { measurementSystem } = getLocales()[0];
  if (measurementSystem !== 'us' && measurementSystem !== 'uk')
    return t('common.height.centimeters', { heightCm });
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return t('common.height.feetAndInches', {
    feet: Math.floor(totalInches / 12),
    inches: totalInches % 12,
  });
}
