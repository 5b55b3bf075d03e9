import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { useDismissKeyboard } from '@/hooks/use-dismiss-keyboard';
import { useSignOut } from '@/hooks/use-sign-out';

export function ExitSetupSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  useDismissKeyboard();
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
          icon: Trash,
          label: t('setup.exit.deleteAccount'),
          isDestructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
      ]}
    />
  );
}
