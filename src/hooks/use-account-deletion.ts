import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/context/confirm';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import { deleteAccount, deleteAccountByCode, type Credentials } from '@/services/safety.service';

/** Asks for confirmation, then deletes. A suspended member has no session, and passes his code. */
export function useAccountDeletion(credentials?: Credentials) {
  const { t } = useTranslation();
  const { apiClient, sessionManager } = useDependencies();
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      await (credentials ? deleteAccountByCode(apiClient, credentials) : deleteAccount(apiClient));
      await sessionManager.signOut();
      showToast({ message: t('safety.deletion.done') });
    },
  });

  async function requestDeletion(onDeleted?: () => void) {
    const isConfirmed = await confirm({
      illustration: 'warning',
      title: t('safety.deletion.confirmTitle'),
      message: t('safety.deletion.confirmMessage'),
      confirmLabel: t('safety.deletion.confirm'),
      cancelLabel: t('safety.deletion.keep'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(undefined, { onSuccess: onDeleted });
  }

  return { requestDeletion, isPending, error };
}
