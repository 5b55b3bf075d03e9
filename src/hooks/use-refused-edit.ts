import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/context/toast';
import type { Refusal } from '@/store/outbox/outbox.slice';
import { useOutboxEntries } from './use-outbox';

/** The server's reason for refusing the queued profile edit, until it is corrected or discarded. */
export function useEditRefusal(): Refusal | undefined {
  return useOutboxEntries('profile')[0]?.refusal;
}

/** Reports a refusal on whichever screen is open. */
export function useRefusedEditToast(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const refusal = useEditRefusal();
  useEffect(() => {
    if (!refusal) return;
    showToast({
      tone: 'error',
      message: t('profile.edit.refused'),
      action: {
        label: t('profile.edit.review'),
        onPress: () => navigation.navigate('EditProfile'),
      },
    });
  }, [refusal, navigation, showToast, t]);
}
