import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IllustrationName } from '@/constants/illustrations';
import { useBalance } from '@/hooks/use-wallet';
import { formatPoints } from '@/utils/format-points';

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
