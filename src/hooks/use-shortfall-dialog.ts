import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/context/confirm';
import { playHaptic } from '@/utils/haptics';

/** Names the missing points, or explains a negative balance, and offers Wallet. */
export function useShortfallDialog(): (balance: number, cost: number) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  return async (balance, cost) => {
    playHaptic('error');
    const shouldOpenWallet = await confirm({
      illustration: 'coin',
      title: t('wallet.shortfall.title', { count: cost - balance }),
      message:
        balance < 0
          ? t('wallet.negativeBalance', { count: -balance })
          : t('wallet.shortfall.message', { balance, cost }),
      confirmLabel: t('wallet.shortfall.openWallet'),
      cancelLabel: t('wallet.spend.cancel'),
    });
    if (shouldOpenWallet) navigation.navigate('Wallet');
  };
}
