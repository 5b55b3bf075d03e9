import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/hooks/use-me';
import { limits } from '@/services/generated/constants';
import { mergeClasses } from '@/utils/class-names';

const houseAds = [
  { screen: 'Premium', illustration: 'crown', tone: 'premium' },
  { screen: 'Promote', illustration: 'lightning', tone: 'primary' },
  { screen: 'Invite', illustration: 'envelope', tone: 'premium' },
] as const;

const tones = {
  premium: { container: 'bg-premium-tint', text: 'text-premium' },
  primary: { container: 'bg-primary-tint', text: 'text-primary' },
};

/** `index` counts the ads of a list from 0, and rotates them. A premium member sees none. */
export function HouseAd({ index, className }: { index: number; className?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useMe().isPremium) return null;

  const { screen, illustration, tone } = houseAds[index % houseAds.length] ?? houseAds[0];
  const { container, text } = tones[tone];
  const title = t(`premium.houseAds.${screen}.title`);
  const message = t(`premium.houseAds.${screen}.message`, {
    minutes: limits.boostMinutes,
    points: limits.inviteBonusPoints,
  });
  return (
    <Touchable
      testID="house-ad"
      label={t('premium.houseAds.label', { title, message })}
      onPress={() => navigation.navigate(screen)}
      className={mergeClasses(
        'flex-row items-center gap-3 rounded-card py-3 pl-4 pr-3',
        container,
        className,
      )}
    >
      <Illustration name={illustration} size={48} />
      <View className="flex-1 gap-0.5">
        <Text variant="tiny" className={mergeClasses('font-medium', text)}>
          {t('premium.houseAds.source')}
        </Text>
        <Text variant="label">{title}</Text>
        <Text variant="caption" className={text}>
          {message}
        </Text>
      </View>
      <Icon icon={ChevronRight} color={tone} />
    </Touchable>
  );
}
