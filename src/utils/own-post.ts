import type { FeedPost, Me, MemberSummary } from '@/services/generated/api';

/** The member as the author of his own posts. */
export function createOwnSummary({ id, age, profile, photos }: Me): MemberSummary {
  return {
    id,
    age,
    displayName: profile.displayName,
    photo: photos.find(({ state }) => state === 'approved') ?? null,
    isOnline: false,
    inactiveMinutes: 0,
    distanceKm: null,
    cityName: null,
    isFavorite: false,
  };
}

export function createOwnStatus(
  me: Me,
  status: Pick<FeedPost, 'id' | 'text' | 'createdAt'>,
): FeedPost {
  return { ...status, kind: 'status', photo: null, author: createOwnSummary(me) };
}
