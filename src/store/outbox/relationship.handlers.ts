import type { QueryClient } from '@tanstack/react-query';
import type { BlockedMember, MemberSummary } from '@/services/generated/api';
import { updateCachedMember } from '@/services/member-cache';
import {
  blocksQueryKey,
  favoritesQueryKey,
  getMemberQueryKey,
  setBlocked,
  setFavorite,
} from '@/services/members.service';
import {
  invalidateFavoriteLists,
  invalidateMemberLists,
  markMemberUnavailable,
  setCachedListItem,
} from '@/services/relationship-cache';
import { hasErrorCode } from '@/services/request-error';
import type { OutboxHandler } from './outbox-handler';

interface FavoriteChange {
  member: MemberSummary;
  isFavorite: boolean;
}

interface BlockChange {
  member: BlockedMember;
  isBlocked: boolean;
}

function cacheFavorite(queryClient: QueryClient, { member, isFavorite }: FavoriteChange): void {
  setCachedListItem(queryClient, favoritesQueryKey, member, isFavorite);
  updateCachedMember(queryClient, member.id, { isFavorite });
}

const favorite: OutboxHandler<FavoriteChange> = {
  applyToCache: ({ queryClient }, change) => cacheFavorite(queryClient, change),
  revertCache: ({ queryClient }, change) =>
    cacheFavorite(queryClient, { ...change, isFavorite: !change.isFavorite }),
  async send({ apiClient, queryClient }, { member, isFavorite }) {
    try {
      await setFavorite(apiClient, member.id, isFavorite);
    } catch (error) {
      if (!hasErrorCode(error, 'member_unavailable')) throw error;
      markMemberUnavailable(queryClient, member.id);
    }
    invalidateFavoriteLists(queryClient);
    void queryClient.invalidateQueries({ queryKey: getMemberQueryKey(member.id) });
  },
};

/** Also replaces reads in flight, whose responses may predate the change. */
function invalidateBlockQueries(queryClient: QueryClient, memberId: string): void {
  invalidateMemberLists(queryClient);
  void queryClient.invalidateQueries({ queryKey: blocksQueryKey });
  void queryClient.invalidateQueries({ queryKey: getMemberQueryKey(memberId) });
}

const block: OutboxHandler<BlockChange> = {
  isUrgent: true,
  applyToCache({ queryClient }, { member, isBlocked }) {
    setCachedListItem(queryClient, blocksQueryKey, member, isBlocked);
    if (isBlocked) markMemberUnavailable(queryClient, member.id);
  },
  revertCache: ({ queryClient }, { member }) => invalidateBlockQueries(queryClient, member.id),
  async send({ apiClient, queryClient }, { member, isBlocked }) {
    await setBlocked(apiClient, member.id, isBlocked);
    invalidateBlockQueries(queryClient, member.id);
  },
};

export const relationshipHandlers = { favorite, block };
