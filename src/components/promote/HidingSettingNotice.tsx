import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Notice, NoticeLink } from '@/components/ui/Notice';

/** Says which setting hides a promotion, and leads to it. */
export function HidingSettingNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice icon={EyeOff} message={message} className="self-stretch rounded-tile py-3">
      <NoticeLink label={t('promote.openPrivacy')} onPress={() => navigation.navigate('Privacy')} />
    </Notice>
  );
}
