import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { useSignOut } from '@/hooks/use-sign-out';

export function ExitSetupSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <ActionSheet
      title={t('setup.exit.title')}
      onClose={onClose}
      actions={[
        {
          icon: LogOut,
          label: t('setup.exit.signOut'),
          description: t('setup.exit.signOutDescription'),
          onPress: signOut,
        },
        {
          icon: Trash2,
          label: t('setup.exit.deleteAccount'),
          isDestructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
      ]}
    />
  );
}
