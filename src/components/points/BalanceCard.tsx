import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { fixedColors } from '@/constants/palette';
import { formatPoints } from '@/utils/format-points';

export function BalanceCard({ balance }: { balance: number }) {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-3 overflow-hidden rounded-card p-5">
      <LinearGradient
        colors={[fixedColors['forest-dark'], fixedColors['forest-light']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 gap-1">
        <Text variant="label" className="font-medium text-white">
          {t('wallet.balance')}
        </Text>
        <Text
          testID="balance"
          variant="hero"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="text-white"
        >
          {formatPoints(t, balance)}
        </Text>
      </View>
      <Illustration name="coin" size={72} />
    </View>
  );
}
