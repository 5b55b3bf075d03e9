import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/context/confirm';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import type { BlockedMember, MemberSummary } from '@/services/generated/api';
import { blocksQueryKey, listBlockedMembers } from '@/services/members.service';
import { cursorPaging } from '@/services/paging';
import { useIsOnline } from './use-is-online';

type BlockTarget = Pick<MemberSummary, 'id' | 'displayName'>;

export function useBlockedMembers() {
  const { apiClient } = useDependencies();
  const query = useInfiniteQuery({
    queryKey: blocksQueryKey,
    queryFn: ({ pageParam, signal }) => listBlockedMembers(apiClient, pageParam, signal),
    ...cursorPaging,
    meta: { isPersisted: true },
  });
  return { query, blockedMembers: query.data?.pages.flatMap((page) => page.items) };
}

/** Asks first. Resolves to whether the member was blocked. */
export function useBlockMember(): (member: BlockTarget) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { outbox } = useDependencies();
  const isOnline = useIsOnline();

  return async ({ id, displayName }) => {
    const isConfirmed = await confirm({
      illustration: 'shield',
      title: t('profile.block.title', { name: displayName }),
      message: t('profile.block.message'),
      confirmLabel: t('profile.block.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const member = { id, displayName, blockedAt: new Date().toISOString() };
    outbox.enqueue('block', { member, isBlocked: true });
    showToast({ message: t(isOnline ? 'profile.block.done' : 'profile.block.queued') });
    return true;
  };
}

/** Asks first. Works offline. */
export function useUnblockMember(): (member: BlockedMember) => Promise<void> {
  const { t } = useTranslation();
  const { outbox } = useDependencies();
  const confirm = useConfirm();

  return async (member) => {
    const name = member.displayName ?? t('profile.blocked.thisMember');
    const isConfirmed = await confirm({
      title: t('profile.blocked.confirmTitle', { name }),
      message: t('profile.blocked.confirmMessage'),
      confirmLabel: t('profile.blocked.unblock'),
    });
    if (isConfirmed) outbox.enqueue('block', { member, isBlocked: false });
  };
}
