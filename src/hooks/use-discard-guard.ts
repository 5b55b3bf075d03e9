import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/context/confirm';

/** Asks before any way of leaving the screen discards unsaved changes. */
export function useDiscardGuard(
  hasChanges: boolean,
  question: { title: string; message: string },
  onDiscard?: () => void,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed = await confirm({
      ...question,
      confirmLabel: t('profile.edit.discard'),
      cancelLabel: t('profile.edit.keepEditing'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.dispatch(data.action);
    onDiscard?.();
  });
}
