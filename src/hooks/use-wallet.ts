import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import {
  getInviteStatus,
  getPointHistory,
  getWallet,
  walletQueryKey,
} from '@/services/wallet.service';

export function useWallet() {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: [...walletQueryKey, 'summary'],
    queryFn: ({ signal }) => getWallet(apiClient, signal),
    meta: { isPersisted: true },
  });
}

/** Undefined until it has loaded. Negative only after a refund. */
export function useBalance(): number | undefined {
  return useWallet().data?.balance;
}

export function usePointHistory() {
  const { apiClient } = useDependencies();
  return useInfiniteQuery({
    queryKey: [...walletQueryKey, 'history'],
    queryFn: ({ pageParam, signal }) => getPointHistory(apiClient, pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { isPersisted: true },
  });
}

export function useInviteStatus() {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: [...walletQueryKey, 'invites'],
    queryFn: ({ signal }) => getInviteStatus(apiClient, signal),
    meta: { isPersisted: true },
  });
}
