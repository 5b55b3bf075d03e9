import { createStatusPost, feedPagesQueryKey, updateCachedPosts } from '@/services/feed.service';
import type { Me } from '@/services/generated/api';
import { meQueryKey } from '@/services/me.service';
import { createOwnStatus } from '@/utils/own-profile';
import type { OutboxHandler } from './outbox-handler';

const post: OutboxHandler<{ text: string }> = {
  isKeptWhenRefused: true,
  async send({ apiClient, queryClient }, { text }, id) {
    await createStatusPost(apiClient, { id, text });
    const me = queryClient.getQueryData<Me>(meQueryKey);
    if (!me) return;
    const sentPost = createOwnStatus(me, { id, text, createdAt: new Date().toISOString() });
    updateCachedPosts(queryClient, (posts, pageIndex) => {
      const otherPosts = posts.filter((candidate) => candidate.id !== id);
      return pageIndex === 0 ? [sentPost, ...otherPosts] : otherPosts;
    });
    void queryClient.invalidateQueries({ queryKey: feedPagesQueryKey });
  },
};

export const feedHandlers = { post };
