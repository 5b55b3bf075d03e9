import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Notice, NoticeButton } from '@/components/ui/Notice';
import { useEditRefusal } from '@/hooks/use-refused-edit';
import { formatRefusal } from '@/utils/format-error';

export function RefusedEditNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusal = useEditRefusal();
  if (!refusal) return null;
  return (
    <Notice
      icon={CircleAlert}
      title={t('profile.edit.refused')}
      message={formatRefusal(t, refusal)}
    >
      <NoticeButton
        label={t('profile.edit.review')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Notice>
  );
}
