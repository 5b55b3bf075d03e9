import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/context/confirm';
import { useDependencies } from '@/context/dependencies';

/** Asks first, naming anything that is still unsent, then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { store, sessionManager } = useDependencies();
  const confirm = useConfirm();

  return async () => {
    const { outbox, chat, feed } = store.getState();
    const unsentItems = new Set<string>(
      outbox.entries.flatMap(({ kind }) =>
        kind === 'readReceipt' ? [] : t(`auth.signOut.unsentKinds.${kind}`),
      ),
    );
    if (feed.draft || Object.keys(chat.drafts).length > 0)
      unsentItems.add(t('auth.signOut.unsentKinds.draft'));
    const isConfirmed = await confirm({
      title: t('auth.signOut.title'),
      message:
        unsentItems.size > 0
          ? t('auth.signOut.unsentMessage', { items: [...unsentItems].join(', ') })
          : t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.confirm'),
      isDestructive: unsentItems.size > 0,
    });
    if (isConfirmed) await sessionManager.signOut();
  };
}
