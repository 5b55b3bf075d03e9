import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBalance } from '@/hooks/use-wallet';
import { formatPoints } from '@/utils/format-points';

/** The balance, for a header. It opens Wallet. */
export function PointsPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useBalance();
  const label =
    balance === undefined ? t('wallet.title') : t('wallet.pillLabel', { count: balance });
  return (
    <Touchable
      label={label}
      hitSlop={4}
      onPress={() => navigation.navigate('Wallet')}
      className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-premium-tint px-3.5"
    >
      <Illustration name="coin" size={18} />
      {balance !== undefined && (
        <Text variant="caption" className="font-semibold text-premium">
          {formatPoints(t, balance)}
        </Text>
      )}
    </Touchable>
  );
}
