import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from '@/services/query-client';
import { createHeldResponder } from '../support/fake-api';

const queryKey = ['value'];

/** `changeValue` changes the server's value during a request, and invalidates the query. */
function createSlowQuery() {
  const queryClient = createQueryClient(async () => undefined);
  let serverValue = 'old';
  const { respond, release } = createHeldResponder(() => serverValue);
  function changeValue() {
    serverValue = 'new';
    const invalidation = queryClient.invalidateQueries({ queryKey });
    release();
    return invalidation;
  }
  return { queryClient, options: { queryKey, queryFn: respond }, changeValue };
}

test('invalidation restarts a first load', async () => {
  const { queryClient, options, changeValue } = createSlowQuery();
  new QueryObserver(queryClient, options).subscribe(() => undefined);
  await changeValue();
  expect(queryClient.getQueryData(queryKey)).toBe('new');
});

test('invalidation restarts an unobserved request, whose caller gets the new result', async () => {
  const { queryClient, options, changeValue } = createSlowQuery();
  const result = queryClient.fetchQuery(options);
  await changeValue();
  await expect(result).resolves.toBe('new');
});

test('a restarted request that is canceled leaves its query invalidated', async () => {
  const { queryClient, options, changeValue } = createSlowQuery();
  queryClient.setQueryData(queryKey, 'old');
  void queryClient.prefetchQuery({ ...options, staleTime: 0 });
  void changeValue();
  await queryClient.cancelQueries({ queryKey });
  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});
