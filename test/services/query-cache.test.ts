import { dehydrate, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { removeCachedMember, updateCachedMember } from '@/services/member-cache';
import { cursorPaging, keepFirstPage } from '@/services/paging';
import { createQueryPersistence, serializeRecentQueries } from '@/services/query-client';
import { buildMember } from '../support/factories';

const [first, second] = [buildMember(), buildMember()];
const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

test('removing a member drops his tiles and the rows that embed him', () => {
  const queryClient = createClient();
  queryClient.setQueryData(['lists'], {
    tiles: [first, second],
    rows: [{ member: first }, { member: second }],
  });
  removeCachedMember(queryClient, first.id);
  expect(queryClient.getQueryData(['lists'])).toEqual({
    tiles: [second],
    rows: [{ member: second }],
  });
});

test('updating a member keeps the identity of the other items', () => {
  const queryClient = createClient();
  queryClient.setQueryData(['tiles'], [first, second]);
  updateCachedMember(queryClient, first.id, { isFavorite: true });
  expect(queryClient.getQueryData(['tiles'])[1]).toBe(second);
});

test('only the first page of a list is stored', () => {
  expect(keepFirstPage({ pages: ['a', 'b'], pageParams: [null, 'cursor'] })).toEqual({
    pages: ['a'],
    pageParams: [null],
  });
});

test('many queries of one prefix do not displace an older query of another', () => {
  const queryClient = createClient();
  queryClient.setQueryData(['me'], 'account', { updatedAt: 1 });
  for (let index = 0; index < 50; index += 1) queryClient.setQueryData(['discover', index], index);
  const { clientState } = JSON.parse(
    serializeRecentQueries({ clientState: dehydrate(queryClient) }),
  );
  expect(clientState.queries.map(({ queryKey }) => queryKey[0])).toEqual([
    ...Array(20).fill('discover'),
    'me',
  ]);
});

test('a restored list starts again without a cursor', async () => {
  const [storingClient, restoringClient] = [createClient(), createClient()];
  const queryFn = () => ({ nextCursor: null });
  await storingClient.fetchInfiniteQuery({
    queryKey: ['list'],
    queryFn,
    ...cursorPaging,
    meta: { isPersisted: true },
  });
  await persistQueryClientSave({ queryClient: storingClient, ...createQueryPersistence() });
  await persistQueryClientRestore({ queryClient: restoringClient, ...createQueryPersistence() });
  expect(restoringClient.getQueryData(['list']).pageParams).toEqual([undefined]);
});
