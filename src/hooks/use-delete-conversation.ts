import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/context/confirm';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import { clearCachedMessages } from '@/services/chat-cache';
import { chatKeys } from '@/services/chat-keys';
import { deleteConversation } from '@/services/chat.service';
import { draftChanged } from '@/store/chat.slice';
import { useErrorToast } from './use-error-toast';

interface DeleteTarget {
  memberId: string;
  /** Undefined when only unsent messages exist. */
  conversationId: string | undefined;
}

/** Asks first, then deletes the history, the draft and unsent messages. Resolves to whether it did. */
export function useDeleteConversation(): (target: DeleteTarget) => Promise<boolean> {
  const { t } = useTranslation();
  const { apiClient, queryClient, store, outbox } = useDependencies();
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutateAsync } = useMutation({
    async mutationFn({ conversationId }: DeleteTarget) {
      if (conversationId) await deleteConversation(apiClient, conversationId);
    },
    onError: useErrorToast(),
    onSuccess(_result, { memberId }) {
      for (const entry of store.getState().outbox.entries) {
        const isUnsent = entry.kind === 'message' && entry.payload.recipientId === memberId;
        if (isUnsent) outbox.discard(entry.clientId);
      }
      store.dispatch(draftChanged({ memberId, text: '' }));
      clearCachedMessages(queryClient, memberId);
      void queryClient.invalidateQueries({ queryKey: chatKeys.all });
      showToast({ message: t('chat.delete.done') });
    },
  });

  return async (target) => {
    const isConfirmed = await confirm({
      title: t('chat.delete.title'),
      message: t('chat.delete.message'),
      confirmLabel: t('chat.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return mutateAsync(target).then(
      () => true,
      () => false,
    );
  };
}
