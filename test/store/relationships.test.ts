import { buildMember } from '../support/factories';
import { createHeldResponder } from '../support/fake-api';
import { createTestDependencies } from '../support/test-dependencies';

const member = buildMember();

const buildPagedData = (items) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] });

test.each([
  [['favorites']],
  [['conversations', 'list', 'favorites']],
  [['conversations', 'online-favorites']],
  [['viewers', 'list', 'favorites']],
])('a saved favorite invalidates %j', async (queryKey) => {
  const responses = { [`PUT /favorites/${member.id}`]: '' };
  const { outbox, queryClient } = await createTestDependencies({ responses });
  queryClient.setQueryData(queryKey, buildPagedData([]));
  outbox.enqueue('favorite', { member, isFavorite: true });
  await outbox.drain();
  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

test('an offline favorite leaves an invalidated list invalidated', async () => {
  const { outbox, queryClient } = await createTestDependencies({ isOnline: false });
  queryClient.setQueryData(['favorites'], buildPagedData([]));
  await queryClient.invalidateQueries({ queryKey: ['favorites'] });
  outbox.enqueue('favorite', { member, isFavorite: true });
  expect(queryClient.getQueryState(['favorites']).isInvalidated).toBe(true);
});

test('an offline block removes the names from the point history', async () => {
  const { outbox, queryClient } = await createTestDependencies({ isOnline: false });
  const page = { entries: [{ delta: -50, recipientName: 'Rafael' }], nextCursor: null };
  queryClient.setQueryData(['wallet', 'history'], { pages: [page], pageParams: [null] });
  outbox.enqueue('block', { member, isBlocked: true });
  const [{ entries }] = queryClient.getQueryData(['wallet', 'history']).pages;
  expect(entries).toEqual([{ delta: -50, recipientName: null }]);
});

test('a search that began before a favorite was saved does not undo it', async () => {
  let isFavorite = false;
  const { respond, release } = createHeldResponder(() => [{ ...member, isFavorite }]);
  const { outbox, queryClient } = await createTestDependencies({
    responses: { [`PUT /favorites/${member.id}`]: () => void (isFavorite = true) },
  });
  const search = queryClient.fetchQuery({ queryKey: ['discover'], queryFn: respond });
  outbox.enqueue('favorite', { member, isFavorite: true });
  await outbox.drain();
  release();
  await expect(search).resolves.toMatchObject([{ isFavorite: true }]);
});
