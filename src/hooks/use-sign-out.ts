import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/context/confirm';
import { useDependencies } from '@/context/dependencies';

/** Asks first, naming anything that is still unsent, then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { store, sessionManager } = useDependencies();
  const confirm = useConfirm();

  return async () => {
    const { entries } = store.getState().outbox;
    const unsentItems = new Set(entries.map(({ kind }) => t(`auth.signOut.unsentKinds.${kind}`)));
    const isConfirmed = await confirm({
      title: t('auth.signOut.title'),
      message:
        entries.length > 0
          ? t('auth.signOut.unsentMessage', { items: [...unsentItems].join(', ') })
          : t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.confirm'),
      isDestructive: entries.length > 0,
    });
    if (isConfirmed) await sessionManager.signOut();
  };
}
