import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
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
      <Button
        label={t('profile.edit.review')}
        size="small"
        className="mt-2"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Notice>
  );
}
