import type { FeedPost } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import type { Refusal } from '@/store/outbox/outbox.slice';

export type FeedItem =
  | { type: 'post'; key: string; post: FeedPost }
  | { type: 'unsent'; key: string; post: FeedPost; refusal?: Refusal }
  | { type: 'ad'; key: string; adIndex: number };

/** Lists unsent posts first, newest on top, then the loaded ones, with house ads if `hasAds`. */
export function createFeedItems(
  posts: FeedPost[],
  unsentPosts: { post: FeedPost; refusal?: Refusal }[],
  hasAds: boolean,
): FeedItem[] {
  // A post whose response was lost is both loaded and still in the outbox.
  const items: FeedItem[] = unsentPosts
    .filter(({ post }) => !posts.some(({ id }) => id === post.id))
    .map((unsentPost) => ({ type: 'unsent' as const, key: unsentPost.post.id, ...unsentPost }))
    .reverse();
  posts.forEach((post, index) => {
    items.push({ type: 'post', key: post.id, post });
    const adCount = (index + 1) / limits.postsPerHouseAd;
    if (hasAds && Number.isInteger(adCount)) {
      items.push({ type: 'ad', key: `ad-${adCount}`, adIndex: adCount - 1 });
    }
  });
  return items;
}
