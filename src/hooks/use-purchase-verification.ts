import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { StorePurchase } from '@/adapters/billing';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import { verifyPurchase } from '@/services/billing.service';
import type { PurchaseResult } from '@/services/generated/api';
import { meQueryKey } from '@/services/me.service';
import { walletQueryKey } from '@/services/wallet.service';
import { playHaptic } from '@/utils/haptics';
import { subscriptionQueryKey } from './use-billing';

/** Sends purchases to the server, and announces those that it grants for the first time. */
export function usePurchaseVerification() {
  const { t } = useTranslation();
  const { apiClient, billing } = useDependencies();
  const queryClient = useQueryClient();
  const showToast = useToast();

  async function announceGrant({ creditedPoints }: PurchaseResult) {
    const isPack = creditedPoints > 0;
    const queryKeys = isPack ? [walletQueryKey] : [meQueryKey, subscriptionQueryKey];
    await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
    playHaptic('success');
    showToast({
      message: isPack
        ? t('premium.purchase.pointsAdded', { points: creditedPoints })
        : t('premium.purchase.subscribed'),
      illustration: isPack ? 'coin' : 'crown',
    });
  }

  async function deliverPurchase(purchase: StorePurchase) {
    const result = await verifyPurchase(apiClient, billing, purchase);
    if (result.status === 'granted') await announceGrant(result);
    return result;
  }

  /** One purchase that fails, such as another account's, does not hold back the others. */
  async function deliverStoredPurchases() {
    const results: PurchaseResult[] = [];
    const errors: unknown[] = [];
    for (const purchase of await billing.restore()) {
      try {
        results.push(await deliverPurchase(purchase));
      } catch (error) {
        errors.push(error);
      }
    }
    return { hasGranted: results.some(({ status }) => status === 'granted'), errors };
  }

  return { deliverPurchase, deliverStoredPurchases };
}
