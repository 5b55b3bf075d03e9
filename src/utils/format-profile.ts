import type { TFunction } from 'i18next';
import type {
  MemberProfile,
  MemberSummary,
  OwnLocation,
  ProfileFields,
} from '@/services/generated/api';
import { formatLastActive } from './format-member';

/** "Online now" or "Active 2 h ago". */
export function formatActivity(
  t: TFunction,
  member: Pick<MemberSummary, 'isOnline' | 'inactiveMinutes'>,
): string {
  const lastActive = formatLastActive(t, member);
  return member.isOnline ? lastActive : t('profile.detail.active', { timeAgo: lastActive });
}

/** Without a cell of his own, the reader's distances start at his city's center, and say so. */
export function formatProfileLocation(
  t: TFunction,
  { distanceKm, cityName }: Pick<MemberProfile, 'distanceKm' | 'cityName'>,
  ownLocation: Pick<OwnLocation, 'mode' | 'cityName'> | null,
): string | null {
  if (distanceKm === null) return cityName;
  if (ownLocation && ownLocation.mode !== 'approximate') {
    const values = { distanceKm, ownCityName: ownLocation.cityName };
    return cityName
      ? t('profile.detail.cityAndDistanceFromCenter', { ...values, cityName })
      : t('profile.detail.distanceFromCenter', values);
  }
  return cityName
    ? t('profile.detail.cityAndDistance', { distanceKm, cityName })
    : t('profile.detail.distanceAway', { distanceKm });
}

/** "Looking for friends, chat and dates", or null for an empty list. */
export function formatLookingFor(t: TFunction, values: ProfileFields['lookingFor']): string | null {
  const labels = values.map((value) => t(`catalog.lookingFor.${value}`).toLowerCase());
  const lastItem = labels.pop();
  if (!lastItem) return null;
  const items =
    labels.length > 0
      ? t('profile.detail.lastListItem', { items: labels.join(', '), lastItem })
      : lastItem;
  return t('profile.detail.lookingFor', { items });
}
