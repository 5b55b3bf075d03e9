import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ProductId } from '@/adapters/billing';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import { isRetryable } from '@/services/request-error';
import { useErrorToast } from './use-error-toast';
import { useIsOnline } from './use-is-online';
import { useMe } from './use-me';
import { usePurchaseVerification } from './use-purchase-verification';

/** `unconfirmed`: the store took the payment, and the server has not answered yet. */
type PurchaseStatus = 'completed' | 'pending' | 'unconfirmed' | 'canceled' | 'failed' | 'offline';

/** Buys a product. Show `PurchaseDialog` for the mutation, which explains an unfinished purchase. */
export function usePurchase() {
  const { t } = useTranslation();
  const { billing } = useDependencies();
  const { deliverPurchase } = usePurchaseVerification();
  const buyerId = useMe().id;
  const isOnline = useIsOnline();
  const showToast = useToast();

  async function buyProduct(productId: ProductId): Promise<PurchaseStatus> {
    if (!isOnline) return 'offline';
    const outcome = await billing.purchase(productId, buyerId);
    if (outcome.status !== 'purchased') return outcome.status;
    try {
      const { status } = await deliverPurchase(outcome.purchase);
      return status === 'refunded' ? 'failed' : 'completed';
    } catch (error) {
      if (isRetryable(error)) return 'unconfirmed';
      throw error;
    }
  }

  return useMutation({
    mutationFn: buyProduct,
    onSuccess(status) {
      if (status === 'canceled') showToast({ message: t('premium.purchase.canceled') });
      if (status === 'offline')
        showToast({ message: t('premium.purchase.offline'), tone: 'error' });
    },
    onError: useErrorToast(),
  });
}

export function useRestorePurchases() {
  const { t } = useTranslation();
  const { deliverStoredPurchases } = usePurchaseVerification();
  const showToast = useToast();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: deliverStoredPurchases,
    onSuccess({ hasGranted, errors }) {
      if (errors.length > 0) showError(errors[0]);
      else if (!hasGranted) showToast({ message: t('premium.purchase.nothingToRestore') });
    },
    onError: showError,
  });
}
