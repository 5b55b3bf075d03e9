import type { FeedPost, Me, MemberSummary } from '@/services/generated/api';

/** The first photo that is approved or in review, which the member sees as the main one. */
export function findUsablePhoto({ photos }: Pick<Me, 'photos'>) {
  return photos.find(({ state }) => state !== 'hidden') ?? null;
}

/** The signed-in member as a list shows any other member. */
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
