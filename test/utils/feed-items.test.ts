import { createFeedItems } from '@/utils/feed-items';

const posts = Array.from({ length: 25 }, (_, index) => ({ id: `post-${index}` }));

function listAdIndexes(items) {
  return items.flatMap(({ type }, index) => (type === 'ad' ? index : []));
}

test('a house ad follows every tenth post', () => {
  expect(listAdIndexes(createFeedItems(posts, [], true))).toEqual([10, 21]);
});

test('a feed without ads holds only posts', () => {
  expect(listAdIndexes(createFeedItems(posts, [], false))).toEqual([]);
});

test('unsent posts come first, newest on top', () => {
  const unsentPosts = [{ post: { id: 'older' } }, { post: { id: 'newer' } }];
  const items = createFeedItems([{ id: 'loaded' }], unsentPosts, false);
  expect(items.map(({ key }) => key)).toEqual(['newer', 'older', 'loaded']);
});

test('a post that is both loaded and unsent is listed once', () => {
  const post = { id: 'repeated' };
  expect(createFeedItems([post], [{ post }], false)).toHaveLength(1);
});
