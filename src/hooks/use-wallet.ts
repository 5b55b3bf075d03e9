import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { cursorPaging } from '@/services/paging';
import {
  getInviteStatus,
  getPointHistory,
  getWallet,
  pointHistoryQueryKey,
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
    queryKey: pointHistoryQueryKey,
    queryFn: ({ pageParam, signal }) => getPointHistory(apiClient, pageParam, signal),
    ...cursorPaging,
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
