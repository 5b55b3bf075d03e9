import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { StorePurchase } from '@/adapters/billing';
import { useDependencies } from '@/context/dependencies';
import { subscriptionQueryKey } from './use-billing';
import { useOnForeground } from './use-on-foreground';
import { usePurchaseVerification } from './use-purchase-verification';
import { useServerEvent } from './use-server-event';

/**
 * Delivers purchases whose verification was cut off, and those that complete later. A failure here
 * is silent: the store keeps the purchase, and the next start or reconnection tries again.
 */
export function usePurchaseDelivery(): void {
  const { billing } = useDependencies();
  const queryClient = useQueryClient();
  const { deliverPurchase, deliverStoredPurchases } = usePurchaseVerification();

  useOnForeground(() => void deliverStoredPurchases().catch(() => undefined));

  const handleUpdate = useEffectEvent(
    (purchase: StorePurchase) => void deliverPurchase(purchase).catch(() => undefined),
  );
  useEffect(() => billing.onUpdate((purchase) => handleUpdate(purchase)), [billing]);

  useServerEvent('account.changed', () =>
    queryClient.invalidateQueries({ queryKey: subscriptionQueryKey }),
  );
}
