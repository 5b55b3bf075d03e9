import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PointPacks } from '@/components/premium/PointPacks';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Section } from '@/components/ui/Section';
import type { Wallet } from '@/services/generated/api';
import { BalanceCard } from './BalanceCard';
import { EarningOptions } from './EarningOptions';

/** Everything in Wallet above the history's rows. */
export function WalletHeader({ wallet }: { wallet: Wallet }) {
  const { t } = useTranslation();
  return (
    <View className="gap-4 py-1">
      <OfflineBanner />
      <BalanceCard balance={wallet.balance} />
      {wallet.balance < 0 && (
        <Notice
          illustration="warning"
          title={t('wallet.negativeBalanceTitle')}
          message={t('wallet.negativeBalance', { count: -wallet.balance })}
        />
      )}
      <Section title={t('wallet.buy')}>
        <PointPacks />
      </Section>
      <Section title={t('wallet.earn.title')}>
        <EarningOptions wallet={wallet} />
      </Section>
      <Section title={t('wallet.history.title')} />
    </View>
  );
}
