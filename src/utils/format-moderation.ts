import type { TFunction } from 'i18next';
import type { ModeratedMember } from '@/services/generated/api';
import { formatNameAndAge } from './format-member';
import { formatTimeAgo } from './format-time';
import { joinDetails } from './text';

/** A name is null after deletion, and empty until the member reaches that step of setup. */
export function formatStoredName(t: TFunction, displayName: string | null): string {
  if (displayName === null) return t('moderation.member.deleted');
  return displayName || t('moderation.member.unnamed');
}

export function formatModeratedMember(t: TFunction, { displayName, age }: ModeratedMember): string {
  const name = formatStoredName(t, displayName);
  return age === null ? name : formatNameAndAge(t, { displayName: name, age });
}

/** "2 days ago" or "just now", for the middle of a sentence. */
export function formatInlineTimeAgo(t: TFunction, instant: string, now: number): string {
  return formatTimeAgo(t, instant, now).toLowerCase();
}

/** "Joined 2 days ago · 1 earlier warning". */
export function formatModerationHistory(
  t: TFunction,
  member: ModeratedMember,
  now: number,
): string {
  const { status, joinedAt, warningCount, hiddenPhotoCount, suspensionCount, reportCount } = member;
  return joinDetails(
    status === 'suspended' && t('moderation.member.suspended'),
    t('moderation.member.joined', { timeAgo: formatInlineTimeAgo(t, joinedAt, now) }),
    reportCount > 1 && t('moderation.member.reports', { count: reportCount }),
    warningCount > 0 && t('moderation.member.warnings', { count: warningCount }),
    hiddenPhotoCount > 0 && t('moderation.member.hiddenPhotos', { count: hiddenPhotoCount }),
    suspensionCount > 0 && t('moderation.member.suspensions', { count: suspensionCount }),
  );
}
