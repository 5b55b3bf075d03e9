import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/hooks/use-me';
import { formatFullDate } from '@/utils/format-time';

export function PremiumShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPremium, premiumUntil } = useMe();
  const description =
    isPremium && premiumUntil
      ? t('profile.me.premiumUntil', { date: formatFullDate(premiumUntil) })
      : t('profile.me.premiumOffer');
  return (
    <Touchable
      label={t('profile.me.premium')}
      accessibilityHint={description}
      onPress={() => navigation.navigate('Premium')}
      className="flex-row items-center gap-3.5 rounded-card bg-premium-tint p-4"
    >
      <Illustration name="crown" size={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" className="text-premium">
          {t('profile.me.premium')}
        </Text>
        <Text variant="caption" className="text-premium">
          {description}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="premium" />
    </Touchable>
  );
}
