import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '@/context/dependencies';
import type { ApiClient } from '@/services/api-client';
import { findCachedMember } from '@/services/member-cache';
import { getMemberProfile, getMemberQueryKey } from '@/services/members.service';
import { markMemberUnavailable } from '@/services/relationship-cache';
import { hasErrorCode } from '@/services/request-error';
import { useOutboxEntries } from './use-outbox';

function createProfileQuery(apiClient: ApiClient, memberId: string) {
  return queryOptions({
    queryKey: getMemberQueryKey(memberId),
    async queryFn({ client, signal }) {
      try {
        return await getMemberProfile(apiClient, memberId, signal);
      } catch (error) {
        if (!hasErrorCode(error, 'member_unavailable')) throw error;
        markMemberUnavailable(client, memberId);
        return null;
      }
    },
  });
}

/** Loads a profile without recording a view. Until then, `summary` comes from any cached list. */
export function useMemberProfile(memberId: string | undefined) {
  const { apiClient, queryClient } = useDependencies();
  const query = useQuery({
    ...createProfileQuery(apiClient, memberId ?? ''),
    enabled: memberId !== undefined,
  });
  // No query observes the cached summary, so this renders its favorite changes.
  useOutboxEntries('favorite');
  const isUnavailable = query.data === null;
  return {
    query,
    isUnavailable,
    profile: query.data ?? undefined,
    summary:
      isUnavailable || !memberId
        ? undefined
        : (query.data ?? findCachedMember(queryClient, memberId)),
  };
}

export function usePrefetchMemberProfile(memberId: string | undefined): void {
  const { apiClient, queryClient } = useDependencies();
  useEffect(() => {
    if (memberId) void queryClient.prefetchQuery(createProfileQuery(apiClient, memberId));
  }, [apiClient, queryClient, memberId]);
}
