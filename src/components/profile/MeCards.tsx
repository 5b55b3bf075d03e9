import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IllustrationName } from '@/constants/illustrations';
import { useMe } from '@/hooks/use-me';
import { useBalance } from '@/hooks/use-wallet';
import { formatPoints } from '@/utils/format-points';
import { formatFullDate } from '@/utils/format-time';

interface ShortcutCardProps {
  illustration: IllustrationName;
  label: string;
  title: string;
  onPress(): void;
}

function ShortcutCard({ illustration, label, title, onPress }: ShortcutCardProps) {
  return (
    <Touchable
      label={label}
      accessibilityHint={title}
      onPress={onPress}
      className="flex-1 gap-0.5 rounded-card bg-card p-4"
    >
      <Illustration name={illustration} size={38} />
      <Text variant="label" className="mt-1">
        {title}
      </Text>
      <Text variant="small" className="text-muted-foreground">
        {label}
      </Text>
    </Touchable>
  );
}

export function PointsShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useBalance();
  return (
    <View className="flex-row gap-2.5">
      <ShortcutCard
        illustration="coin"
        label={t('profile.me.wallet')}
        title={
          balance === undefined
            ? t('profile.me.yourPoints')
            : t('profile.me.points', { points: formatPoints(t, balance) })
        }
        onPress={() => navigation.navigate('Wallet')}
      />
      <ShortcutCard
        illustration="lightning"
        label={t('profile.me.promote')}
        title={t('profile.me.promoteTitle')}
        onPress={() => navigation.navigate('Promote')}
      />
    </View>
  );
}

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
